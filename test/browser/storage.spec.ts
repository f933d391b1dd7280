import { expect, test } from './support/fixtures';
import { callFileStore, getScheduledReminders, setDiskFull } from './support/stand-in-controls';

// 40 ppm × 1.679 g × 1.5 = 100.7 g.
test('metric units apply after a reload', async ({ app, page }) => {
  await app.addBody();
  await app.tapButton('Settings');
  await app.selectOption('Dose units', 'Metric');
  await expect(app.getControl('radio', /^Metric/)).toBeChecked();
  await page.goto('/');
  await app.takeTest({ alkalinity: 60 });
  await expect(app.steps).toHaveText([/101 g/]);
});

test('deleting all data leaves no file and no reminder', async ({ app, page }) => {
  await app.addBody();
  await app.saveTest({ pH: 7.5 });
  await app.openDrain();
  await app.logDrain();
  await app.tapButton('Back');
  await app.tapButton('Settings');
  await app.tapButton('Delete all data');
  await app.tapDialogButton('Delete everything');
  await expect(app.getControl('heading', 'Evenwater')).toBeVisible();
  expect(await callFileStore(page, 'getAllKeys')).toEqual([]);
  expect(await getScheduledReminders(page)).toEqual([]);
});

test('a full disk is reported, and the draft saves once space is free', async ({ app, page }) => {
  await app.addBody();
  await app.takeTest({ freeCl: 0 });
  await setDiskFull(page, true);
  await app.tapButton('Save');
  await expect(page.getByRole('alert')).toContainText('Your storage may be full');
  await setDiskFull(page, false);
  await app.tapButton('Save');
  await app.expectDashboard();
  await expect(app.status).toContainText('Urgent');
});

for (const [content, expectedText] of [
  ['{"version":1,', '1 water body record could not be read'],
  ['{"version":2}', '1 water body record came from a newer Evenwater'],
]) {
  test(`a file containing ${content} is reported while the rest opens`, async ({ app, page }) => {
    await app.addBody();
    await callFileStore(page, 'put', content, ['bodies', 'other.json']);
    await page.goto('/');
    await expect(page.getByRole('alert')).toContainText(expectedText);
    await app.expectDashboard();
  });
}

test('a link to a missing body has a way back', async ({ app, page }) => {
  await app.addBody();
  await page.goto('/body/missing/drain');
  await expect(app.getControl('heading', 'That water body isn’t here')).toBeVisible();
  await app.tapButton('Back to the dashboard');
  await app.expectDashboard();
});

test('a link to a discarded test has a way back', async ({ app, page }) => {
  await app.addBody();
  await app.takeTest({ pH: 7.5 });
  await expect(page).toHaveURL(/\/test\//);
  const testUrl = page.url();
  await app.tapButton('Discard');
  await app.expectDashboard();
  await page.goto(testUrl);
  await expect(app.getControl('heading', 'That test isn’t here')).toBeVisible();
  await app.tapButton('Back to the dashboard');
  await app.expectDashboard();
});

test('a render error has a way back', async ({ app, page }) => {
  await app.addBody();
  // The Readings screen formats the pH pad 6.2, and the dashboard does not.
  await page.evaluate(() => {
    const { toFixed } = Number.prototype;
    Object.assign(Number.prototype, {
      toFixed(digits) {
        if (Number(this) === 6.2) throw new Error('Injected render error.');
        return toFixed.call(this, digits);
      },
    });
  });
  await app.tapButton('New test');
  await expect(app.getControl('heading', 'Something went wrong')).toBeVisible();
  await app.tapButton('Back to the dashboard');
  await app.expectDashboard();
});
