import type { StoreApi } from 'zustand/vanilla';
import type { Services } from '../types/services';
import { createAdviceActions, type AdviceActions } from './advice-actions';
import { createBodyActions, type BodyActions } from './body-actions';
import { createCore } from './core';
import { createDraftActions, type DraftActions } from './draft-actions';
import { createDrainActions, type DrainActions } from './drain-actions';
import { createHistoryActions, readLog, type HistoryActions } from './history-loading';
import { subscribeSystemSync } from './system-sync';
import { createProActions, type ProActions } from './pro-actions';
import { createSettingsActions, type SettingsActions } from './settings-actions';
import type { AppState } from './state';
import { createTestActions, type TestActions } from './test-actions';

export interface Actions
  extends
    AdviceActions,
    BodyActions,
    DraftActions,
    DrainActions,
    HistoryActions,
    ProActions,
    SettingsActions,
    TestActions {
  launch(): Promise<void>;
  /** Refreshes external state: the voice inbox, the notification permission and the purchase. */
  resume(): Promise<void>;
}

export interface App {
  store: StoreApi<AppState>;
  actions: Actions;
  services: Services;
}

export function createApp(services: Services): App {
  const core = createCore(services);
  const { store, database } = core;
  const forceSystemSync = subscribeSystemSync(core);

  async function loadRecords(): Promise<void> {
    const bodies = await database.open();
    const [settings, logs] = await Promise.all([
      database.settings.load(),
      Promise.all(bodies.map(async ({ id }) => [id, await readLog(database, id)] as const)),
    ]);
    store.setState((state) => ({
      bodies,
      logs: Object.fromEntries(logs),
      settings: settings ?? state.settings,
    }));
  }

  async function syncExternalState(): Promise<void> {
    void actions.refreshPro();
    const [remindersAllowed] = await Promise.all([
      services.reminders.isAllowed().catch(() => false),
      actions.applyVoiceInbox(),
    ]);
    store.setState({ remindersAllowed, phase: 'ready' });
  }

  const actions: Actions = {
    ...createAdviceActions(core),
    ...createBodyActions(core),
    ...createDraftActions(core),
    ...createDrainActions(core),
    ...createHistoryActions(core),
    ...createProActions(core),
    ...createSettingsActions(core),
    ...createTestActions(core),

    launch: () =>
      core.enqueue(loadRecords).then(syncExternalState, () => store.setState({ phase: 'failed' })),

    async resume() {
      if (store.getState().phase !== 'ready') return;
      await syncExternalState();
      forceSystemSync();
    },
  };
  return { store, actions, services };
}
