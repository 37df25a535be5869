import { intersectCurves } from '../../../src/lib/geometry/intersection';
import { allowRounding } from '../../support/allowRounding';
import { shape } from '../../support/shapes';

const { arc, circle, segment } = shape;

test.each([
  ['crossing segments', segment(0, 0, 10, 10), segment(0, 10, 10, 0), [[5, 5]]],
  ['segments that share an end', segment(0, 0, 10, 0), segment(10, 0, 10, 8), [[10, 0]]],
  ['a segment that stops short of another', segment(0, 0, 9, 0), segment(10, -5, 10, 5), []],
  ['parallel segments', segment(0, 0, 10, 0), segment(0, 1, 10, 1), []],
  ['overlapping collinear segments', segment(0, 0, 10, 10), segment(5, 5, 20, 20), []],
  ['a zero-length segment and a circle', segment(5, 0, 5, 0), circle(0, 0, 5), []],
  [
    'a secant and a circle',
    segment(-9, 3, 9, 3),
    circle(0, 0, 5),
    [
      [-4, 3],
      [4, 3],
    ],
  ],
  ['a tangent and a circle', segment(-9, 5, 9, 5), circle(0, 0, 5), [[0, 5]]],
  [
    'overlapping circles',
    circle(0, 0, 5),
    circle(8, 0, 5),
    [
      [4, -3],
      [4, 3],
    ],
  ],
  ['externally tangent circles', circle(0, 0, 5), circle(8, 0, 3), [[5, 0]]],
  ['internally tangent circles', circle(2, 0, 3), circle(0, 0, 5), [[5, 0]]],
  ['concentric circles', circle(0, 0, 5), circle(0, 0, 3), []],
  ['identical circles', circle(0, 0, 5), circle(0, 0, 5), []],
  ['an arc across 0° and the x axis', arc(0, 0, 5, 350, 380), segment(-9, 0, 9, 0), [[5, 0]]],
  ['an arc that ends on a segment', arc(0, 0, 5, 270, 360), segment(0, 0, 9, 0), [[5, 0]]],
  ['arcs drawn on one side only', arc(0, 0, 5, 0, 90), arc(8, 0, 5, 90, 180), [[4, 3]]],
])('intersects %s', (_, a, b, expected) => {
  expect(intersectCurves(a, b).map(({ x, y }) => [x, y])).toEqual(allowRounding(expected));
});
