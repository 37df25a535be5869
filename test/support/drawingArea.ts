import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildQuestionDiagram, toStoredValues } from './diagrams';
import { renderApp } from './renderApp';
import { toStoredSettings } from './settings';
import { PHONE_AREA } from './ToolDriver';
import { createFittedViewport, toScreenPoint } from '../../src/lib/geometry/viewport';

export function layOutDrawingArea() {
  fireEvent(screen.getByTestId('drawing-area'), 'layout', { nativeEvent: { layout: PHONE_AREA } });
}

export async function renderQuestion({ number = 1, shapes = [], settings = {} } = {}) {
  const app = await renderApp(`/question/q${number}`, {
    ...toStoredValues(buildQuestionDiagram(number, shapes)),
    ...toStoredSettings(settings),
  });
  layOutDrawingArea();
  return app;
}

/** Sends one touch event at `point`, in plane units, through the screen's gesture handler. */
export function sendTouch(phase: 'Down' | 'Move' | 'Up', point) {
  const changedTouches = [{ id: 0, ...toScreenPoint(createFittedViewport(PHONE_AREA), point) }];
  act(() =>
    getByGestureTestId('drawing-surface').handlers[`onTouches${phase}`]({ changedTouches }),
  );
}

/** Taps one point, or drags through several. */
export function touchPlane(firstPoint, ...laterPoints) {
  sendTouch('Down', firstPoint);
  laterPoints.forEach((point) => sendTouch('Move', point));
  sendTouch('Up', laterPoints.at(-1) ?? firstPoint);
}

/** Returns the part of the plane's spoken summary that describes the user's elements. */
export function getDrawnSummary() {
  return /Drawn: (.*)\.$/.exec(screen.getByTestId('drawing-area').props['aria-label'])[1];
}
