import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { getDrawnSummary, renderQuestion, touchPlane } from '../support/drawingArea';
import { pressButton } from '../support/renderApp';
import { A } from '../support/ToolDriver';

test('the Construction screen renders and takes a stroke', async () => {
  await renderQuestion();
  await pressButton('Ruler');
  touchPlane({ x: 300, y: 550 }, { x: 600, y: 550 });
  expect(getDrawnSummary()).toBe('1 line');
});

test('a snap gives one haptic tick, through the API of the platform', async () => {
  await renderQuestion();
  await pressButton('Point');
  touchPlane({ x: 100, y: 100 }, A, { x: 305, y: 380 }, { x: 295, y: 370 });
  expect(
    Platform.select({ ios: selectionAsync, android: performAndroidHapticsAsync }),
  ).toHaveBeenCalledTimes(1);
});
