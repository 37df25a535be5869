import * as fc from 'fast-check';

import { buildMagnifierArtwork } from '../../../src/lib/artwork/magnifierArtwork';
import { buildDraftArtwork, buildInstrumentArtwork } from '../../../src/lib/artwork/toolArtwork';
import { getPairs } from '../../../src/lib/collections/getPairs';
import { getDistance } from '../../../src/lib/geometry/point';
import { containsPoint, insetRectangle, isOnPlane } from '../../../src/lib/geometry/rectangle';
import { getScreenBounds } from '../../../src/lib/geometry/viewport';
import { getHandles } from '../../../src/lib/tools/getHandles';
import { TOOLS } from '../../../src/lib/tools/toolRegistry';
import { getPointers, TOOL_NAMES } from '../../../src/lib/tools/toolState';
import { getSolutionShapes } from '../../support/diagrams';
import { ToolDriver } from '../../support/ToolDriver';

const SEED = 20270109;
const POINTER_IDS = [0, 1, 2];

const touchArbitrary = fc.record({
  type: fc.constantFrom(
    'pointerDown',
    'pointerDown',
    'pointerMove',
    'pointerMove',
    'pointerMove',
    'pointerUp',
    'pointerCancel',
  ),
  pointerId: fc.constantFrom(0, 0, ...POINTER_IDS),
  position: fc.record({
    x: fc.integer({ min: -100, max: 490 }),
    y: fc.integer({ min: -100, max: 560 }),
  }),
  // Many touches land exactly on a handle or a centre, where gestures start and angles degenerate.
  hotspotIndex: fc.nat(11),
});

/** Sends random touches and calls `checkStep` after each, with the state before it. */
function forAllTouchSequences(tool, checkStep, checkEnd = () => {}) {
  const property = fc.property(
    fc.array(touchArbitrary, { minLength: 40, maxLength: 60 }),
    (touches) => {
      const driver = new ToolDriver({ tool, shapes: getSolutionShapes(1) });
      for (const touch of touches) {
        const centers = Object.values(driver.poses).map(({ position }) =>
          driver.toScreen(position),
        );
        const hotspots = [...getHandles(driver.state).map(({ position }) => position), ...centers];
        const previousState = driver.state;
        driver.sendPointer(
          touch.type,
          hotspots[touch.hotspotIndex] ?? touch.position,
          touch.pointerId,
        );
        checkStep(driver.state, touch, previousState);
      }
      checkEnd(driver);
    },
  );
  fc.assert(property, { seed: SEED, numRuns: 80 });
}

function hasOnlyFiniteNumbers(value) {
  if (typeof value === 'number') return Number.isFinite(value);
  return typeof value !== 'object' || Object.values(value ?? {}).every(hasOnlyFiniteNumbers);
}

describe.each(TOOL_NAMES)('random multi-finger input to %s', (tool) => {
  test('produces only finite numbers, in the state and in its artwork', () => {
    forAllTouchSequences(tool, (state) => {
      const { magnifiedPoint } = state.draft;
      const artwork = [
        buildInstrumentArtwork(state),
        buildDraftArtwork(state),
        magnifiedPoint && buildMagnifierArtwork(state, magnifiedPoint),
      ];
      expect(hasOnlyFiniteNumbers([state, artwork])).toBe(true);
    });
  });

  test('keeps every centre on the plane', () => {
    forAllTouchSequences(tool, ({ poses }) => {
      expect(Object.values(poses).every(({ position }) => isOnPlane(position))).toBe(true);
    });
  });

  test('changes elements only when a finger of a live gesture lifts', () => {
    forAllTouchSequences(tool, (state, { type, pointerId }, previousState) => {
      const isTracked = getPointers(previousState).some(({ id }) => id === pointerId);
      if (isTracked && type === 'pointerCancel') expect(getPointers(state)).toEqual([]);
      if (!isTracked || type !== 'pointerUp') expect(state.elements).toBe(previousState.elements);
    });
  });

  test('is idle once all fingers are up', () => {
    forAllTouchSequences(
      tool,
      () => {},
      (driver) => {
        POINTER_IDS.forEach((pointerId) =>
          driver.sendPointer('pointerUp', { x: 0, y: 0 }, pointerId),
        );
        expect([driver.state.interaction, driver.state.draft]).toEqual([{ type: 'idle' }, {}]);
      },
    );
  });
});

const DRAG_BY_HANDLE = {
  'compass-needle-handle': 'moveCompass',
  'compass-radius-handle': 'setRadius',
  'compass-sweep-handle': 'sweepArc',
  'ruler-rotation-handle': 'rotateRuler',
  'protractor-rotation-handle': 'rotateProtractor',
};

const planePointArbitrary = fc.record({ x: fc.nat(1000), y: fc.nat(750) });

const setupArbitrary = fc.record({
  pose: fc.record({
    position: planePointArbitrary,
    rotationDeg: fc.nat(359),
    radius: fc.integer({ min: 5, max: 900 }),
    isFlipped: fc.boolean(),
  }),
  area: fc.record({
    width: fc.integer({ min: 260, max: 1200 }),
    height: fc.integer({ min: 220, max: 900 }),
  }),
  zoomCenter: planePointArbitrary,
  zoom: fc.integer({ min: 1, max: 6 }),
  isLeftHanded: fc.boolean(),
});

test.each(['compass', 'ruler', 'protractor'])(
  '%s handles are reachable at every pose, radius and zoom',
  (tool) => {
    const property = fc.property(setupArbitrary, ({ pose, zoomCenter, zoom, ...options }) => {
      const driver = new ToolDriver({ tool: 'point', poses: { [tool]: pose }, ...options });
      driver.pinch(zoomCenter, zoom);
      const state = { ...driver.state, tool, lastInstrument: tool };
      const handles = getHandles(state);

      for (const { id, position } of handles) {
        expect(containsPoint(insetRectangle(getScreenBounds(options.area), 24), position)).toBe(
          true,
        );
        expect(TOOLS[tool].findDrag(state, position)).toBe(DRAG_BY_HANDLE[id]);
      }
      for (const [a, b] of getPairs(handles)) {
        expect(getDistance(a.position, b.position)).toBeGreaterThanOrEqual(44);
      }
    });
    fc.assert(property, { seed: SEED, numRuns: 2000 });
  },
);
