import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { notifications, notificationsModule } from './support/device';
import {
  dataDirectory,
  launchWithTub,
  logDrain,
  restartApp,
  tapButton,
} from './support/native-driver';

test('logging a drain schedules a notification for the due date', async () => {
  await launchWithTub();
  await logDrain();
  expect([...notifications.scheduled.values()]).toMatchObject([
    {
      content: { title: 'Time to drain Spa' },
      trigger: { type: 'date', date: new Date('2027-06-29T09:00') },
    },
  ]);
});

test('with permission refused, the due date shows only in the app', async () => {
  notifications.acceptsPrompt = false;
  await launchWithTub();
  await logDrain();
  expect(screen.getByText('Due June 29, 2027')).toBeOnTheScreen();
  expect(notifications.scheduled.size).toBe(0);
});

test('Settings opens the system settings when the prompt is blocked', async () => {
  notifications.permission = { granted: false, canAskAgain: false };
  await launchWithTub();
  await tapButton('Settings');
  await tapButton('Allow notifications');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('a disabled channel blocks reminders only on Android', async () => {
  notifications.channel = { importance: notificationsModule.AndroidImportance.NONE };
  await launchWithTub();
  await logDrain();
  expect(notifications.scheduled.size).toBe(Platform.select({ ios: 1, android: 0 }));
});

test('launching from a notification opens the Drain screen', async () => {
  await launchWithTub();
  await logDrain();
  await tapButton('Back');
  const [request] = notifications.scheduled.values();
  notifications.lastResponse = { notification: { request } };
  await restartApp();
  expect(screen.getByRole('heading', { name: 'Drain' })).toBeOnTheScreen();
});

test('deleting a body cancels its notification', async () => {
  await launchWithTub();
  await logDrain();
  await tapButton('Back');
  await tapButton('Edit water body');
  await tapButton('Delete water body');
  await tapButton('Delete');
  expect(notifications.scheduled.size).toBe(0);
});

test('deleting all data leaves no file and no notification', async () => {
  await launchWithTub();
  await logDrain();
  await tapButton('Back');
  await tapButton('Settings');
  await tapButton('Delete all data');
  await tapButton('Delete everything');
  expect(dataDirectory.list()).toEqual([]);
  expect(notifications.scheduled.size).toBe(0);
});
