import { AxeBuilder } from '@axe-core/playwright';
import { TABLET_VIEWPORT, expect, test } from './support/fixtures';
import { visitEveryScreen } from './support/screen-tour';

test.use({ contextOptions: { reducedMotion: 'reduce' } });
test.describe.configure({ timeout: 300_000 });

/** Expects `findProblems` to return an empty array on every screen. */
const expectNoProblems = (app, findProblems) =>
  visitEveryScreen(app, async (screenName) => {
    await app.page.getByRole('heading').first().waitFor();
    expect.soft(await findProblems(), screenName).toEqual([]);
  });

for (const colorScheme of ['light', 'dark']) {
  for (const viewport of [{ width: 390, height: 844 }, TABLET_VIEWPORT]) {
    test.describe(() => {
      test.use({ colorScheme, viewport });

      test(`axe finds no violation in ${colorScheme} at ${viewport.width} pt`, async ({
        app,
        page,
      }) => {
        await expectNoProblems(app, async () => {
          const { violations } = await new AxeBuilder({ page }).analyze();
          return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
        });
      });
    });
  }
}

test.describe('at 320 pt', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  test('every control is at least 44 pt', async ({ app, page }) => {
    const controls = page
      .locator('[role=button], [role=radio], [role=checkbox]')
      .filter({ visible: true });
    await expectNoProblems(app, () =>
      controls.evaluateAll((elements) =>
        elements
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
          .map(({ ariaLabel }) => ariaLabel),
      ),
    );
  });

  test('text at 200% stays on the screen', async ({ app, page }) => {
    await expectNoProblems(app, async () => {
      // react-native-web sets `dir` on each Text, and ignores the browser's font size.
      await page.addStyleTag({ content: '[dir=auto] { zoom: 2 }' });
      return page.locator('[dir=auto]').evaluateAll((elements) =>
        elements
          .filter((element) => {
            const { left, right } = element.getBoundingClientRect();
            return (
              left < 0 ||
              right > innerWidth ||
              (element.scrollWidth > element.clientWidth + 1 && element.tagName !== 'INPUT')
            );
          })
          .map(({ textContent }) => textContent),
      );
    });
  });
});
