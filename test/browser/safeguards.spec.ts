import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.addBody());

async function tickAcidStep(app) {
  await app.takeTest({ freeCl: 1, pH: 8, alkalinity: 100 });
  await app.getControl('checkbox', /^Step 1 done/).click();
  await expect(app.getControl('checkbox', /^Step 1 done/)).toBeChecked();
}

test('ticking a step before its wait ends needs confirmation', async ({ app }) => {
  await tickAcidStep(app);
  await app.getControl('checkbox', /^Step 2 done/).click();
  await app.tapDialogButton('It is already in');
  await expect(app.status).toContainText('All steps are done');
});

test('unticking an old dose needs confirmation', async ({ app, page }) => {
  await tickAcidStep(app);
  await page.clock.fastForward('31:00');
  await app.getControl('checkbox', /^Step 1 done/).click();
  await app.tapDialogButton('Keep it ticked');
  await expect(app.getControl('checkbox', /^Step 1 done/)).toBeChecked();
});

test('New test warns about a running plan', async ({ app }) => {
  await tickAcidStep(app);
  await app.tapButton('Save');
  await app.tapButton('New test');
  await expect(app.getControl('dialog', 'You are partway through a plan')).toBeVisible();
});

test('a plan abandoned for two days asks for a retest instead of its next dose', async ({
  app,
  page,
}) => {
  await tickAcidStep(app);
  await app.tapButton('Save');
  await app.expectDashboard();
  await page.clock.fastForward('49:00:00');
  await app.tapButton('See results');
  await expect(app.status).toContainText('Test again before you add anything.');
});

test('a double tap does not skip the Condition screen', async ({ app, page }) => {
  await app.tapButton('New test');
  await app.enterReading('freeCl', 4);
  await app.getControl('button', 'Next: how it looks').hover();
  await page.clock.pauseAt(new Date('2027-03-02'));
  await page.mouse.down();
  await page.mouse.up();
  await expect(app.getControl('button', 'See results')).toHaveCSS('pointer-events', 'none');
});

test('switching to bromine shows a warning', async ({ app, page }) => {
  await app.tapButton('Edit water body');
  await app.selectOption('Sanitizer', 'Bromine');
  await expect(page.getByRole('alert')).toContainText('a new floater or feeder');
});
