import { colors } from '../../../src/constants/theme';
import { buildElementArtwork } from '../../../src/lib/artwork/elementArtwork';
import { buildFeedbackArtwork } from '../../../src/lib/artwork/feedbackArtwork';
import { buildArc, buildPolyline } from '../../../src/lib/artwork/pathData';
import { ORIGIN } from '../../../src/lib/geometry/point';
import { anchorViewport, createFittedViewport } from '../../../src/lib/geometry/viewport';
import { buildFullDiagram, buildSolvedDiagram } from '../../support/diagrams';
import { markShapes } from '../../support/marking';
import { shape } from '../../support/shapes';
import { PHONE_AREA } from '../../support/ToolDriver';

const DISPLAY = {
  viewport: createFittedViewport(PHONE_AREA),
  isLeftHanded: false,
  isProjectorMode: false,
};

function getStrokeWidths(display) {
  return buildElementArtwork(buildSolvedDiagram(1).elements, null, display).flatMap(
    ({ style }) => style.strokeWidth ?? [],
  );
}

test('a long arc is split into commands of at most 90°', () => {
  expect(buildArc(ORIGIN, 10, 0, 270)).toBe(
    'M10 0A10 10 0 0 1 0 10A10 10 0 0 1 -10 0A10 10 0 0 1 0 -10',
  );
});

test('a path with NaN throws before it reaches native code', () => {
  expect(() => buildPolyline({ x: NaN, y: 0 })).toThrow('Path value must be finite, got NaN');
});

test('500 elements take one path for each style', () => {
  const artwork = buildElementArtwork(buildFullDiagram().elements, null, DISPLAY);
  expect(artwork.filter(({ kind }) => kind === 'path')).toHaveLength(5);
});

test('lines, arcs and points keep their screen width when zoomed', () => {
  expect(
    getStrokeWidths({ ...DISPLAY, viewport: anchorViewport(DISPLAY.viewport, ORIGIN, ORIGIN, 6) }),
  ).toEqual([2, 1.4, 2, 7]);
});

test('Not yet draws the attempt in dashed red', () => {
  const artwork = buildFeedbackArtwork(
    markShapes(1, [shape.segment(520, 100, 520, 650)]),
    [],
    DISPLAY,
  );
  expect(artwork.map(({ style }) => style)).toContainEqual(
    expect.objectContaining({ stroke: colors.danger, strokeDasharray: expect.any(String) }),
  );
});

test('Not yet draws nothing when there is no attempt, so it never shows the answer', () => {
  expect(buildFeedbackArtwork(markShapes(1, []), [], DISPLAY)).toEqual([]);
});
