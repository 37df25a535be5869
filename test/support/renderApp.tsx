import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { testEnvironment } from './diagrams';
import { FakeStorage } from './FakeStorage';
import { deviceServices, ServicesContext } from '../../src/platform/services';

export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the whole app at `initialUrl`, on a device that holds `storedValues`. */
export async function renderApp(initialUrl, storedValues = {}, serviceOverrides = {}) {
  const services = {
    ...deviceServices,
    ...testEnvironment,
    storage: new FakeStorage(storedValues),
    ...serviceOverrides,
  };
  const { getPathname } = renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime();
  return { storage: services.storage, getPathname };
}

export async function pressButton(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime();
}

export async function submitText(fieldLabel, text, submitLabel) {
  fireEvent.changeText(screen.getAllByLabelText(fieldLabel).at(-1), text);
  await pressButton(submitLabel);
}

export function adjustControl(name, actionName) {
  fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

export function getAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}
