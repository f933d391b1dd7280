import { Platform } from 'react-native';
import { createPlayModule, createStoreKitModule } from '../../support/billing-modules';

export const nativeModules =
  Platform.OS === 'ios'
    ? {
        EvenwaterBilling: createStoreKitModule(),
        EvenwaterIntents: { updateShortcutParameters: async () => {} },
      }
    : { EvenwaterBilling: createPlayModule() };

/** The state of the system's notification service. */
export const notifications = {};

export function resetDevice() {
  nativeModules.EvenwaterBilling.purchases = [];
  Object.assign(notifications, {
    permission: { granted: false, canAskAgain: true },
    acceptsPrompt: true,
    channel: null,
    scheduled: new Map(),
    lastResponse: null,
  });
}

export const notificationsModule = {
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => {},
  setNotificationChannelAsync: async (_id, channel) => (notifications.channel ??= channel),
  getNotificationChannelAsync: async () => notifications.channel,
  getPermissionsAsync: async () => notifications.permission,
  async requestPermissionsAsync() {
    const showsPrompt = Platform.OS === 'ios' || notifications.channel !== null;
    if (showsPrompt)
      notifications.permission = { granted: notifications.acceptsPrompt, canAskAgain: false };
    return notifications.permission;
  },
  scheduleNotificationAsync: async (request) =>
    notifications.scheduled.set(request.identifier, request),
  getAllScheduledNotificationsAsync: async () => [...notifications.scheduled.values()],
  cancelScheduledNotificationAsync: async (identifier) =>
    notifications.scheduled.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => notifications.scheduled.clear(),
  dismissAllNotificationsAsync: async () => {},
  getLastNotificationResponse: () => notifications.lastResponse,
  clearLastNotificationResponse: () => (notifications.lastResponse = null),
  addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
};
