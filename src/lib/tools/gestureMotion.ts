import type { OneFingerGesture, TwoFingerGesture } from './toolState';
import { getRotationDeg } from '../geometry/angle';
import {
  getDirectionDeg,
  getDistance,
  getMidpoint,
  type Point,
  rotatePoint,
  scalePoint,
  subtractPoints,
} from '../geometry/point';
import { isNearShape } from '../geometry/projection';
import { createSegment } from '../geometry/shape';
import { toScreenPoint } from '../geometry/viewport';

/** Nearer to the pivot than this, a finger's direction from it is mostly noise. */
const MIN_PIVOT_DISTANCE_PT = 16;
/** How far twisting fingers may drift before they pull an instrument off its pivot. */
const MAX_TWIST_DRIFT_PT = 32;

/** Returns how far the finger has moved since it landed, in plane units. */
export function getDragOffset({ pointer, snapshot }: OneFingerGesture): Point {
  return scalePoint(subtractPoints(pointer.position, pointer.origin), 1 / snapshot.viewport.scale);
}

/** Returns how far the finger has turned about `pivot`, or undefined while it is too close. */
export function getDragRotationDeg(
  { pointer, snapshot }: OneFingerGesture,
  pivot: Point,
): number | undefined {
  const screenPivot = toScreenPoint(snapshot.viewport, pivot);
  if (getDistance(screenPivot, pointer.position) < MIN_PIVOT_DISTANCE_PT) return undefined;
  return getRotationDeg(
    getDirectionDeg(screenPivot, pointer.origin),
    getDirectionDeg(screenPivot, pointer.position),
  );
}

/** Returns the screen midpoint of the two fingers at the start of the gesture and now. */
export function getFocalPoints({ pointers: [first, second] }: TwoFingerGesture) {
  return {
    origin: getMidpoint(first.origin, second.origin),
    position: getMidpoint(first.position, second.position),
  };
}

export function getTwistRotationDeg({ pointers: [first, second] }: TwoFingerGesture): number {
  return getRotationDeg(
    getDirectionDeg(first.origin, second.origin),
    getDirectionDeg(first.position, second.position),
  );
}

/** Returns how far the midpoint of the two fingers has moved, in plane units. */
export function getTwistOffset(gesture: TwoFingerGesture): Point {
  const { origin, position } = getFocalPoints(gesture);
  return scalePoint(subtractPoints(position, origin), 1 / gesture.snapshot.viewport.scale);
}

/** Tests whether the fingers only rotate: about their own midpoint, about `pivot` or in between. */
export function isPureTwist(gesture: TwoFingerGesture, pivot: Point): boolean {
  const { origin, position } = getFocalPoints(gesture);
  const screenPivot = toScreenPoint(gesture.snapshot.viewport, pivot);
  const rotatedOrigin = rotatePoint(origin, screenPivot, getTwistRotationDeg(gesture));
  return isNearShape(createSegment(origin, rotatedOrigin), position, MAX_TWIST_DRIFT_PT);
}
