import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import * as elementArtwork from '../../src/lib/artwork/elementArtwork';
import { buildSolvedDiagram, getSolutionShapes, toStoredValues } from '../support/diagrams';
import { getDrawnSummary, renderQuestion, sendTouch, touchPlane } from '../support/drawingArea';
import { advanceTime, pressButton, renderApp, submitText } from '../support/renderApp';
import { shape } from '../support/shapes';
import { A } from '../support/ToolDriver';

test('a pointer move does not render the element layer', async () => {
  await renderQuestion();
  await pressButton('Ruler');
  const buildSpy = jest.spyOn(elementArtwork, 'buildElementArtwork');

  sendTouch('Down', { x: 300, y: 550 });
  [400, 500, 600].forEach((x) => sendTouch('Move', { x, y: 550 }));
  expect(buildSpy).not.toHaveBeenCalled();

  sendTouch('Up', { x: 600, y: 550 });
  expect(buildSpy).toHaveBeenCalledTimes(1);
});

describe('the result banner', () => {
  test('names the mistake under the hint', async () => {
    await renderQuestion({ shapes: getSolutionShapes(1).slice(0, -1) });
    await pressButton('Check');
    expect(screen.getByTestId('banner')).toHaveTextContent(
      /The bisector is not yet in the right place\..*Join them with the ruler/,
    );
  });

  test('closes on the next touch of the plane', async () => {
    await renderQuestion();
    await pressButton('Check');
    sendTouch('Down', A);
    expect(screen.queryByText('Not yet')).toBeNull();
  });

  test('offers Next, which skips a solved question', async () => {
    const { getPathname } = await renderApp(
      '/question/q1',
      toStoredValues(buildSolvedDiagram(1), buildSolvedDiagram(2)),
    );
    await pressButton('Check');
    await pressButton('Next');
    expect(getPathname()).toBe('/question/q3');
  });
});

describe('the bulb', () => {
  test('gives one hint at a time', async () => {
    await renderQuestion();
    await pressButton('Hint');
    await pressButton('Hint');
    expect(screen.getByTestId('banner')).toHaveTextContent(/^Draw an arc from A.*Hint 2 of 4/);
  });

  test('keeps its hint while the student draws', async () => {
    await renderQuestion();
    await pressButton('Hint');
    touchPlane(A);
    await pressButton('Circle');
    expect(screen.getByText('Hint 1 of 4')).toBeOnTheScreen();
  });
});

test('Help opens the worked solution of a question that has no video', async () => {
  const { getPathname } = await renderQuestion({ number: 23 });
  await pressButton('Help');
  expect(getPathname()).toBe('/solution/q23');
});

test('a question shows the edits made in a second screen for it', async () => {
  await renderQuestion();
  act(() => router.push('/question/q1'));
  await advanceTime();
  await pressButton('Circle');
  await pressButton('Back');
  expect(getDrawnSummary()).toBe('1 circle');
});

describe('typing a radius', () => {
  async function typeRadius(text) {
    await renderQuestion();
    await pressButton('Type radius');
    await submitText('From 5 to 900', text, 'Set');
  }

  test('accepts a decimal comma', async () => {
    await typeRadius('120,5');
    expect(screen.getByText('120.5')).toBeOnTheScreen();
  });

  test('keeps invalid text and names the range', async () => {
    await typeRadius('1200');
    expect(screen.getByText('Enter a number from 5 to 900.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('1200')).toBeOnTheScreen();
  });
});

describe('Move/Select', () => {
  test('shows the measures of the selection and deletes it', async () => {
    await renderQuestion({ shapes: [shape.arc(500, 100, 120, 0, 90)] });
    await pressButton('Move/Select');
    touchPlane({ x: 620, y: 100 });
    expect(screen.getByText('Arc, radius 120, sweep 90°')).toBeOnTheScreen();
    await pressButton('Delete');
    expect(getDrawnSummary()).toBe('nothing');
  });

  test('names a point as one undo step', async () => {
    await renderQuestion({ shapes: [shape.point(500, 100)] });
    await pressButton('Move/Select');
    touchPlane({ x: 500, y: 100 });
    await pressButton('Name');
    await submitText('Up to 3 characters', 'M1', 'Save');
    expect(getDrawnSummary()).toBe('1 point, M1');
    await pressButton('Undo');
    expect(getDrawnSummary()).toBe('1 point');
  });
});

describe('storage', () => {
  test('going to the background saves at once', async () => {
    const { storage } = await renderQuestion();
    await pressButton('Circle');
    act(() =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
    );
    await advanceTime();
    expect(storage.values.get('diagram:q1')).toContain('"circle"');
  });

  test('a failed write shows its toast', async () => {
    const { storage } = await renderQuestion();
    storage.remainingWriteCount = 0;
    await pressButton('Circle');
    await advanceTime(500);
    expect(screen.getByText("Couldn't save – changes kept in memory")).toBeOnTheScreen();
  });

  test('a corrupt diagram shows its toast', async () => {
    await renderApp('/question/q1', { 'diagram:q1': 'not JSON' });
    expect(screen.getByText('Diagram could not be loaded and was reset')).toBeOnTheScreen();
  });

  test('Retry after a rejected read opens the stored work', async () => {
    const { storage } = await renderApp('/', toStoredValues(buildSolvedDiagram(1)));
    storage.isReadFailing = true;
    await pressButton(/^1\. /);
    storage.isReadFailing = false;
    await pressButton('Retry');
    expect(getDrawnSummary()).toBe('1 line, 2 arcs');
  });
});
