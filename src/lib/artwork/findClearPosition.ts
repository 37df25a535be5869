import { findMinimum } from '../collections/findMinimum';
import { getDistance, getPolarPoint, type Point } from '../geometry/point';
import { getDistanceToShape, isNearShape } from '../geometry/projection';
import { containsPoint, insetRectangle, PLANE_BOUNDS, PLANE_CENTER } from '../geometry/rectangle';
import { EPSILON, roundToStep } from '../geometry/scalar';
import type { Shape } from '../geometry/shape';

/** Diagonals come first because the lines that students add tend to extend the given ones. */
const DIRECTIONS_DEG = [45, 0, 22.5, 67.5].flatMap((offsetDeg) =>
  [90, 0, 180, 270].map((quadrantDeg) => quadrantDeg + offsetDeg),
);
const DISTANCE_RATIOS = [1, 1.35];

// Costs are in multiples of the preferred distance from the anchor.
const SUFFICIENT_CLEARANCE = 0.7;
const INWARD_COST = 0.03;
const COST_PER_DISTANCE = 0.4;

/** Returns a position about `distance` from `anchor`, on the plane and clear of `obstacles`. */
export function findClearPosition(
  anchor: Point,
  distance: number,
  obstacles: readonly Shape[],
): Point {
  const bounds = insetRectangle(PLANE_BOUNDS, distance / 2);
  const candidates = DISTANCE_RATIOS.flatMap((ratio) =>
    DIRECTIONS_DEG.map((directionDeg) => getPolarPoint(anchor, ratio * distance, directionDeg)),
  ).filter((position) => containsPoint(bounds, position));

  const nearbyObstacles = obstacles.filter((shape) => isNearShape(shape, anchor, 2 * distance));
  const getCost = (position: Point) => {
    const clearances = nearbyObstacles.map(
      (shape) => getDistanceToShape(shape, position) / distance,
    );
    const isInward = getDistance(position, PLANE_CENTER) < getDistance(anchor, PLANE_CENTER);
    const distanceCost = (COST_PER_DISTANCE * getDistance(anchor, position)) / distance;
    const cost =
      (isInward ? INWARD_COST : 0) + distanceCost - Math.min(SUFFICIENT_CLEARANCE, ...clearances);
    // Rounding lets the order of the directions decide between equally good positions.
    return roundToStep(cost, EPSILON);
  };
  return findMinimum(candidates, getCost) ?? anchor;
}
