import { findMinimum } from '../collections/findMinimum';
import { getRotationDeg } from '../geometry/angle';
import { getDirectionDeg, getPolarPoint, type Point } from '../geometry/point';
import { getDistanceToShape, isNearShape } from '../geometry/projection';
import { containsPoint, insetRectangle, PLANE_BOUNDS, PLANE_CENTER } from '../geometry/rectangle';
import type { Shape } from '../geometry/shape';

/** Diagonals come first because the lines that students add tend to extend the given ones. */
const DIRECTIONS_DEG = [45, 0, 22.5, 67.5].flatMap((offsetDeg) =>
  [90, 0, 180, 270].map((quadrantDeg) => quadrantDeg + offsetDeg),
);

// Both are multiples of the preferred distance from the anchor.
const DISTANCE_RATIOS = [1, 1.35];
const SUFFICIENT_CLEARANCE = 0.6;

/** Where more shapes crowd a point than this, no position is clear and the search is cut short. */
const MAX_OBSTACLE_COUNT = 12;

/** Returns the obstacles that can affect the result of `findClearPosition`. */
export function findNearbyObstacles(
  anchor: Point,
  distance: number,
  obstacles: readonly Shape[],
): Shape[] {
  return obstacles
    .filter((shape) => isNearShape(shape, anchor, 2 * distance))
    .slice(0, MAX_OBSTACLE_COUNT);
}

/** Returns a position about `distance` from `anchor`, on the plane and clear of `obstacles`. */
export function findClearPosition(
  anchor: Point,
  distance: number,
  obstacles: readonly Shape[],
): Point {
  const outwardDeg = getDirectionDeg(PLANE_CENTER, anchor);
  const isOutward = (directionDeg: number) =>
    Math.abs(getRotationDeg(outwardDeg, directionDeg)) < 90;
  const directionsDeg = [...new Set([...DIRECTIONS_DEG.filter(isOutward), ...DIRECTIONS_DEG])];
  const bounds = insetRectangle(PLANE_BOUNDS, distance / 2);
  const candidates = DISTANCE_RATIOS.flatMap((ratio) =>
    directionsDeg.map((directionDeg) => getPolarPoint(anchor, ratio * distance, directionDeg)),
  ).filter((position) => containsPoint(bounds, position));

  const nearbyObstacles = findNearbyObstacles(anchor, distance, obstacles);
  const isClear = (position: Point) =>
    !nearbyObstacles.some((shape) => isNearShape(shape, position, SUFFICIENT_CLEARANCE * distance));
  const getClearance = (position: Point) =>
    Math.min(...nearbyObstacles.map((shape) => getDistanceToShape(shape, position)));
  return (
    candidates.find(isClear) ??
    findMinimum(candidates, (position) => -getClearance(position)) ??
    anchor
  );
}
