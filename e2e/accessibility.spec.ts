import { expect, test } from './support/fixtures';
import { toStoredValues } from '../test/support/diagrams';
import { buildSampleCanvases } from '../test/support/sampleData';

for (const path of [
  '/',
  '/canvases',
  '/videos',
  '/settings',
  '/question/q1',
  '/solution/q1',
  '/video/angle60',
]) {
  test(`every control on ${path} has a role and a name`, async ({ app, page }) => {
    await app.launch(path, toStoredValues(...buildSampleCanvases()));
    const controls = await page.locator('[tabindex="0"]:not([aria-hidden="true"] *)').all();
    expect(controls.length).toBeGreaterThan(0);
    for (const control of controls) {
      await expect(control).toHaveAttribute('role');
      await expect(control).toHaveAccessibleName(/\w/);
    }
  });
}

test('a dialog takes the focus', async ({ app, page }) => {
  await app.openQuestion(1);
  await app.tapButton('Reset');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveAccessibleName('Cancel');
});
