import { TABLET_VIEWPORT, expect, test } from './support/fixtures';

test('1: a fresh install shows the empty start and no body', async ({ app }) => {
  await expect(app.getControl('button', 'Add water body')).toBeVisible();
  await expect(app.getControl('button', 'New test')).toBeHidden();
});

test('2: alkalinity comes before pH, with a 30 min wait and jets on', async ({ app }) => {
  await app.addBody();
  await app.takeTest({ pH: 8, alkalinity: 60 });
  await expect(app.steps).toHaveText([/Raise alkalinity.*Wait 30 min · Jets on/, /Lower pH/]);
  await expect(app.status).toContainText('Adjust');
});

test('3: free chlorine 12 is Urgent, with a do-not-soak warning', async ({ app }) => {
  await app.addBody();
  await app.saveTest({ freeCl: 12 });
  await expect(app.status).toHaveText(/^Urgent.*Do not soak/);
});

test('4: chloramines get an oxidizer and no chlorine', async ({ app }) => {
  await app.addBody();
  await app.takeTest({ freeCl: 4, totalCl: 5.5 }, { smell: 'chemical' });
  await expect(app.getText('Chloramines have built up')).toBeVisible();
  await expect(app.steps).toHaveText([/Non-chlorine oxidizer/]);
});

test('5: total chlorine below free chlorine asks for a retest', async ({ app }) => {
  await app.addBody();
  await app.takeTest({ freeCl: 3, totalCl: 2 });
  await expect(app.getText('These readings conflict')).toBeVisible();
  await expect(app.getText(/Retest with a fresh strip/)).toBeVisible();
});

for (const [phosphatePpb, expectedSteps] of [
  [300, [/Phosphate remover/]],
  [100, []],
]) {
  test(`6: phosphate ${phosphatePpb} gets ${expectedSteps.length} remover steps`, async ({
    app,
  }) => {
    await app.addBody();
    await app.takeTest({ phosphatePpb });
    await expect(app.steps).toHaveText(expectedSteps);
  });
}

// 40 ppm × 1.679 g per 1,000 L is 4,030 g in the pool and 101 g in the tub.
for (const [type, volume, expectedAmount] of [
  ['Pool', '60000', /8\.9 lb/],
  ['Hot tub', '1500', /3\.6 oz/],
]) {
  test(`7: a ${type} of ${volume} L shows ${expectedAmount}`, async ({ app }) => {
    await app.addBody({ type, volume });
    await app.takeTest({ alkalinity: 60 });
    await expect(app.steps).toHaveText([expectedAmount]);
  });
}

test('8: a discarded test does not replace the saved status', async ({ app }) => {
  await app.addBody();
  await app.saveTest({ freeCl: 4, pH: 7.5 });
  await app.takeTest({ freeCl: 0 });
  await app.tapButton('Discard');
  await app.expectDashboard();
  await expect(app.status).toContainText('Balanced');
});

test('9: turning AI off hides Trends and the AI panel', async ({ app }) => {
  async function expectAiVisibility(visible) {
    await app.expectDashboard();
    await expect(app.getControl('button', 'Trends')).toBeVisible({ visible });
    await app.tapButton('See results');
    await expect(app.getControl('heading', 'Results')).toBeVisible();
    await expect(app.getControl('region', 'AI advice')).toBeVisible({ visible });
    await app.tapButton('Back');
  }
  await app.addBody();
  await app.buyPro();
  await app.saveTest({ freeCl: 4, pH: 7.5 });
  await expectAiVisibility(true);
  await app.tapButton('Settings');
  await app.getControl('switch', 'AI advice and trends').click();
  await app.tapButton('Back');
  await expectAiVisibility(false);
});

test('10: a drain logged by the voice link shows both dates', async ({ app, page }) => {
  await app.addBody();
  await page.goto('/voice/drain?body=Spa');
  await app.tapButton('Log drain & refill');
  await app.tapButton('See the first doses');
  await expect(app.getText('Last drained March 1, 2027, logged by voice')).toBeVisible();
  await expect(app.getText('Due June 29, 2027')).toBeVisible();
});

test.describe('tablet landscape', () => {
  test.use({ viewport: TABLET_VIEWPORT });

  test('11: a card switches the dashboard, and its info button opens its history', async ({
    app,
  }) => {
    await app.addBody();
    await app.addBody({ name: 'Plunge', type: 'Cold plunge', volume: '300' });
    await app.saveTest({ freeCl: 0 });
    await app.tapButton(/^Spa\./);
    await expect(app.getControl('heading', 'Spa')).toBeVisible();

    await app.tapButton(/^Plunge\. Urgent/);
    await expect(app.getControl('heading', 'Plunge')).toBeVisible();
    await app.tapButton('Recent tests of Plunge');
    await expect(app.getControl('button', /^Mar 1, 2027.*Urgent/)).toBeVisible();
  });
});

test('12: chlorine shows one decimal place', async ({ app }) => {
  await app.addBody();
  await app.takeTest({ freeCl: 3 });
  await expect(
    app.getControl('region', 'Readings').getByText('3.0', { exact: true }),
  ).toBeVisible();
});
