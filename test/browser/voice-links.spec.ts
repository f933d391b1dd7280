import { expect, test } from './support/fixtures';

test('with no body the reply says so', async ({ app, page }) => {
  await page.goto('/voice/balance');
  await expect(app.getText(/no water body yet/)).toBeVisible();
});

for (const [name, linkName] of [
  ['Café tub', ' CAFE TUB '],
  ['100% <spa> & more?', '100% <spa> & more?'],
]) {
  test(`"${linkName}" finds the body "${name}"`, async ({ app, page }) => {
    await app.addBody({ name });
    await app.addBody({ name: 'Other' });
    await page.goto(`/voice/needs?body=${encodeURIComponent(linkName)}`);
    await expect(app.getText(`${name} has no test yet`)).toBeVisible();
  });
}

test('an unknown name offers the list', async ({ app, page }) => {
  await app.addBody();
  await app.saveTest({ freeCl: 4, pH: 8 });
  await page.goto('/voice/balance?body=pond');
  await app.tapButton(/^Spa\. Hot tub/);
  await expect(app.getText('Top issue: pH is high.')).toBeVisible();
});

test('an ambiguous name offers its matches', async ({ app, page }) => {
  await app.addBody();
  await app.addBody({ name: 'SPA' });
  await page.goto('/voice/drain?body=spa');
  await expect(app.getControl('button', /^spa\. Hot tub/i)).toHaveCount(2);
});

test('the drain link logs nothing without a tap', async ({ app, page }) => {
  await app.addBody();
  await page.goto('/voice/drain?body=Spa');
  await app.tapButton('Back');
  await expect(app.getText('Log your last drain')).toBeVisible();
});
