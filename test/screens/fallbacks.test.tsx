import { screen } from '@testing-library/react-native';

import { buildSolvedDiagram, toStoredValues } from '../support/diagrams';
import { FakeStorage } from '../support/FakeStorage';
import { fakePlayer } from '../support/fakeVideoModule';
import { pressButton, renderApp } from '../support/renderApp';

afterEach(() => {
  fakePlayer.status = 'readyToPlay';
});

test.each([
  '/nowhere',
  '/question/q33',
  '/canvas/canvas-0',
  '/video/none',
  '/solution/q0',
  '/replay/q0',
])('%s leads back to the questions', async (url) => {
  await renderApp(url);
  await pressButton('Go to Questions');
  expect(screen.getByText('0 of 32 correct')).toBeOnTheScreen();
});

test('progress that could not be read at launch appears after Retry', async () => {
  const storage = new FakeStorage(toStoredValues(buildSolvedDiagram(1)));
  storage.isReadFailing = true;
  await renderApp('/', {}, { storage });
  storage.isReadFailing = false;
  await pressButton('Retry');
  expect(screen.getByText('1 of 32 correct')).toBeOnTheScreen();
});

test('a video that failed before the screen subscribed is unavailable', async () => {
  fakePlayer.status = 'error';
  await renderApp('/video/angle60');
  expect(screen.getByText('Video unavailable')).toBeOnTheScreen();
});

test('Try again recovers from a rendering error', async () => {
  const getVideoSource = jest.fn(() => {
    throw new Error('getVideoSource failed');
  });
  console.error.mockImplementationOnce(() => {});
  await renderApp('/video/angle60', {}, { getVideoSource });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  console.error.mockClear();

  getVideoSource.mockReturnValue(1);
  await pressButton('Try again');

  expect(screen.queryByText('Something went wrong')).toBeNull();
});
