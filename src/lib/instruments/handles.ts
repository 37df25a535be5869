import { getSizeScale } from './display';
import { sizes, spacing } from '../../constants/theme';
import { createRange } from '../collections/createRange';
import { findMinimum } from '../collections/findMinimum';
import { getDistance, getPolarPoint, type Point } from '../geometry/point';
import {
  clampAlongPath,
  containsPoint,
  insetRectangle,
  type Rectangle,
} from '../geometry/rectangle';
import { getScreenBounds, isZoomed, type Viewport } from '../geometry/viewport';

/** Keeps handles out of the zones where the system takes edge swipes. */
const HANDLE_MARGIN_PT = 24;
const SEARCH_DIRECTIONS_DEG = createRange(0, 330, 30);
const SEARCH_DISTANCES_PT = createRange(24, 120, 24);

export function getHandleBounds(viewport: Viewport): Rectangle {
  return insetRectangle(getScreenBounds(viewport), HANDLE_MARGIN_PT);
}

export function getHandleHitRadius(viewport: Viewport): number {
  return (sizes.touchTarget / 2) * getSizeScale(viewport);
}

/** The Fit button is in the top right corner of the drawing area while it is zoomed. */
function getFitButtonCenter(viewport: Viewport): Point {
  const inset = spacing.sm + sizes.touchTarget / 2;
  return { x: viewport.width - inset, y: inset };
}

/**
 * Returns a reachable screen position for a handle. It slides from `preferred` towards `anchor`
 * until it is in bounds, then steps aside if it is within a touch target of any of `obstacles`.
 */
export function findHandlePosition(
  viewport: Viewport,
  preferred: Point,
  anchor: Point,
  obstacles: readonly Point[],
): Point {
  const bounds = getHandleBounds(viewport);
  const occupied = isZoomed(viewport) ? [...obstacles, getFitButtonCenter(viewport)] : obstacles;
  const isFree = (point: Point) =>
    occupied.every((other) => getDistance(point, other) >= sizes.touchTarget);

  const inBounds = clampAlongPath(bounds, anchor, preferred);
  if (isFree(inBounds)) return inBounds;

  const alternatives = SEARCH_DISTANCES_PT.flatMap((distance) =>
    SEARCH_DIRECTIONS_DEG.map((directionDeg) => getPolarPoint(inBounds, distance, directionDeg)),
  ).filter((point) => containsPoint(bounds, point) && isFree(point));
  return findMinimum(alternatives, (point) => getDistance(point, inBounds)) ?? inBounds;
}
