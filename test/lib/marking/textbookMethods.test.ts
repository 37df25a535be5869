import { getDistance, interpolatePoints } from '../../../src/lib/geometry/point';
import { createSegment } from '../../../src/lib/geometry/shape';
import { constructShapes } from '../../support/constructShapes';
import { getVerdict } from '../../support/marking';

// Valid methods other than those of the worked solutions.
test.each([
  [
    1,
    'two pairs of arcs on one side',
    ({ A, B, drawCircle, drawLine, intersect }) => {
      const [near] = intersect(drawCircle(A, 230), drawCircle(B, 230));
      const [far] = intersect(drawCircle(A, 380), drawCircle(B, 380));
      drawLine(far, near);
    },
  ],
  [
    3,
    'the diagonal of a parallelogram',
    ({ A, B, segment, drawCircle, drawLine, intersect, markPoint }) => {
      const [above] = intersect(drawCircle(A, 220), drawCircle(B, 330));
      const [, below] = intersect(drawCircle(A, 330), drawCircle(B, 220));
      markPoint(...intersect(drawLine(above, below), segment));
    },
  ],
  [
    4,
    'two concentric arcs joined crosswise',
    ({ A, B, C, drawCircle, drawLine, intersect }) => {
      const [inner, outer] = [drawCircle(B, 200), drawCircle(B, 400)];
      const cutBA = (circle) => intersect(circle, createSegment(B, A))[0];
      const cutBC = (circle) => intersect(circle, createSegment(B, C))[1];
      drawLine(
        B,
        ...intersect(drawLine(cutBA(inner), cutBC(outer)), drawLine(cutBA(outer), cutBC(inner))),
      );
    },
  ],
  [
    7,
    'the angle in a semicircle',
    ({ A, P, segment, drawBisector, drawCircle, drawLine, intersect }) => {
      const [midpoint] = intersect(drawLine(A, P), drawBisector(A, P, 260));
      drawLine(P, intersect(drawCircle(midpoint, P), segment)[1]);
    },
  ],
  [
    9,
    'a kite on A and B',
    ({ A, B, P, drawCircle, drawLine, intersect }) => {
      drawLine(...intersect(drawCircle(A, P), drawCircle(B, P)));
    },
  ],
  [
    12,
    'two perpendiculars',
    ({ P, segment, drawBisector, drawCircle, intersect }) => {
      const perpendicular = drawBisector(...intersect(drawCircle(P, 280), segment), 420);
      drawBisector(...intersect(drawCircle(P, 120), perpendicular), 250);
    },
  ],
  [
    12,
    'equal chords of a semicircle',
    ({ A, B, P, segment, drawCircle, drawLine, intersect }) => {
      const semicircle = drawCircle(interpolatePoints(A, B, 0.6), P);
      const [right, left] = intersect(semicircle, segment);
      drawLine(P, intersect(semicircle, drawCircle(right, getDistance(left, P)))[0]);
    },
  ],
  [
    14,
    'an inscribed angle',
    ({ P, segment, drawCircle, drawLine, intersect }) => {
      const circle = drawCircle(intersect(drawCircle(P, 220), segment)[0], 220);
      drawLine(P, intersect(circle, drawCircle(intersect(circle, segment)[0], 220))[0]);
    },
  ],
  [
    15,
    '60° on the extended arm, below it',
    ({ P, Q, drawCircle, drawLine, intersect }) => {
      const circle = drawCircle(P, 200);
      const [left] = intersect(circle, drawLine(Q, P, 1.8));
      drawLine(P, intersect(circle, drawCircle(left, 200))[1]);
    },
  ],
  [
    17,
    'bisecting between 60° and 120°',
    ({ P, segment, drawBisector, drawCircle, intersect }) => {
      const circle = drawCircle(P, 200);
      const [at60] = intersect(circle, drawCircle(intersect(circle, segment)[1], 200));
      drawBisector(at60, intersect(circle, drawCircle(at60, 200))[0], 200);
    },
  ],
  [
    17,
    'a 3-4-5 triangle',
    ({ P, segment, drawCircle, drawLine, intersect }) => {
      const [, corner] = intersect(drawCircle(P, 400), segment);
      drawLine(P, intersect(drawCircle(P, 300), drawCircle(corner, 500))[0]);
    },
  ],
  [
    18,
    'the diagonal of a square',
    ({ P, B, segment, drawBisector, drawCircle, drawLine, intersect }) => {
      const bisector = drawBisector(P, B, 400);
      drawLine(P, intersect(drawCircle(...intersect(bisector, segment), P), bisector)[0]);
    },
  ],
  [
    20,
    'the triangle below AB',
    ({ A, B, drawCircle, drawLine, intersect }) => {
      const [, C] = intersect(drawCircle(A, 400), drawCircle(B, 320));
      [A, B].forEach((corner) => drawLine(corner, C));
    },
  ],
  [
    27,
    'the midpoint of a diameter',
    ({ A, B, circle, drawBisector, intersect, markPoint }) => {
      const diameter = drawBisector(A, B, 260, 2);
      markPoint(...intersect(diameter, drawBisector(...intersect(diameter, circle), 300)));
    },
  ],
  [
    28,
    'circles at both ends of a diameter',
    ({ A, O, circle, drawCircle, drawLine, intersect }) => {
      const D = drawLine(A, O, 2).end;
      const [F, B] = intersect(circle, drawCircle(A, O));
      const [E, C] = intersect(circle, drawCircle(D, O));
      [A, B, C, D, E, F].forEach((vertex, index, vertices) =>
        drawLine(vertices.at(index - 1), vertex),
      );
    },
  ],
  [
    32,
    'a circle of twice the radius, on the lower side',
    ({ O, P, circle, drawCircle, drawLine, intersect }) => {
      const [, reflection] = intersect(drawCircle(O, 2 * circle.radius), drawCircle(P, O));
      drawLine(P, intersect(drawLine(O, reflection), circle)[1]);
    },
  ],
])('question %i is correct by %s', (questionNumber, _, method) => {
  expect(getVerdict(questionNumber, constructShapes(questionNumber, method))).toBe('correct');
});
