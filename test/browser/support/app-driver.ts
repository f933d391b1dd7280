import { expect } from '@playwright/test';

const READING_LABELS = {
  freeCl: 'Free chlorine',
  totalCl: 'Total chlorine',
  bromine: 'Bromine',
  pH: 'pH',
  alkalinity: 'Alkalinity',
  hardness: 'Hardness',
  cya: 'Stabilizer (CYA)',
  salt: 'Salt',
  phosphatePpb: 'Phosphate',
};

/** Operates the app by role and label, as a screen reader or voice control would. */
export class AppDriver {
  constructor(page) {
    this.page = page;
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Screens lower in the stack stay in the DOM, so text queries filter on visibility. */
  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  get status() {
    return this.getControl('region', 'Status');
  }

  get steps() {
    return this.getControl('list', 'Steps').getByRole('listitem');
  }

  async tapButton(name) {
    await this.getControl('button', name).click();
  }

  async tapDialogButton(name) {
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  async selectOption(group, option) {
    await this.getControl('radiogroup', group).getByRole('radio', { name: option }).click();
  }

  async expectDashboard() {
    await expect(this.getControl('button', 'New test')).toBeVisible();
  }

  async openBodyEditor() {
    const switcher = this.getControl('button', /Switch water body$/);
    await expect(switcher.or(this.getControl('button', 'Add water body'))).toBeVisible();
    if (await switcher.isVisible()) await switcher.click();
    await this.tapButton('Add water body');
  }

  async fillBodyForm({
    name = 'Spa',
    type = 'Hot tub',
    volume = '1500',
    unit = 'Liters',
    sanitizer = 'Chlorine',
    saltSystem,
  } = {}) {
    await this.getControl('textbox', 'Name').fill(name);
    await this.selectOption('Type', type);
    await this.getControl('textbox', 'Volume').fill(volume);
    await this.selectOption('Unit', unit);
    await this.selectOption('Sanitizer', sanitizer);
    if (saltSystem) await this.selectOption('Salt level in your manual', saltSystem);
  }

  async addBody(details) {
    await this.openBodyEditor();
    await this.fillBodyForm(details);
    await this.tapButton('Save');
    await this.expectDashboard();
  }

  async switchBody(name) {
    await this.tapButton(/Switch water body$/);
    await this.tapDialogButton(new RegExp(`^${name}\\.`));
  }

  /** Taps the nearest chip, then steps to `value`. */
  async enterReading(reading, value) {
    const label = READING_LABELS[reading];
    const stepper = this.getControl('slider', label);
    await expect(this.getControl('heading', 'Readings')).toBeVisible();
    if (!(await stepper.isVisible())) await this.tapButton(/^More readings/);

    const chips = this.getControl('radiogroup', `${label} pads`).getByRole('radio');
    const distances = (await chips.allInnerTexts()).map((text) => Math.abs(Number(text) - value));
    await chips.nth(distances.indexOf(Math.min(...distances))).click();

    const readValue = async () => Number((await stepper.innerText()).replace(',', ''));
    const direction = Math.sign(value - (await readValue()));
    while (direction * (value - (await readValue())) > 0) {
      await this.tapButton(`${direction > 0 ? 'Increase' : 'Decrease'} ${label}`);
    }
    expect(await readValue()).toBe(value);
  }

  /** Goes from the dashboard to Results. */
  async takeTest(readings, condition = {}) {
    await this.tapButton('New test');
    for (const [reading, value] of Object.entries(readings)) {
      if (reading === 'sanitizerOffScale')
        await this.getControl('checkbox', 'Darker than the last pad').click();
      else await this.enterReading(reading, value);
    }
    await this.tapButton('Next: how it looks');
    for (const [area, choice] of Object.entries(condition))
      await this.selectOption(new RegExp(`^${area}$`, 'i'), choice);
    await this.tapButton('See results');
    await expect(this.getControl('heading', 'Results')).toBeVisible();
  }

  async saveTest(readings, condition) {
    await this.takeTest(readings, condition);
    await this.tapButton('Save');
    await this.expectDashboard();
  }

  async openDrain() {
    await this.tapButton(/^(Drain|Log your last drain|Partial water change)/);
  }

  /** Logs a drain from the Drain screen. */
  async logDrain(preset) {
    await this.tapButton('Log drain & refill');
    if (preset) await this.selectOption('When was it?', preset);
    await this.tapDialogButton(/^Log for/);
    await expect(this.getText(/^Last drained/)).toBeVisible();
  }

  async buyPro() {
    await this.tapButton('Settings');
    await this.tapButton('Buy for $19.99');
    await expect(this.getText('You own Pro for life.')).toBeVisible();
    await this.tapButton('Back');
  }
}
