import { fixtureLines } from '../support/plans';
import { expect, test } from './support/fixtures';

test('a four-pad test takes seven taps', async ({ app }) => {
  await app.addBody();
  await app.tapButton('New test');
  for (const chip of ['Free chlorine 4', 'pH 7.5', 'Alkalinity 100', 'Hardness 200'])
    await app.getControl('radio', chip).click();
  await app.tapButton('Next: how it looks');
  await app.tapButton('See results');
  await expect(app.status).toHaveText(/^Balanced.*OK to get in/);
});

test('a test whose only reading was cleared is refused', async ({ app }) => {
  await app.addBody();
  await app.tapButton('New test');
  await app.enterReading('pH', 7.5);
  await app.tapButton('Clear pH');
  await app.tapButton('Next: how it looks');
  await app.tapButton('See results');
  await expect(app.getText(/nothing to go on yet/)).toBeVisible();
});

test('a held stepper repeats up to its limit', async ({ app, page }) => {
  await app.addBody();
  await app.tapButton('New test');
  await app.getControl('button', 'Increase pH').hover();
  await page.mouse.down();
  await expect(app.getControl('slider', 'pH')).toHaveAttribute('aria-valuetext', '9.0');
});

test('a pad darker than the chart counts as over 10', async ({ app }) => {
  await app.addBody();
  await app.takeTest({ sanitizerOffScale: true });
  await expect(app.status).toContainText('Do not soak');
});

test('a draft can be continued after a reload', async ({ app, page }) => {
  await app.addBody();
  await app.tapButton('New test');
  await app.enterReading('pH', 7.8);
  await app.tapButton('Back');
  await app.tapButton(/^Finish your unsaved test/);
  await page.reload();
  await expect(app.getControl('radio', 'pH 7.8')).toBeChecked();
});

test('a countdown survives a reload', async ({ app, page }) => {
  await app.addBody();
  await app.takeTest({ pH: 8, alkalinity: 60 });
  await app.getControl('checkbox', /^Step 1 done/).click();
  await expect(app.steps.first()).toContainText('30 min left of 30 min');
  await page.clock.fastForward('12:00');
  await page.reload();
  await expect(app.steps.first()).toContainText('18 min left of 30 min');
});

// 1 fl oz per 500 US gal is 23.4 mL, or 4¾ tsp, in 1,500 L.
test('a label rate replans its step', async ({ app }) => {
  await app.addBody();
  await app.takeTest({ freeCl: 4 }, { clarity: 'hazy' });
  await app.tapButton(/Clear the water\. Details/);
  await app.tapButton('Use another product');
  await app.getControl('textbox', 'The label says to add').fill('1');
  await app.selectOption('Product unit', 'fl oz');
  await app.getControl('textbox', 'For this much water').fill('500');
  await app.selectOption('Water unit', 'US gal');
  await app.tapDialogButton('Update the plan');
  await expect(app.steps).toHaveText([/4¾ tsp/]);
});

test('an older test reopens read-only', async ({ app }) => {
  await app.addBody();
  await app.saveTest({ freeCl: 1 });
  await app.saveTest({ freeCl: 4 });
  await app.tapButton('Test history');
  await app.tapButton(/^Mar 1.*Adjust/);
  await expect(app.getControl('checkbox', 'Step 1 done: Raise chlorine')).toBeDisabled();
});

test('deleting the latest test shows the one before it', async ({ app }) => {
  await app.addBody();
  await app.saveTest({ freeCl: 4 });
  await app.saveTest({ freeCl: 0 });
  await app.tapButton('Test history');
  await app
    .getControl('button', /^Delete the test/)
    .first()
    .click();
  await app.tapDialogButton('Delete');
  await app.tapButton('Back');
  await expect(app.status).toContainText('Balanced');
});

test('a body of each type keeps its followed plan after a reload', async ({ app, page }) => {
  const ownerCases = fixtureLines('owner-cases.jsonl');
  const journeys = [
    [{ type: 'Hot tub', volume: '1,609' }, ownerCases[0]],
    [{ type: 'Swim spa', volume: '6 000', sanitizer: 'Bromine' }, ownerCases[1]],
    [{ type: 'Pool', volume: '52996' }, ownerCases[6]],
    [{ type: 'Cold plunge', volume: '300' }, ownerCases[2]],
  ];
  for (const [details, { request }] of journeys) {
    await app.addBody({ name: details.type, ...details });
    await app.takeTest(request.readings, request.condition);
    for (const checkbox of await app.steps.getByRole('checkbox').all()) {
      await checkbox.click();
      await expect(checkbox).toBeChecked();
      await page.clock.fastForward('31:00');
    }
    await app.tapButton('Save');
    await app.expectDashboard();
  }

  await expect(page).toHaveURL('/');
  await page.reload();
  for (const [{ type }, ownerCase] of journeys) {
    await app.switchBody(type);
    await expect(app.status).toContainText(ownerCase.expect.status, { ignoreCase: true });
    await app.tapButton('See results');
    await expect(app.steps.getByRole('checkbox').last()).toBeChecked();
    await app.tapButton('Back');
  }
});
