import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { WaterBody } from '../types/body';
import type { BodyLog } from '../types/records';
import type { Services } from '../types/services';
import type { Actions, App } from './create-app';
import { findBody, getLog, type AppState } from './state';

export const AppContext = createContext<App | null>(null);

function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('AppContext is null: render this component inside <Root>.');
  return app;
}

export const useAppState = <T>(select: (state: AppState) => T): T =>
  useStore(useApp().store, select);

export const useActions = (): Actions => useApp().actions;

export const useServices = (): Services => useApp().services;

export function useBody(bodyId: string): [WaterBody | undefined, BodyLog] {
  const body = useAppState((state) => findBody(state, bodyId));
  return [body, useAppState((state) => getLog(state, body?.id ?? ''))];
}
