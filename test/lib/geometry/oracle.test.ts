import * as Flatten from '@flatten-js/core';
import * as fc from 'fast-check';

import { toRadians } from '../../../src/lib/geometry/angle';
import { intersectCurves } from '../../../src/lib/geometry/intersection';
import { getDistanceToShape, isNearShape } from '../../../src/lib/geometry/projection';
import { isCurve } from '../../../src/lib/geometry/shape';
import { allowRounding } from '../../support/allowRounding';
import { createRandomShapes } from '../../support/random';

const RUN_OPTIONS = { seed: 20270109, numRuns: 2000 };

// Curves are in general position. Degenerate pairs depend on epsilon and have literal tests.
const curveArbitrary = fc
  .noBias(fc.nat())
  .chain((seed) => fc.constantFrom(...createRandomShapes(3, seed).filter(isCurve)));
const pointArbitrary = fc.record({ x: fc.nat(1000), y: fc.nat(750) });

function toOracleCurve(curve) {
  if (curve.type === 'segment') {
    return Flatten.segment(curve.start.x, curve.start.y, curve.end.x, curve.end.y);
  }
  const center = Flatten.point(curve.center.x, curve.center.y);
  if (curve.type === 'circle') return Flatten.circle(center, curve.radius);
  return Flatten.arc(
    center,
    curve.radius,
    toRadians(curve.startDeg),
    toRadians(curve.endDeg % 360),
    true,
  );
}

function sortCoordinates(points) {
  return points.map(({ x, y }) => [x, y]).sort((a, b) => a[0] - b[0]);
}

test('finds the same crossings as flatten-js', () => {
  fc.assert(
    fc.property(curveArbitrary, curveArbitrary, (a, b) => {
      const expected = sortCoordinates(toOracleCurve(a).intersect(toOracleCurve(b)));
      expect(sortCoordinates(intersectCurves(a, b))).toEqual(allowRounding(expected, 4));
    }),
    RUN_OPTIONS,
  );
});

test('measures the same distances as flatten-js', () => {
  fc.assert(
    fc.property(curveArbitrary, pointArbitrary, (curve, point) => {
      const [expected] = Flatten.point(point.x, point.y).distanceTo(toOracleCurve(curve));
      expect(getDistanceToShape(curve, point)).toBeCloseTo(expected, 5);
    }),
    RUN_OPTIONS,
  );
});

test('the fast proximity test agrees with the measured distance', () => {
  fc.assert(
    fc.property(curveArbitrary, pointArbitrary, fc.nat(400), (curve, point, range) => {
      expect(isNearShape(curve, point, range)).toBe(getDistanceToShape(curve, point) <= range);
    }),
    RUN_OPTIONS,
  );
});
