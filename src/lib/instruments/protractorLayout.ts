import { type Display, getSizeScale } from './display';
import { findHandlePosition, getHandleBounds, getHandleHitRadius } from './handles';
import { getDistance, getPolarPoint, ORIGIN, type Point } from '../geometry/point';
import { type Pose, toLocalPoint } from '../geometry/pose';
import { containsPoint, type Size } from '../geometry/rectangle';
import { clamp } from '../geometry/scalar';
import { toScreenPoint, toScreenPose } from '../geometry/viewport';

/** Depth of the strip of body below the baseline. */
export const PROTRACTOR_BASE_PT = 20;
/** Width of the band that holds the marks and both rows of numbers. */
export const PROTRACTOR_SCALE_PT = 44;

const MIN_RADIUS_PT = 116;
const MAX_RADIUS_PT = 250;
const SCALE_HIT_SLOP_PT = 14;
const HANDLE_OFFSET_PT = 16;

// Measured from the top of the scale. The handle is at a corner, or else slides along the rim.
const CORNER_OFFSET_DEG = 104;
const HANDLE_OFFSETS_DEG = [CORNER_OFFSET_DEG, 85, 70, 55, 40].flatMap((offset) => [
  offset,
  -offset,
]);

export type ProtractorPart = 'handle' | 'scale' | 'body';

/** The protractor is sized for the drawing area, so zooming does not change it. */
export function getProtractorRadius({ width, height }: Size): number {
  return Math.round(clamp(Math.min(width * 0.36, height * 0.44), MIN_RADIUS_PT, MAX_RADIUS_PT));
}

export function getProtractorHandle(pose: Pose, { viewport, isLeftHanded }: Display): Point {
  const center = toScreenPoint(viewport, pose.position);
  const distance = getProtractorRadius(viewport) + HANDLE_OFFSET_PT * getSizeScale(viewport);
  const getRimPoint = (offsetDeg: number) =>
    getPolarPoint(
      center,
      distance,
      pose.rotationDeg - 90 + (isLeftHanded ? -offsetDeg : offsetDeg),
    );
  const reachablePoint = HANDLE_OFFSETS_DEG.map(getRimPoint).find((point) =>
    containsPoint(getHandleBounds(viewport), point),
  );
  return findHandlePosition(viewport, reachablePoint ?? getRimPoint(CORNER_OFFSET_DEG), center, [
    center,
  ]);
}

export function findProtractorPart(
  pose: Pose,
  display: Display,
  screenPoint: Point,
): ProtractorPart | undefined {
  const { viewport } = display;
  const handle = getProtractorHandle(pose, display);
  if (getDistance(handle, screenPoint) <= getHandleHitRadius(viewport)) return 'handle';

  const sizeScale = getSizeScale(viewport);
  const radius = getProtractorRadius(viewport);
  const localPoint = toLocalPoint(toScreenPose(viewport, pose), screenPoint);
  const distance = getDistance(ORIGIN, localPoint);
  const baseDepth = PROTRACTOR_BASE_PT * sizeScale;
  if (localPoint.y > baseDepth || distance > radius + SCALE_HIT_SLOP_PT) return undefined;

  const isInBand = distance >= radius - PROTRACTOR_SCALE_PT * sizeScale;
  return isInBand && localPoint.y <= baseDepth / 3 ? 'scale' : 'body';
}
