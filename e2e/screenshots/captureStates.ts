import type { AppPage } from '../support/AppPage';
import { test, WINDOW_SIZES } from '../support/fixtures';

const OUTPUT_DIRECTORY = 'dist/screenshots';
const ANIMATION_MS = 450;

/** The safe areas of typical devices, by window width. */
const SAFE_AREA_INSETS = {
  320: { top: 20 },
  390: { top: 47, bottom: 34 },
  844: { left: 47, right: 47, bottom: 21 },
  820: { top: 24, bottom: 20 },
  1180: { top: 24, bottom: 20 },
};

type Capture = (stateName: string) => Promise<void>;

/** Runs `visitStates` at every window size, saving a screenshot each time it calls `capture`. */
export function captureStates(
  title: string,
  visitStates: (app: AppPage, capture: Capture) => Promise<void>,
) {
  for (const { width, height } of WINDOW_SIZES) {
    test(`${title} at ${width}x${height}`, async ({ app, page }) => {
      await page.setViewportSize({ width, height });
      await app.session.send('Emulation.setSafeAreaInsetsOverride', {
        insets: SAFE_AREA_INSETS[width],
      });
      await visitStates(app, async (stateName) => {
        await page.waitForTimeout(ANIMATION_MS);
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${width}x${height}/${stateName}.png` });
      });
    });
  }
}
