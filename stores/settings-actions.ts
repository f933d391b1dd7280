import type { Preferences } from '../types/records';
import type { Core } from './core';
import { createInitialState } from './state';

/** Does nothing while `remindersOn` is false. */
export async function requestReminderPermission({ store, services }: Core): Promise<void> {
  if (!store.getState().settings.remindersOn) return;
  const remindersAllowed = await services.reminders.requestPermission().catch(() => false);
  store.setState({ remindersAllowed });
}

export interface SettingsActions {
  changeSettings(changes: Partial<Preferences>): Promise<boolean>;
  /** Shows the permission prompt, or the system settings if the prompt is blocked. */
  allowReminders(): Promise<void>;
  dismissProblems(): void;
  dismissSaveFailure(): void;
  deleteAllData(): Promise<boolean>;
}

export function createSettingsActions(core: Core): SettingsActions {
  const { store, services } = core;
  return {
    async changeSettings(changes) {
      const isSaved = await core.runMutation(() => core.saveSettings(changes));
      if (changes.remindersOn) await requestReminderPermission(core);
      return isSaved;
    },

    async allowReminders() {
      await services.reminders.openSettingsIfBlocked();
      await requestReminderPermission(core);
    },

    dismissProblems() {
      const { settings, problems } = store.getState();
      const paths = [...settings.seenProblems, ...problems.map(({ path }) => path)];
      core.saveSettingsInBackground({ seenProblems: [...new Set(paths)] });
    },

    dismissSaveFailure: () => store.setState({ saveFailed: false }),

    deleteAllData: () =>
      core.runMutation(async () => {
        await core.database.eraseAll().catch((error: unknown) => {
          // The next launch completes the erase, so new records must not be accepted before it.
          store.setState({ phase: 'failed' });
          throw error;
        });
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
