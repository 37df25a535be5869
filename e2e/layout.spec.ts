import type { Locator, Page } from '@playwright/test';

import { expect, test, WINDOW_SIZES } from './support/fixtures';
import { buildQuestionDiagram, getSolutionShapes, toStoredValues } from '../test/support/diagrams';
import { toStoredSettings } from '../test/support/settings';

const TOOL_LABELS = ['Move/Select', 'Ruler', 'Compass', 'Protractor', 'Point', 'Eraser'];

async function isOverlapping(first: Locator, second: Locator) {
  const a = (await first.boundingBox())!;
  const b = (await second.boundingBox())!;
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

/** Returns the labels of buttons that are under 44 pt or partly outside the safe area. */
function findUnreachableButtons(page: Page, safeAreaInset = 0) {
  return page.getByRole('button').evaluateAll(
    (buttons, inset) =>
      buttons
        .filter((button) => {
          const { left, top, right, bottom } = button.getBoundingClientRect();
          const isClipped = Math.min(left, top, innerWidth - right, innerHeight - bottom) < inset;
          return isClipped || Math.min(button.offsetWidth, button.offsetHeight) < 44;
        })
        .map((button) => button.ariaLabel),
    safeAreaInset,
  );
}

for (const viewport of WINDOW_SIZES) {
  test.describe(`at ${viewport.width} × ${viewport.height}`, () => {
    test.use({ viewport });

    test('every tool has reachable controls and the same drawing area', async ({ app, page }) => {
      await app.openQuestion(1);
      const expectedArea = await app.drawingArea.boundingBox();
      for (const label of TOOL_LABELS) {
        await app.tapButton(label);
        expect(await findUnreachableButtons(page)).toEqual([]);
        expect(await app.drawingArea.boundingBox()).toEqual(expectedArea);
      }
    });

    test('a banner neither moves nor covers the plane, the options or Check', async ({ app }) => {
      await app.openQuestion(
        1,
        toStoredValues(buildQuestionDiagram(1, getSolutionShapes(1).slice(0, 2))),
      );
      const expectedViewport = await app.getViewport();
      for (const label of ['Check', 'Hint']) {
        await app.tapButton(label);
        for (const part of [
          app.getByTestId('plane'),
          app.getByTestId('options-bar'),
          app.getButton('Check'),
        ]) {
          await expect.poll(() => isOverlapping(app.banner, part)).toBe(false);
        }
        expect(await app.getViewport()).toEqual(expectedViewport);
      }
    });
  });
}

for (const viewport of WINDOW_SIZES.slice(1)) {
  test(`controls stay inside the safe area at ${viewport.width} × ${viewport.height}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(viewport);
    await app.session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: { top: 14, bottom: 14, left: 14, right: 14 },
    });
    await app.openQuestion(1);
    await expect.poll(() => findUnreachableButtons(page, 14)).toEqual([]);
  });
}

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 1180, height: 820 } });

  test('Left-handed puts the tool rail on the right', async ({ app }) => {
    await app.openQuestion(1, toStoredSettings({ isLeftHanded: true }));
    expect((await app.getCenter(app.getButton('Ruler'))).x).toBeGreaterThan(1080);
  });

  test('Projector mode draws heavier lines and larger text', async ({ app }) => {
    await app.openQuestion(1, toStoredSettings({ isProjectorMode: true }));
    await expect(app.getByTestId('plane').locator('path').first()).toHaveAttribute(
      'stroke-width',
      '4',
    );
    await expect(app.getByTestId('plane').getByText('A')).toHaveCSS('font-size', '30px');
    await expect(app.getText(/^Construct the perpendicular/)).toHaveCSS('font-size', '28px');
  });

  test('Projector mode marks a touch', async ({ app }) => {
    await app.openQuestion(1, toStoredSettings({ isProjectorMode: true }));
    await app.tapButton('Eraser');
    await app.touch.press({ x: 600, y: 300 });
    await expect
      .poll(() => app.getCenter(app.getByTestId('instrument').locator('path')))
      .toEqual({ x: expect.closeTo(600, 0), y: expect.closeTo(300, 0) });
  });
});
