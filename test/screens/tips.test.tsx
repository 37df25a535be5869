import { screen } from '@testing-library/react-native';

import { layOutDrawingArea, renderQuestion, touchPlane } from '../support/drawingArea';
import { advanceTime, pressButton, renderApp } from '../support/renderApp';
import { A } from '../support/ToolDriver';

test.each([
  ['Compass', ['Move', 'Set radius', 'Turn to draw']],
  ['Ruler', ['Move', 'Turn', 'Slide to draw']],
  ['Protractor', ['Move', 'Turn', 'Tap to mark']],
])('the %s has callouts on first use', async (tool, expectedTexts) => {
  await renderQuestion();
  await pressButton(tool);
  const callouts = screen.getAllByTestId(/^tip-/);
  expectedTexts.forEach((text, index) => expect(callouts[index]).toHaveTextContent(text));
});

test('a callout goes for good once its action is done', async () => {
  const { storage } = await renderQuestion();
  await pressButton('Ruler');
  touchPlane({ x: 300, y: 550 }, { x: 600, y: 550 });
  await advanceTime(500);
  screen.unmount();

  await renderApp('/question/q2', Object.fromEntries(storage.values));
  layOutDrawingArea();
  await pressButton('Ruler');

  expect(screen.getAllByTestId(/^tip-/).map(({ props }) => props.testID)).toEqual([
    'tip-rulerMove',
    'tip-rulerRotate',
  ]);
});

test('the tap shortcut is mentioned until it is used', async () => {
  await renderQuestion();
  expect(screen.getByText(/^Tip: tap a point/)).toBeOnTheScreen();
  touchPlane(A);
  expect(screen.queryByText(/^Tip: tap a point/)).toBeNull();
});
