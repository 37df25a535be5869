import { screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';

import { buildCanvasDiagram, buildSolvedDiagram, toStoredValues } from '../support/diagrams';
import { layOutDrawingArea, renderQuestion, touchPlane } from '../support/drawingArea';
import { advanceTime, pressButton, renderApp } from '../support/renderApp';
import { toStoredSettings, WITHOUT_TIPS } from '../support/settings';
import { A } from '../support/ToolDriver';

test.each([
  ['Projector mode', { isProjectorMode: true }],
  ['Left-handed', { isLeftHanded: true }],
  ['Haptics', { isHapticsEnabled: false }],
])('switching %s is stored on the device', async (name, expected) => {
  const { storage } = await renderApp('/settings');
  await pressButton(name, 'switch');
  await advanceTime(500);
  expect(JSON.parse(storage.values.get('settings'))).toMatchObject(expected);
});

test('only Projector mode keeps the screen awake', async () => {
  await renderApp('/settings');
  expect(useKeepAwake).not.toHaveBeenCalled();
  await pressButton('Projector mode', 'switch');
  expect(useKeepAwake).toHaveBeenCalled();
});

test('a snap gives no tick with Haptics off', async () => {
  await renderQuestion({ settings: { isHapticsEnabled: false } });
  touchPlane(A);
  expect(selectionAsync).not.toHaveBeenCalled();
});

test('Show tips again brings the callouts back', async () => {
  await renderApp('/settings', toStoredSettings(WITHOUT_TIPS));
  await pressButton('Show tips again');
  await pressButton('Back');
  await pressButton(/^Start:/);
  layOutDrawingArea();
  expect(screen.getByText('Turn to draw')).toBeOnTheScreen();
});

test('Reset all questions asks first, and keeps the canvases', async () => {
  const canvasValues = toStoredValues(buildCanvasDiagram('Lesson'));
  const { storage } = await renderApp('/settings', {
    ...toStoredValues(buildSolvedDiagram(1)),
    ...canvasValues,
  });
  await pressButton('Reset all questions');
  expect(storage.writtenKeys).toEqual([]);

  await pressButton('Reset all');
  await pressButton('Back');

  expect(screen.getByText('0 of 32 correct')).toBeOnTheScreen();
  expect(Object.fromEntries(storage.values)).toEqual(canvasValues);
});
