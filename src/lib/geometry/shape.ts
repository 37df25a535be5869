import { normalizeDeg, toDegrees } from './angle';
import { addPoints, getDirectionDeg, getDistance, getPolarPoint, type Point } from './point';
import { EPSILON } from './scalar';

export interface PointShape {
  readonly type: 'point';
  readonly position: Point;
}

export interface Segment {
  readonly type: 'segment';
  readonly start: Point;
  readonly end: Point;
}

export interface Circle {
  readonly type: 'circle';
  readonly center: Point;
  readonly radius: number;
}

/** Runs from `startDeg`, in [0, 360), up to `endDeg`, less than 360 further on. */
export interface Arc {
  readonly type: 'arc';
  readonly center: Point;
  readonly radius: number;
  readonly startDeg: number;
  readonly endDeg: number;
}

export type CircularCurve = Circle | Arc;
export type Curve = Segment | CircularCurve;
export type Shape = PointShape | Curve;

export function createPointShape(position: Point): PointShape {
  return { type: 'point', position };
}

export function createSegment(start: Point, end: Point): Segment {
  return { type: 'segment', start, end };
}

export function createCircle(center: Point, radius: number): Circle {
  return { type: 'circle', center, radius };
}

/** Accepts the two angles in either order. A sweep of 360° or more gives a circle. */
export function createArc(
  center: Point,
  radius: number,
  fromDeg: number,
  toDeg: number,
): CircularCurve {
  const sweepDeg = Math.abs(toDeg - fromDeg);
  if (sweepDeg >= 360) return createCircle(center, radius);
  const startDeg = normalizeDeg(Math.min(fromDeg, toDeg));
  return { type: 'arc', center, radius, startDeg, endDeg: startDeg + sweepDeg };
}

export function isPointShape(shape: Shape): shape is PointShape {
  return shape.type === 'point';
}

export function isCurve(shape: Shape): shape is Curve {
  return shape.type !== 'point';
}

export function isSegment(shape: Shape): shape is Segment {
  return shape.type === 'segment';
}

export function isCircularCurve(shape: Shape): shape is CircularCurve {
  return shape.type === 'arc' || shape.type === 'circle';
}

export function getSegmentLength(segment: Segment): number {
  return getDistance(segment.start, segment.end);
}

export function getSegmentDirectionDeg(segment: Segment): number {
  return getDirectionDeg(segment.start, segment.end);
}

/** Returns the start and end angles. A circle runs from 0° to 360°. */
export function getAngleRange(curve: CircularCurve): [startDeg: number, endDeg: number] {
  return curve.type === 'circle' ? [0, 360] : [curve.startDeg, curve.endDeg];
}

export function getSweepDeg(curve: CircularCurve): number {
  const [startDeg, endDeg] = getAngleRange(curve);
  return endDeg - startDeg;
}

/** Returns the points that fix the shape's position: itself, its ends or its centre. */
export function getDefiningPoints(shape: Shape): [Point, ...Point[]] {
  if (shape.type === 'point') return [shape.position];
  return shape.type === 'segment' ? [shape.start, shape.end] : [shape.center];
}

export function getArcEndpoints(arc: Arc): [Point, Point] {
  return [
    getPolarPoint(arc.center, arc.radius, arc.startDeg),
    getPolarPoint(arc.center, arc.radius, arc.endDeg),
  ];
}

/** Tests whether the ray from the centre at `directionDeg` meets the arc, ends included. */
export function isDirectionOnArc(arc: Arc, directionDeg: number): boolean {
  const toleranceDeg = toDegrees(EPSILON / arc.radius);
  const offsetDeg = normalizeDeg(directionDeg - arc.startDeg + toleranceDeg);
  return offsetDeg <= arc.endDeg - arc.startDeg + 2 * toleranceDeg;
}

export function translateShape(shape: Shape, offset: Point): Shape {
  switch (shape.type) {
    case 'point':
      return createPointShape(addPoints(shape.position, offset));
    case 'segment':
      return createSegment(addPoints(shape.start, offset), addPoints(shape.end, offset));
    case 'circle':
    case 'arc':
      return { ...shape, center: addPoints(shape.center, offset) };
  }
}
