import { createFittedViewport } from '../../../src/lib/geometry/viewport';
import { roundFreeLength } from '../../../src/lib/snapping/snapDistances';
import { findSnapPoint, snapPosition } from '../../../src/lib/snapping/snapPoints';
import { allowRounding } from '../../support/allowRounding';
import { buildQuestionDiagram } from '../../support/diagrams';
import { shape } from '../../support/shapes';

const RANGE = 32;

function findSnap(shapes, x, y, questionNumber = 1) {
  return findSnapPoint(buildQuestionDiagram(questionNumber, shapes).elements, { x, y }, RANGE);
}

test('returns the exact coordinates of a point', () => {
  expect(findSnap([shape.point(100.123456, 50.654321)], 110, 60)).toEqual({
    x: 100.123456,
    y: 50.654321,
  });
});

test('snaps to the crossing of two arcs', () => {
  expect(findSnap([shape.circle(300, 375, 250), shape.circle(700, 375, 250)], 510, 230)).toEqual({
    x: 500,
    y: 225,
  });
});

test('the nearer of a point and a crossing wins', () => {
  expect(findSnap([shape.segment(500, 0, 500, 700), shape.point(520, 360)], 505, 372)).toEqual(
    allowRounding({ x: 500, y: 375 }),
  );
});

test('a crossing outranks a nearer segment end', () => {
  expect(findSnap([shape.segment(500, 355, 500, 700)], 500, 356)).toEqual({ x: 500, y: 375 });
});

test('snaps to a segment end', () => {
  expect(findSnap([shape.segment(100, 100, 200, 100)], 210, 110)).toEqual({ x: 200, y: 100 });
});

test('snaps to the centre of a user arc', () => {
  expect(findSnap([shape.arc(100, 100, 80, 0, 40)], 110, 110)).toEqual({ x: 100, y: 100 });
});

test('does not snap to the centre of a given circle', () => {
  expect(findSnap([], 530, 390, 27)).toBeUndefined();
});

test('does not snap to a midpoint', () => {
  expect(findSnap([], 500, 375)).toBeUndefined();
});

test('does not snap to a crossing off the plane', () => {
  expect(
    findSnap([shape.circle(300, 375, 435), shape.circle(700, 375, 435)], 500, 0),
  ).toBeUndefined();
});

test('falls back to the nearest point of a curve', () => {
  expect(snapPosition(buildQuestionDiagram(1).elements, { x: 450, y: 390 }, RANGE)).toEqual({
    x: 450,
    y: 375,
  });
});

test.each([
  [390, 120],
  [820, 125],
  [2100, 123],
])('in an area %i pt wide, a free length of 123.4 rounds to %i', (width, expected) => {
  expect(roundFreeLength(123.4, createFittedViewport({ width, height: width }))).toBe(expected);
});
