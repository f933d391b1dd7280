import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { idSchema } from '../../types/body';
import type { Reminders } from '../../types/services';

const CHANNEL_ID = 'drain-reminders';

/** Android shows no permission prompt until a channel exists. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Drain reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Android lets the user turn the channel off while the app's permission stays granted. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function isAllowed(): Promise<boolean> {
  const { granted } = await Notifications.getPermissionsAsync();
  return granted && !(await isChannelBlocked());
}

export function createDeviceReminders(): Reminders {
  // Without a handler, a reminder that fires while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    isAllowed,

    async requestPermission() {
      await ensureChannel();
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
      return isAllowed();
    },

    async openSettingsIfBlocked() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      const isBlocked = granted ? await isChannelBlocked() : !canAskAgain;
      if (isBlocked) await Linking.openSettings();
    },

    async replaceAll(reminders) {
      for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
        const isObsolete = !reminders.some(({ id }) => id === identifier);
        if (isObsolete) await Notifications.cancelScheduledNotificationAsync(identifier);
      }
      if (reminders.length > 0) await ensureChannel();
      // Scheduling with an existing identifier replaces that notification.
      for (const { id, at, title, text, bodyId } of reminders) {
        await Notifications.scheduleNotificationAsync({
          identifier: id,
          content: { title, body: text, data: { bodyId } },
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: at,
            channelId: CHANNEL_ID,
          },
        });
      }
    },

    async clear() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    onOpen(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const bodyId = idSchema.safeParse(response?.notification.request.content.data?.bodyId).data;
        if (!bodyId) return;
        Notifications.clearLastNotificationResponse();
        listener(bodyId);
      }
      // The tap that launched the app precedes the subscription.
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
