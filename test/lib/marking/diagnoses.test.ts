import { constructShapes } from '../../support/constructShapes';
import { getSolutionShapes } from '../../support/diagrams';
import { markShapes } from '../../support/marking';
import { shape } from '../../support/shapes';

const { arc, circle, segment } = shape;

const INCIRCLE = getSolutionShapes(31).at(-1);

test.each([
  ['unequalRadii', 1, [circle(300, 375, 260), circle(700, 375, 340), segment(440, 90, 440, 660)]],
  [
    'unequalRadii',
    13,
    constructShapes(13, ({ P, drawCircle, drawLine, intersect }) => {
      drawLine(P, intersect(drawCircle(P, 300), drawCircle({ x: 560, y: 500 }, 240))[0]);
    }),
  ],
  ['radiusTooSmall', 1, [circle(300, 375, 150), circle(700, 375, 150)]],
  ['arcsTooShort', 1, [arc(300, 375, 300, -20, 20), arc(700, 375, 300, 160, 200)]],
  ['crossingOffPlane', 1, [circle(300, 375, 500), circle(700, 375, 500)]],
  ['pointsNotJoined', 1, getSolutionShapes(1).slice(0, -1)],
  ['pointsNotJoined', 28, getSolutionShapes(28).slice(0, -1)],
  ['singleCrossing', 1, [arc(300, 375, 250, 300, 340), arc(700, 375, 250, 200, 240)]],
  [
    'singleArc',
    17,
    [circle(500, 430, 150), segment(620, 520, 380, 340), segment(380, 520, 380, 300)],
  ],
  ['pointNotMarked', 3, getSolutionShapes(3).slice(0, -1)],
  ['supplementaryAngle', 10, [segment(520, 680, 320, 480)]],
  ['incomplete', 19, [...getSolutionShapes(19).slice(0, 2), segment(280, 590, 390, 399.474)]],
  ['incomplete', 23, [arc(470, 380, 250, 0, 90)]],
  ['wrongRadius', 23, [circle(470, 380, 240)]],
])('names the mistake %s in question %i', (kind, questionNumber, shapes) => {
  expect(markShapes(questionNumber, shapes).diagnosis?.kind).toBe(kind);
});

test('a wrong radius comes with the way to find it in that question', () => {
  const shapes = [...getSolutionShapes(31).slice(0, -1), { ...INCIRCLE, radius: 150 }];
  expect(markShapes(31, shapes).diagnosis.radiusHint).toMatch(/drop a perpendicular/);
});

test.each([
  ['an empty diagram', 1, []],
  ['a line drawn by eye', 1, [segment(500, 100, 500, 650)]],
  ['crossings that are only near the line', 1, [circle(300, 375, 260), circle(700, 375, 262)]],
  [
    'a wrong chord whose arc passes close to the vertex',
    11,
    [circle(560, 520, 200), circle(756.96, 485.27, 195)],
  ],
  ['a first arc only', 4, getSolutionShapes(4).slice(0, 1)],
  [
    'equal arcs from the tips of unequal arms',
    4,
    constructShapes(4, ({ A, C, drawBisector }) => drawBisector(A, C, 400)),
  ],
  [
    'an isosceles triangle',
    19,
    constructShapes(19, ({ A, B, drawCircle, drawLine, intersect }) => {
      const [apex] = intersect(drawCircle(A, 380), drawCircle(B, 380));
      [A, B].forEach((corner) => drawLine(corner, apex));
    }),
  ],
  ['the helper arc of an unfinished incircle', 31, getSolutionShapes(31).slice(0, -1)],
])('names no mistake for %s', (_, questionNumber, shapes) => {
  expect(markShapes(questionNumber, shapes)).toMatchObject({
    isCorrect: false,
    diagnosis: undefined,
  });
});
