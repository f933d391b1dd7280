import { expect, test } from './support/fixtures';
import { getScheduledReminders, setDevSetting } from './support/stand-in-controls';

async function openDrainOf(app, details) {
  await app.addBody(details);
  await app.openDrain();
}

test('logging a drain shows the approximate first-fill plan', async ({ app }) => {
  await openDrainOf(app, { sanitizer: 'Bromine' });
  await app.logDrain();
  await expect(app.getText('First fill: approximate doses')).toBeVisible();
  await expect(app.steps).toHaveText([/Add bromide/, /Raise bromine/]);
});

// The interval is 30 days, and the drain was 60 days ago.
test('an earlier drain can be overdue', async ({ app }) => {
  await openDrainOf(app, { type: 'Cold plunge', volume: '400' });
  await app.logDrain('2 months ago');
  await expect(app.getText('Drain is 30 days overdue')).toBeVisible();
});

test('a drain can be undone', async ({ app }) => {
  await openDrainOf(app);
  await app.logDrain();
  await app.tapButton('Undo');
  await app.tapDialogButton('Undo drain');
  await expect(app.getText('Log your last drain')).toBeVisible();
});

test('a pool drains as needed, with a warning about liners', async ({ app }) => {
  await openDrainOf(app, { type: 'Pool', volume: '60000' });
  await expect(app.getText('Drain as needed')).toBeVisible();
  await expect(app.getText(/ruin a liner/)).toBeVisible();
});

test('a pool with hardness above 600 is due a partial change', async ({ app }) => {
  await app.addBody({ type: 'Pool', volume: '60000' });
  await app.saveTest({ hardness: 1000 });
  await expect(app.getText('Partial water change due')).toBeVisible();
});

test('turning reminders off cancels the scheduled one', async ({ app, page }) => {
  await openDrainOf(app);
  await app.logDrain();
  await expect.poll(() => getScheduledReminders(page)).toHaveLength(1);
  await app.tapButton('Back');
  await app.tapButton('Settings');
  await app.getControl('switch', 'Drain reminders').click();
  await expect.poll(() => getScheduledReminders(page)).toEqual([]);
});

test('with permission refused, the due date shows only in the app', async ({ app, page }) => {
  await setDevSetting(page, 'notificationPermission', 'denied');
  await openDrainOf(app);
  await app.logDrain();
  await expect(app.getText('Due June 29, 2027')).toBeVisible();
  expect(await getScheduledReminders(page)).toEqual([]);
});
