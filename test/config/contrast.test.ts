import { hex as getContrastRatio } from 'wcag-contrast';

import { colors, instrumentColors, topicColors } from '../../src/constants/theme';

const BACKGROUNDS_BY_TEXT = {
  text: ['background', 'card', 'recessed', 'successTint', 'dangerTint', 'warningTint'],
  textSecondary: ['background', 'card', 'recessed', 'dangerTint', 'warningTint'],
  textInverse: ['primary', 'primaryStrong', 'success', 'danger', 'text'],
  primary: ['card'],
  primaryStrong: ['card', 'primaryTint'],
  success: ['card', 'successTint'],
  danger: ['card', 'dangerTint'],
  warning: ['warningTint'],
};

test.each([
  ...Object.entries(BACKGROUNDS_BY_TEXT).flatMap(([text, backgrounds]) =>
    backgrounds.map((background) => [`${text} on ${background}`, colors[text], colors[background]]),
  ),
  ...Object.entries(topicColors).map(([topic, { accent }]) => [
    `${topic} on card`,
    accent,
    colors.card,
  ]),
  ['the ruler scale', instrumentColors.rulerScale, instrumentColors.ruler],
  ['the outer protractor scale', instrumentColors.protractorScale, instrumentColors.protractor],
  ['the inner protractor scale', colors.primaryStrong, instrumentColors.protractor],
])('%s reaches 4.5:1', (_, textColor, backgroundColor) => {
  expect(getContrastRatio(textColor, backgroundColor)).toBeGreaterThanOrEqual(4.5);
});
