import { screen } from '@testing-library/react-native';

import { getSolutionShapes } from '../support/diagrams';
import { renderQuestion } from '../support/drawingArea';
import { fakePlayer } from '../support/fakeVideoModule';
import { adjustControl, getAnnouncements, pressButton, renderApp } from '../support/renderApp';

test('the plane has a spoken summary', async () => {
  await renderQuestion({ shapes: getSolutionShapes(1) });
  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Drawing area. Given: 1 line, 2 points, A, B. Drawn: 1 line, 2 arcs.',
  );
});

test('a new element is announced', async () => {
  await renderQuestion();
  await pressButton('Circle');
  expect(getAnnouncements()).toEqual(['Added: Circle, radius 150']);
});

test('a banner is announced once, without its markup', async () => {
  await renderQuestion({ shapes: getSolutionShapes(1) });
  await pressButton('Check');
  expect(getAnnouncements()).toEqual(['Correct. Your line cuts AB in half at 90°.']);
});

test('a toast is announced once', async () => {
  await renderApp('/question/q1', { 'diagram:q1': '{' });
  expect(getAnnouncements()).toEqual(['Diagram could not be loaded and was reset']);
});

test('the active tool reports that it is selected', async () => {
  await renderQuestion();
  await pressButton('Ruler');
  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('Ruler');
});

test('the radius stepper is adjustable', async () => {
  await renderQuestion();
  adjustControl('radius', 'increment');
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '151' });
});

test('the scrubber is adjustable', async () => {
  await renderApp('/video/angle60');
  adjustControl('Playback position', 'increment');
  expect(fakePlayer.currentTime).toBe(5);
});
