import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { Root } from './root';
import { createAdviceBackend } from './services/advice-backend';
import { createDeviceBilling } from './services/device/billing';
import { createDeviceFiles } from './services/device/files';
import { createDeviceReminders } from './services/device/reminders';
import { getRuntimeServices } from './services/device/runtime';
import { createDeviceVoice } from './services/device/voice';
import type { Services } from './types/services';

const services: Services = {
  ...getRuntimeServices(),
  files: createDeviceFiles(),
  reminders: createDeviceReminders(),
  billing: createDeviceBilling(),
  voice: createDeviceVoice(),
  advice: createAdviceBackend(process.env.EXPO_PUBLIC_ADVICE_URL ?? ''),
};

function App(): ReactNode {
  return <Root services={services} />;
}

registerRootComponent(App);
