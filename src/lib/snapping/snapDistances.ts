import { roundToStep } from '../geometry/scalar';
import type { Viewport } from '../geometry/viewport';

const SNAP_DISTANCE_PT = 12;
const FINE_SNAP_DISTANCE_PT = 6;
const MIN_LENGTH_STEP_PT = 2;

/** How far a rotating ruler or protractor may be from a direction that it snaps to. */
export const SNAP_ANGLE_DEG = 4;

/** Returns the range of a snap to a point or a curve, in plane units. */
export function getSnapDistance(viewport: Viewport): number {
  return SNAP_DISTANCE_PT / viewport.scale;
}

/** Returns the range of a snap to a radius, or of a stroke's end to a curve, in plane units. */
export function getFineSnapDistance(viewport: Viewport): number {
  return FINE_SNAP_DISTANCE_PT / viewport.scale;
}

/** Rounds to 1, 5 or 10 units: the smallest step that a finger can resolve at this scale. */
export function roundFreeLength(length: number, viewport: Viewport): number {
  const step = [1, 5].find((units) => units * viewport.scale >= MIN_LENGTH_STEP_PT) ?? 10;
  return roundToStep(length, step);
}
