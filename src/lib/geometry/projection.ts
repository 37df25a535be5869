import {
  getDirectionDeg,
  getDistance,
  getPolarPoint,
  interpolatePoints,
  type Point,
} from './point';
import { clamp } from './scalar';
import { getArcEndpoints, isDirectionOnArc, type Segment, type Shape } from './shape';

/** Returns where `point` projects onto the line: 0 at `line.start` and 1 at `line.end`. */
export function getLineParameter({ start, end }: Segment, point: Point): number {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const lengthSquared = dx * dx + dy * dy;
  if (lengthSquared === 0) return 0;
  return ((point.x - start.x) * dx + (point.y - start.y) * dy) / lengthSquared;
}

/** Returns the foot of the perpendicular from `point` to the infinite line through `line`. */
export function projectOntoLine(line: Segment, point: Point): Point {
  return interpolatePoints(line.start, line.end, getLineParameter(line, point));
}

/** Returns the distance from `point` to the infinite line through the segment. */
export function getDistanceToLine({ start, end }: Segment, point: Point): number {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const length = Math.sqrt(dx * dx + dy * dy);
  if (length === 0) return getDistance(start, point);
  return Math.abs((point.x - start.x) * dy - (point.y - start.y) * dx) / length;
}

/** Returns the point of the drawn part of `shape` that is nearest to `point`. */
export function getNearestPoint(shape: Shape, point: Point): Point {
  if (shape.type === 'point') return shape.position;
  if (shape.type === 'segment') {
    return interpolatePoints(shape.start, shape.end, clamp(getLineParameter(shape, point), 0, 1));
  }
  const directionDeg = getDirectionDeg(shape.center, point);
  if (shape.type === 'circle' || isDirectionOnArc(shape, directionDeg)) {
    return getPolarPoint(shape.center, shape.radius, directionDeg);
  }
  const [start, end] = getArcEndpoints(shape);
  return getDistance(start, point) <= getDistance(end, point) ? start : end;
}

export function getDistanceToShape(shape: Shape, point: Point): number {
  return getDistance(getNearestPoint(shape, point), point);
}

/**
 * Returns the distance to the whole line or circle that `shape` lies on. It is a lower bound of the
 * distance to the drawn part that needs no trigonometry or allocation.
 */
export function getDistanceToExtendedShape(shape: Shape, point: Point): number {
  if (shape.type === 'segment') return getDistanceToLine(shape, point);
  if (shape.type === 'point') return getDistance(shape.position, point);
  return Math.abs(getDistance(shape.center, point) - shape.radius);
}

/** Tests whether the drawn part of `shape` is within `maxDistance` of `point`. */
export function isNearShape(shape: Shape, point: Point, maxDistance: number): boolean {
  return (
    getDistanceToExtendedShape(shape, point) <= maxDistance &&
    getDistanceToShape(shape, point) <= maxDistance
  );
}
