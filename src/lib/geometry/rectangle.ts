import { intersectCurves } from './intersection';
import { getPolarPoint, interpolatePoints, type Point } from './point';
import { getNearestPoint } from './projection';
import { clamp, EPSILON } from './scalar';
import {
  createSegment,
  getAngleRange,
  getDefiningPoints,
  isCircularCurve,
  isCurve,
  isDirectionOnArc,
  type Segment,
  type Shape,
} from './shape';
import { PLANE_HEIGHT, PLANE_WIDTH } from '../../constants/limits';

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Rectangle {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

export const PLANE_BOUNDS: Rectangle = {
  left: 0,
  top: 0,
  right: PLANE_WIDTH,
  bottom: PLANE_HEIGHT,
};

export const PLANE_CENTER: Point = { x: PLANE_WIDTH / 2, y: PLANE_HEIGHT / 2 };

export function getRectangleCenter({ left, top, right, bottom }: Rectangle): Point {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

export function insetRectangle(bounds: Rectangle, insetX: number, insetY = insetX): Rectangle {
  return {
    left: bounds.left + insetX,
    top: bounds.top + insetY,
    right: bounds.right - insetX,
    bottom: bounds.bottom - insetY,
  };
}

export function containsPoint({ left, top, right, bottom }: Rectangle, { x, y }: Point): boolean {
  return x >= left - EPSILON && x <= right + EPSILON && y >= top - EPSILON && y <= bottom + EPSILON;
}

export function isOnPlane(point: Point): boolean {
  return containsPoint(PLANE_BOUNDS, point);
}

export function clampPoint(bounds: Rectangle, point: Point): Point {
  return {
    x: clamp(point.x, bounds.left, bounds.right),
    y: clamp(point.y, bounds.top, bounds.bottom),
  };
}

/** Returns the part of `segment` inside `bounds`, or null if there is none (Liang–Barsky). */
export function clipSegment(bounds: Rectangle, { start, end }: Segment): Segment | null {
  const axes = [
    { origin: start.x, delta: end.x - start.x, min: bounds.left, max: bounds.right },
    { origin: start.y, delta: end.y - start.y, min: bounds.top, max: bounds.bottom },
  ];
  let entry = 0;
  let exit = 1;
  for (const { origin, delta, min, max } of axes) {
    if (Math.abs(delta) <= EPSILON) {
      if (origin < min - EPSILON || origin > max + EPSILON) return null;
    } else {
      const crossings = [(min - origin) / delta, (max - origin) / delta];
      entry = Math.max(entry, Math.min(...crossings));
      exit = Math.min(exit, Math.max(...crossings));
    }
  }
  if (entry > exit) return null;
  // Interpolating to 1 can change the last digit of an end that needs no clipping.
  const clippedEnd = exit === 1 ? end : interpolatePoints(start, end, exit);
  return createSegment(interpolatePoints(start, end, entry), clippedEnd);
}

/** Returns `target`, or where the straight path to it from `origin` leaves `bounds`. */
export function clampAlongPath(bounds: Rectangle, origin: Point, target: Point): Point {
  const start = clampPoint(bounds, origin);
  return clampPoint(bounds, clipSegment(bounds, createSegment(start, target))?.end ?? start);
}

/** Tests whether any drawn part of `shape` is inside `bounds`. */
export function overlapsShape(bounds: Rectangle, shape: Shape): boolean {
  if (containsPoint(bounds, getNearestPoint(shape, getRectangleCenter(bounds)))) return true;
  const { left, top, right, bottom } = bounds;
  const sides = [
    createSegment({ x: left, y: top }, { x: right, y: top }),
    createSegment({ x: right, y: top }, { x: right, y: bottom }),
    createSegment({ x: right, y: bottom }, { x: left, y: bottom }),
    createSegment({ x: left, y: bottom }, { x: left, y: top }),
  ];
  return isCurve(shape) && sides.some((side) => intersectCurves(side, shape).length > 0);
}

function getExtremePoints(shape: Shape): Point[] {
  if (!isCircularCurve(shape)) return getDefiningPoints(shape);
  const quadrantsDeg = [0, 90, 180, 270].filter(
    (directionDeg) => shape.type === 'circle' || isDirectionOnArc(shape, directionDeg),
  );
  return [...getAngleRange(shape), ...quadrantsDeg].map((directionDeg) =>
    getPolarPoint(shape.center, shape.radius, directionDeg),
  );
}

/** Returns the bounding box of at least one shape, cut to the plane. */
export function getBoundsOnPlane(shapes: readonly Shape[]): Rectangle {
  const points = shapes.flatMap(getExtremePoints).map((point) => clampPoint(PLANE_BOUNDS, point));
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  return {
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
  };
}
