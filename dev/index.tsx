import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { Root } from '../root';
import { createAdviceBackend } from '../services/advice-backend';
import { getRuntimeServices } from '../services/device/runtime';
import type { Services } from '../types/services';
import { createDevBilling } from './stand-ins/billing';
import { createIndexedDbFiles } from './stand-ins/files';
import { createDevReminders } from './stand-ins/reminders';

const services: Services = {
  ...getRuntimeServices(),
  files: createIndexedDbFiles(),
  reminders: createDevReminders(),
  billing: createDevBilling(),
  voice: { refreshBodyNames: async () => undefined },
  // Unset in an exported build, where the page and the backend share an origin.
  advice: createAdviceBackend(process.env.EXPO_PUBLIC_DEV_BACKEND_URL ?? ''),
};

function DevApp(): ReactNode {
  return <Root services={services} />;
}

registerRootComponent(DevApp);
