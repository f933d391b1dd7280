import type { Reminders } from '../../types/services';
import { DEV_SETTING_KEYS } from './settings';

const getPermission = (): string | null =>
  localStorage.getItem(DEV_SETTING_KEYS.notificationPermission);

/** A browser cannot schedule notifications, so this only records them in `localStorage`. */
export const createDevReminders = (): Reminders => ({
  isAllowed: async () => getPermission() === 'granted',

  async requestPermission() {
    if (getPermission() === null)
      localStorage.setItem(DEV_SETTING_KEYS.notificationPermission, 'granted');
    return getPermission() === 'granted';
  },

  openSettingsIfBlocked: async () => undefined,
  replaceAll: async (reminders) =>
    localStorage.setItem(DEV_SETTING_KEYS.scheduledReminders, JSON.stringify(reminders)),
  clear: async () => localStorage.removeItem(DEV_SETTING_KEYS.scheduledReminders),
  onOpen: () => () => undefined,
});
