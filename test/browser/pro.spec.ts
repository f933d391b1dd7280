import { expect, test } from './support/fixtures';
import { setDevSetting } from './support/stand-in-controls';

test.describe('purchase', () => {
  for (const [outcome, expectedText] of [
    ['cancelled', 'You were not charged'],
    ['failed', 'did not go through'],
    ['pending', 'waiting for approval'],
  ]) {
    test(`a ${outcome} purchase is explained and can be retried`, async ({ app, page }) => {
      await setDevSetting(page, 'purchaseOutcome', outcome);
      await app.tapButton('Settings');
      await app.tapButton('Buy for $19.99');
      await expect(page.getByRole('alert')).toContainText(expectedText);
      await expect(app.getControl('button', 'Buy for $19.99')).toBeEnabled();
    });
  }

  test('Restore unlocks an earlier purchase', async ({ app, page }) => {
    await app.tapButton('Settings');
    await setDevSetting(page, 'proOwned', 'true');
    await app.tapButton('Restore purchase');
    await expect(app.getText('You own Pro for life.')).toBeVisible();
  });

  test('an unreachable store keeps Pro and offers a retry', async ({ app, page }) => {
    await app.buyPro();
    await app.addBody();
    await setDevSetting(page, 'purchaseOutcome', 'unreachable');
    await page.goto('/settings');
    await expect(app.getControl('button', 'Try again')).toBeVisible();
    await expect(app.getText('You own Pro for life.')).toBeVisible();
  });

  test('without Pro the AI panel is locked', async ({ app }) => {
    await app.addBody();
    await app.takeTest({ pH: 8 });
    await expect(app.getControl('region', 'AI advice')).toContainText('Locked');
  });
});

test.describe('with Pro', () => {
  const getPanel = (app) => app.getControl('region', 'AI advice');

  function recordPostRequests(page) {
    const requests = [];
    page.on('request', (request) => request.method() === 'POST' && requests.push(request));
    return requests;
  }

  test.beforeEach(async ({ app }) => {
    await app.addBody();
    await app.buyPro();
    await app.saveTest({ pH: 8.4 });
  });

  test('nothing is sent before consent', async ({ app, page }) => {
    const requests = recordPostRequests(page);
    await app.saveTest({ pH: 8 });
    expect(requests).toEqual([]);
  });

  test('advice is stored and requested once', async ({ app, page }) => {
    const requests = recordPostRequests(page);
    await app.takeTest({ pH: 8 });
    await app.tapButton('Agree and continue');
    await expect(getPanel(app)).toContainText('pH improved');
    await app.tapButton('Save');
    await app.tapButton('Continue');
    await expect(page).toHaveURL(/\/test\//);
    await page.reload();
    await expect(getPanel(app)).toContainText('pH improved');
    expect(requests).toHaveLength(1);
  });

  test('offline, the panel says so and the steps stay', async ({ app, context }) => {
    await app.takeTest({ freeCl: 1 });
    await context.setOffline(true);
    await app.tapButton('Agree and continue');
    await expect(getPanel(app)).toContainText('AI advice unavailable offline');
    await expect(app.steps).toHaveText([/Raise chlorine/]);
  });

  test('a request times out after 15 seconds', async ({ app, page }) => {
    await page.route('**/advice', () => {});
    await app.takeTest({ pH: 8 });
    await Promise.all([page.waitForRequest('**/advice'), app.tapButton('Agree and continue')]);
    await expect(getPanel(app)).toContainText('Looking at your tests');
    await page.clock.fastForward(15_000);
    await expect(getPanel(app)).toContainText('AI advice unavailable offline');
  });

  test('a 403 shows a retry note, and the retry works', async ({ app, page }) => {
    await page.route('**/advice', (route) => route.fulfill({ status: 403 }), { times: 1 });
    await app.takeTest({ pH: 8 });
    await app.tapButton('Agree and continue');
    await expect(getPanel(app)).toContainText('could not be confirmed');
    await app.tapButton('Try again');
    await expect(getPanel(app)).toContainText('pH improved');
  });

  test('markup in a reply is shown as text', async ({ app, page }) => {
    await page.route('**/advice', (route) => route.fulfill({ json: { advice: '<b>Bold</b>' } }));
    await app.takeTest({ pH: 8 });
    await app.tapButton('Agree and continue');
    await expect(getPanel(app)).toContainText('<b>Bold</b>');
  });

  test('Trends has an AI summary', async ({ app, page }) => {
    await page.clock.fastForward('48:00:00');
    await app.saveTest({ pH: 7.5 });
    await app.tapButton('Trends');
    await app.tapButton('Agree and continue');
    await expect(app.getControl('region', 'AI summary')).toContainText('pH tended to fall');
  });

  test('charts and their text alternatives work offline', async ({ app, context }) => {
    await app.saveTest({ pH: 7.5 });
    await context.setOffline(true);
    await app.tapButton('Trends');
    await expect(app.getControl('img', /^pH chart/)).toBeVisible();
    await expect(app.getText(/From 8\.4 on Mar 1 to 7\.5 on Mar 1.*1 of 2 tests/)).toBeVisible();
  });
});
