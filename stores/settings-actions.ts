import type { Settings } from '../types/records';
import type { Core } from './core';
import { createInitialState } from './state';

export interface SettingsActions {
  changeSettings(
    changes: Partial<Pick<Settings, 'units' | 'remindersOn' | 'aiEnabled' | 'aiConsent'>>,
  ): Promise<boolean>;
  /** Asks for permission if reminders are on and do not have it yet. */
  allowReminders(): Promise<void>;
  dismissProblems(): void;
  dismissSaveFailure(): void;
  deleteAllData(): Promise<boolean>;
}

export function createSettingsActions(core: Core): SettingsActions {
  const { store, services } = core;
  return {
    changeSettings: (changes) => core.runMutation(() => core.saveSettings(changes)),

    async allowReminders() {
      if (!store.getState().settings.remindersOn) return;
      store.setState({
        remindersAllowed: await services.reminders.requestPermission().catch(() => false),
      });
    },

    dismissProblems() {
      const { settings, problems } = store.getState();
      const paths = [...settings.seenProblems, ...problems.map(({ path }) => path)];
      core.saveSettingsInBackground({ seenProblems: [...new Set(paths)] });
    },

    dismissSaveFailure: () => store.setState({ saveFailed: false }),

    deleteAllData: () =>
      core.runMutation(async () => {
        await core.database.eraseAll();
        const fresh = createInitialState(services.locale.units);
        // The purchase belongs to the store account, not to the data.
        store.setState(({ settings: { proOwned }, remindersAllowed }) => ({
          ...fresh,
          phase: 'ready',
          remindersAllowed,
          settings: { ...fresh.settings, proOwned },
        }));
      }),
  };
}
