import { expect, SCREEN_PATHS, test } from './support/fixtures';
import { scaleText } from './support/scaleText';
import { toStoredValues } from '../test/support/diagrams';
import { buildMixedProgress, buildSampleCanvases } from '../test/support/sampleData';

const SAMPLE_VALUES = toStoredValues(...buildMixedProgress(), ...buildSampleCanvases());

for (const path of Object.values(SCREEN_PATHS)) {
  test(`every control on ${path} has a role and a name`, async ({ app, page }) => {
    await app.launch(path, SAMPLE_VALUES);
    const controls = await page.locator('[tabindex="0"]:not([aria-hidden="true"] *)').all();
    expect(controls.length).toBeGreaterThan(0);
    for (const control of controls) {
      await expect(control).toHaveAttribute('role');
      await expect(control).toHaveAccessibleName(/\w/);
    }
  });

  test(`no text on ${path} overflows its container at 1.5× on a small phone`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.launch(path, SAMPLE_VALUES);
    await scaleText(page, 1.5);
    const overflowingTexts = await page
      .locator('[data-scaled]')
      .evaluateAll((textElements) =>
        textElements
          .filter(({ parentElement }) => parentElement!.scrollWidth > parentElement!.clientWidth)
          .map((element) => element.textContent),
      );
    expect(overflowingTexts).toEqual([]);
  });
}

test('a dialog takes the focus', async ({ app, page }) => {
  await app.openQuestion(1);
  await app.tapButton('Reset');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveAccessibleName('Cancel');
});
