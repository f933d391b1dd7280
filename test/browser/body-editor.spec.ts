import { expect, test } from './support/fixtures';

async function submitNewBody(app, details) {
  await app.openBodyEditor();
  await app.fillBodyForm(details);
  await app.tapButton('Save');
}

test('the editor shows the volume that it parsed', async ({ app }) => {
  await app.openBodyEditor();
  await app.fillBodyForm({ volume: ' 330 ', unit: 'UK gallons' });
  await expect(app.getText('That is 330 UK gallons, or 1,500 liters.')).toBeVisible();
});

test('an out-of-limit volume gets an error and keeps the input', async ({ app }) => {
  await submitNewBody(app, { volume: '50' });
  await expect(app.getText('Enter a volume from 100 to 500,000 liters.')).toBeVisible();
  await expect(app.getControl('textbox', 'Volume')).toHaveValue('50');
});

test('an atypical volume is saved after confirmation', async ({ app }) => {
  await submitNewBody(app, { volume: '15000' });
  await app.tapDialogButton('Yes, it is right');
  await expect(app.getText('Hot tub · 15,000 L · Chlorine')).toBeVisible();
});

test('a salt hot tub cannot be saved without a salt level', async ({ app }) => {
  await submitNewBody(app, { sanitizer: 'Salt system' });
  await expect(app.getText('Choose the salt level that your manual asks for.')).toBeVisible();
});

test('a corrected custom range is used for the readings', async ({ app }) => {
  await app.openBodyEditor();
  await app.fillBodyForm();
  await app.tapButton(/^Your own ranges/);
  await app.getControl('textbox', 'Highest pH').fill('9');
  await app.tapButton('Save');
  await expect(app.getText('Keep this within 6.8–8.2.')).toBeVisible();
  await app.getControl('textbox', 'Highest pH').fill('7.6');
  await app.tapButton('Save');
  await app.tapButton('New test');
  await expect(app.getText('Ideal 7.2–7.6')).toBeVisible();
});

test('leaving an edited form needs confirmation', async ({ app }) => {
  await app.openBodyEditor();
  await app.fillBodyForm();
  await app.tapButton('Back');
  await app.tapDialogButton('Leave');
  await expect(app.getControl('heading', 'Evenwater')).toBeVisible();
});

test('a double tap on Save adds one body', async ({ app }) => {
  await app.openBodyEditor();
  await app.fillBodyForm();
  await app.getControl('button', 'Save').evaluate((button) => [button.click(), button.click()]);
  await app.tapButton(/Switch water body$/);
  await expect(app.getControl('button', 'Recent tests of Spa')).toHaveCount(1);
});

test('deleting a body shows the remaining one', async ({ app }) => {
  await app.addBody();
  await app.addBody({ name: 'Second' });
  await app.tapButton('Edit water body');
  await app.tapButton('Delete water body');
  await app.tapDialogButton('Delete');
  await expect(app.getControl('button', 'Spa. Switch water body')).toBeVisible();
});

test('a volume change puts the open plan out of date', async ({ app }) => {
  await app.addBody();
  await app.saveTest({ freeCl: 1 });
  await app.tapButton('Edit water body');
  await app.getControl('textbox', 'Volume').fill('2000');
  await app.tapButton('Save');
  await app.tapButton('See results');
  await expect(app.getControl('checkbox', /^Step 1 done/)).toBeDisabled();
  await expect(app.status).toContainText('This plan is out of date');
});
