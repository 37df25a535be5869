import { getDirectionDeg, getDistance, type Point, subtractPoints } from './point';
import { getLineParameter, projectOntoLine } from './projection';
import { EPSILON } from './scalar';
import {
  type CircularCurve,
  type Curve,
  getSegmentLength,
  isDirectionOnArc,
  type Segment,
} from './shape';

/** Returns the two ends of the chord with the given midpoint and unit direction (`dx`, `dy`). */
function getChordEnds(midpoint: Point, dx: number, dy: number, halfLength: number): Point[] {
  return [
    { x: midpoint.x - dx * halfLength, y: midpoint.y - dy * halfLength },
    { x: midpoint.x + dx * halfLength, y: midpoint.y + dy * halfLength },
  ];
}

function intersectLines(a: Segment, b: Segment): Point[] {
  const ax = a.end.x - a.start.x;
  const ay = a.end.y - a.start.y;
  const bx = b.end.x - b.start.x;
  const by = b.end.y - b.start.y;
  const determinant = ax * by - ay * bx;
  // Parallel: over its whole length, the shorter segment diverges by no more than EPSILON.
  const maxLength = Math.sqrt(Math.max(ax * ax + ay * ay, bx * bx + by * by));
  if (Math.abs(determinant) <= EPSILON * maxLength) return [];
  const parameter = ((b.start.x - a.start.x) * by - (b.start.y - a.start.y) * bx) / determinant;
  return [{ x: a.start.x + parameter * ax, y: a.start.y + parameter * ay }];
}

function intersectLineAndCircle(line: Segment, { center, radius }: CircularCurve): Point[] {
  const length = getSegmentLength(line);
  const foot = projectOntoLine(line, center);
  const distance = getDistance(center, foot);
  if (length === 0 || distance > radius + EPSILON) return [];
  if (distance >= radius - EPSILON) return [foot];
  const { x, y } = subtractPoints(line.end, line.start);
  return getChordEnds(foot, x / length, y / length, Math.sqrt(radius ** 2 - distance ** 2));
}

function intersectCircles(a: CircularCurve, b: CircularCurve): Point[] {
  const distance = getDistance(a.center, b.center);
  // Positive when the circles are apart or nested, zero when tangent, negative when they cross.
  const gap = Math.max(distance - (a.radius + b.radius), Math.abs(a.radius - b.radius) - distance);
  if (distance <= EPSILON || gap > EPSILON) return [];
  const dx = (b.center.x - a.center.x) / distance;
  const dy = (b.center.y - a.center.y) / distance;
  const chordOffset = (distance ** 2 + a.radius ** 2 - b.radius ** 2) / (2 * distance);
  if (gap >= -EPSILON) {
    const offset = Math.sign(chordOffset) * a.radius;
    return [{ x: a.center.x + dx * offset, y: a.center.y + dy * offset }];
  }
  const midpoint = { x: a.center.x + dx * chordOffset, y: a.center.y + dy * chordOffset };
  return getChordEnds(midpoint, -dy, dx, Math.sqrt(a.radius ** 2 - chordOffset ** 2));
}

/**
 * Intersects the whole lines and circles that `a` and `b` lie on. A tangent gives one point;
 * parallel, collinear and concentric curves give none.
 */
export function intersectExtendedCurves(a: Curve, b: Curve): Point[] {
  if (a.type === 'segment') {
    return b.type === 'segment' ? intersectLines(a, b) : intersectLineAndCircle(a, b);
  }
  return b.type === 'segment' ? intersectLineAndCircle(b, a) : intersectCircles(a, b);
}

/** Tests whether `point`, which lies on the curve's whole line or circle, is on its drawn part. */
function isWithinExtent(curve: Curve, point: Point): boolean {
  if (curve.type === 'circle') return true;
  if (curve.type === 'arc') return isDirectionOnArc(curve, getDirectionDeg(curve.center, point));
  const parameter = getLineParameter(curve, point);
  const overshoot = Math.max(-parameter, parameter - 1);
  return overshoot <= 0 || overshoot * getSegmentLength(curve) <= EPSILON;
}

/** Returns the points where the drawn parts of `a` and `b` cross or touch. */
export function intersectCurves(a: Curve, b: Curve): Point[] {
  return intersectExtendedCurves(a, b).filter(
    (point) => isWithinExtent(a, point) && isWithinExtent(b, point),
  );
}
