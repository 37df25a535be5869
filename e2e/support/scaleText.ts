import type { Page } from '@playwright/test';

/**
 * Enlarges the text on screen as a system text size does on a phone. The web build ignores that
 * setting, so this reads each Text's scaling props from its React fiber and applies them.
 */
export async function scaleText(page: Page, fontScale: number) {
  await page.locator('[dir="auto"]:not([data-scaled])').evaluateAll((textElements, scale) => {
    for (const element of textElements) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'))!;
      let fiber = element[fiberKey];
      while (fiber.type?.displayName !== 'Text') fiber = fiber.return;
      const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } = fiber.memoizedProps;
      const factor = allowFontScaling ? Math.min(scale, maxFontSizeMultiplier) : 1;
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      element.dataset.scaled = 'true';
    }
  }, fontScale);
}
