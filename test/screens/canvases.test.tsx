import { fireEvent, screen } from '@testing-library/react-native';

import { buildCanvasDiagram, toStoredValues } from '../support/diagrams';
import { advanceTime, pressButton, renderApp, submitText } from '../support/renderApp';
import { buildManyCanvases } from '../support/sampleData';

const CANVAS = buildCanvasDiagram('Lesson');

test('a canvas has no Check, Help or hint', async () => {
  await renderApp(`/canvas/${CANVAS.id}`, toStoredValues(CANVAS));
  expect(screen.getByRole('button', { name: 'Protractor' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Check|Help|Hint|question/ })).toBeNull();
});

test('tapping the title renames the canvas, and the name stays plain text', async () => {
  const name = '<b>*AB*</b> {{name}} $t(tabs.videos)';
  await renderApp(`/canvas/${CANVAS.id}`, toStoredValues(CANVAS));
  await pressButton('Lesson, rename');
  await submitText('Name', name, 'Save');
  expect(screen.getByLabelText(`${name}, rename`)).toHaveTextContent(name, { exact: false });
});

test.each([
  ['  ', 'Enter a name for this canvas.'],
  ['x'.repeat(41), 'Use 40 characters or fewer.'],
])('the name "%s" gets a message under the field', async (name, message) => {
  await renderApp('/canvases', toStoredValues(CANVAS));
  await pressButton('Options for Lesson');
  await pressButton('Rename');
  await submitText('Name', name, 'Save');
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('Duplicate adds a copy to the list', async () => {
  await renderApp('/canvases', toStoredValues(CANVAS));
  await pressButton('Options for Lesson');
  await pressButton('Duplicate');
  expect(screen.getByLabelText(/^Lesson copy, Edited today, \d\d:\d\d$/)).toBeOnTheScreen();
});

test('a double tap on New canvas creates one canvas', async () => {
  const { storage } = await renderApp('/canvases', toStoredValues(CANVAS));
  const button = screen.getByRole('button', { name: 'New canvas' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();
  expect(JSON.parse(storage.values.get('canvasIndex')).canvases).toHaveLength(2);
});

describe('with 200 canvases', () => {
  const storedValues = toStoredValues(...buildManyCanvases(200, 1));

  test.each([[['New canvas']], [['Options for Canvas 1', 'Duplicate']]])(
    '%s says why it cannot',
    async (buttonNames) => {
      await renderApp('/canvases', storedValues);
      for (const name of buttonNames) await pressButton(name);
      expect(screen.getByText(/up to 200 canvases/)).toBeOnTheScreen();
    },
  );

  test('only the rendered rows read their diagrams', async () => {
    const { storage } = await renderApp('/canvases', storedValues);
    expect(storage.readKeys.filter((key) => key.startsWith('diagram:canvas'))).toHaveLength(10);
  });
});
