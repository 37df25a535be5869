import type { AppPage } from '../support/AppPage';
import { test, WINDOW_SIZES } from '../support/fixtures';

const OUTPUT_DIRECTORY = 'dist/screenshots';
const ANIMATION_MS = 450;

type Capture = (stateName: string) => Promise<void>;

/** Runs `visitStates` at every window size, saving a screenshot each time it calls `capture`. */
export function captureStates(
  title: string,
  visitStates: (app: AppPage, capture: Capture) => Promise<void>,
) {
  for (const { width, height } of WINDOW_SIZES) {
    test(`${title} at ${width}x${height}`, async ({ app, page }) => {
      await page.setViewportSize({ width, height });
      await visitStates(app, async (stateName) => {
        await page.waitForTimeout(ANIMATION_MS);
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${width}x${height}/${stateName}.png` });
      });
    });
  }
}
