import { findMinimum } from '../collections/findMinimum';
import { memoizeByIdentity } from '../collections/memoize';
import type { ElementList } from '../diagram/diagram';
import { getShape, getShapes } from '../diagram/element';
import { intersectCurves } from '../geometry/intersection';
import { getDistance, type Point } from '../geometry/point';
import { getDistanceToShape, getNearestPoint, isNearShape } from '../geometry/projection';
import { clampPoint, isOnPlane, PLANE_BOUNDS } from '../geometry/rectangle';
import { EXACT_DISTANCE } from '../geometry/scalar';
import { type Curve, getDefiningPoints, isCurve, isPointShape } from '../geometry/shape';

/** Bounds the pairwise search where many curves pass close to the pointer. */
const MAX_NEARBY_CURVE_COUNT = 16;

type PointFilter = (point: Point) => boolean;

/** `secondaryPoints` are segment ends and the centres of user arcs, which rank below the rest. */
export const getSnapSources = memoizeByIdentity((elements: ElementList) => {
  const shapes = getShapes(elements);
  return {
    curves: shapes.filter(isCurve),
    points: shapes.filter(isPointShape).map((shape) => shape.position),
    secondaryPoints: elements
      .filter(({ type, given }) => type === 'segment' || (type !== 'point' && !given))
      .flatMap((element) => getDefiningPoints(getShape(element)))
      .filter(isOnPlane),
  };
});

export function findNearbyCurves(elements: ElementList, position: Point, range: number): Curve[] {
  return getSnapSources(elements).curves.filter((curve) => isNearShape(curve, position, range));
}

function findNearestCrossing(
  elements: ElementList,
  position: Point,
  range: number,
  isAllowed: PointFilter,
): Point | undefined {
  const nearestFirst = findNearbyCurves(elements, position, range)
    .map((curve) => ({ curve, distance: getDistanceToShape(curve, position) }))
    .sort((a, b) => a.distance - b.distance)
    .slice(0, MAX_NEARBY_CURVE_COUNT);

  const visitedCurves: Curve[] = [];
  let nearestCrossing: Point | undefined;
  let nearestDistance = range;
  for (const { curve, distance } of nearestFirst) {
    // A crossing is never nearer than the curves that form it.
    if (distance > nearestDistance) break;
    for (const crossing of visitedCurves.flatMap((other) => intersectCurves(other, curve))) {
      const crossingDistance = getDistance(crossing, position);
      if (crossingDistance <= nearestDistance && isOnPlane(crossing) && isAllowed(crossing)) {
        nearestCrossing = crossing;
        nearestDistance = crossingDistance;
      }
    }
    visitedCurves.push(curve);
  }
  return nearestCrossing;
}

/** Returns the nearest point or crossing within `range`, or else the nearest end or centre. */
export function findSnapPoint(
  elements: ElementList,
  position: Point,
  range: number,
  isAllowed: PointFilter = () => true,
): Point | undefined {
  const { points, secondaryPoints } = getSnapSources(elements);
  const findNearest = (candidates: readonly Point[]) =>
    findMinimum(
      candidates.filter((point) => getDistance(point, position) <= range && isAllowed(point)),
      (point) => getDistance(point, position),
    );

  const point = findNearest(points);
  // A point wins over the crossing that it marks.
  const crossingRange = point ? getDistance(point, position) - EXACT_DISTANCE : range;
  const crossing = findNearestCrossing(elements, position, crossingRange, isAllowed);
  return crossing ?? point ?? findNearest(secondaryPoints);
}

export function isSnapPoint(elements: ElementList, position: Point): boolean {
  return findSnapPoint(elements, position, EXACT_DISTANCE) !== undefined;
}

/** Moves `position` to a snap point, or else onto a curve, within `range` and inside the plane. */
export function snapPosition(elements: ElementList, position: Point, range: number): Point {
  const clampedPosition = clampPoint(PLANE_BOUNDS, position);
  const snapPoint = findSnapPoint(elements, clampedPosition, range);
  if (snapPoint) return snapPoint;
  const curvePoints = findNearbyCurves(elements, clampedPosition, range)
    .map((curve) => getNearestPoint(curve, clampedPosition))
    .filter(isOnPlane);
  return (
    findMinimum(curvePoints, (point) => getDistance(point, clampedPosition)) ?? clampedPosition
  );
}
