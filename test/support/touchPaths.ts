import { createRange } from '../../src/lib/collections/createRange';
import {
  addPoints,
  interpolatePoints,
  type Point,
  rotatePoint,
} from '../../src/lib/geometry/point';

export function createLinePath(from: Point, to: Point, stepCount = 6): Point[] {
  return createRange(0, stepCount).map((step) => interpolatePoints(from, to, step / stepCount));
}

export function createOffsetPath(from: Point, offset: Point): Point[] {
  return createLinePath(from, addPoints(from, offset));
}

export function createArcPath(from: Point, pivot: Point, sweepDeg: number, stepDeg = 12): Point[] {
  const stepCount = Math.max(2, Math.ceil(Math.abs(sweepDeg) / stepDeg));
  return createRange(0, stepCount).map((step) =>
    rotatePoint(from, pivot, (sweepDeg * step) / stepCount),
  );
}

/** Returns the paths of two fingers that spread about `center` to `factor` times their distance. */
export function createPinchPaths(center: Point, factor: number): Point[][] {
  return [-20, 20].map((x) =>
    createLinePath(addPoints(center, { x, y: 0 }), addPoints(center, { x: x * factor, y: 0 })),
  );
}
