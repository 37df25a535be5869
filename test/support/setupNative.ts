import 'react-native-gesture-handler/jestSetup';

// Only native modules are mocked. The app's own stand-ins are handed in by renderApp.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// Jest would load the compiled file, whose worklets Babel cannot detect. Metro loads the source.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('expo-video', () => jest.requireActual('./fakeVideoModule'));
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');

// The router's testing library installs Reanimated's own mock, which has no useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

beforeEach(() => jest.clearAllMocks());

afterEach(() => {
  expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});
