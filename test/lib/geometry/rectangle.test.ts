import {
  clipSegment,
  getBoundsOnPlane,
  overlapsShape,
  PLANE_BOUNDS,
} from '../../../src/lib/geometry/rectangle';
import { allowRounding } from '../../support/allowRounding';
import { shape } from '../../support/shapes';

test('clips a segment at both sides of the plane', () => {
  expect(clipSegment(PLANE_BOUNDS, shape.segment(-100, 50, 1100, 50))).toEqual(
    allowRounding(shape.segment(0, 50, 1000, 50)),
  );
});

test('clips away a segment that passes outside a corner', () => {
  expect(clipSegment(PLANE_BOUNDS, shape.segment(-100, 50, 50, -100))).toBeNull();
});

test('a circle that encloses the plane does not overlap it', () => {
  expect(overlapsShape(PLANE_BOUNDS, shape.circle(500, 375, 900))).toBe(false);
});

test('a circle that cuts only the corners overlaps the plane', () => {
  expect(overlapsShape(PLANE_BOUNDS, shape.circle(500, 375, 600))).toBe(true);
});

test('the bounds of an arc include its bulge and not its centre', () => {
  expect(getBoundsOnPlane([shape.arc(100, 200, 100, -60, 60)])).toMatchObject(
    allowRounding({ left: 150, right: 200 }),
  );
});
