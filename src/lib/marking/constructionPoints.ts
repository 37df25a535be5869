import { type Evidence, getCandidateCrossings, passesThrough } from './evidence';
import { liesAlongLine } from './positionRules';
import { memoizeLatest } from '../collections/memoize';
import { intersectExtendedCurves } from '../geometry/intersection';
import { getDistance, type Point } from '../geometry/point';
import {
  getDistanceToLine,
  getDistanceToShape,
  getLineParameter,
  getNearestPoint,
  isNearShape,
  projectOntoLine,
} from '../geometry/projection';
import {
  type Curve,
  getDefiningPoints,
  getSegmentLength,
  type Segment,
  type Shape,
} from '../geometry/shape';

/** Two construction points define a line when they are at least this far apart. */
const MIN_POINT_SEPARATION = 20;
/** Bounds the pairs that one search intersects. Every pair is tried among up to 24 curves. */
const MAX_PAIR_COUNT = 24 * 24;

/** One user or given curve through a candidate. A lone given point has no curve. */
export interface ConstructionPoint {
  readonly position: Point;
  readonly curve?: Curve;
}

/**
 * Returns the candidates whose `getError` is within tolerance: crossings, the most exact first,
 * then given points. `curves` is ordered so that those which cross there are close together, and
 * each is intersected only with its neighbours.
 */
function findCandidates(
  evidence: Evidence,
  curves: readonly Curve[],
  getError: (position: Point) => number,
): ConstructionPoint[] {
  const { toleranceDist } = evidence.tolerances;
  const neighborCount = Math.ceil(MAX_PAIR_COUNT / curves.length);
  const crossings: (ConstructionPoint & { error: number })[] = [];
  curves.forEach((curve, index) => {
    for (const neighbor of curves.slice(index + 1, index + 1 + neighborCount)) {
      for (const position of getCandidateCrossings(evidence, curve, neighbor)) {
        const error = getError(position);
        if (error > toleranceDist) continue;
        crossings.push({ position, curve, error }, { position, curve: neighbor, error });
      }
    }
  });

  const givenPoints = evidence.givenPoints
    .filter((position) => getError(position) <= toleranceDist)
    .flatMap((position) => [
      { position },
      ...curves
        .filter((curve) => passesThrough(curve, position))
        .map((curve) => ({ position, curve })),
    ]);
  return [...crossings.sort((a, b) => a.error - b.error), ...givenPoints];
}

/** Returns the candidates within tolerance of `center`. */
export function findPointsAt(evidence: Evidence, center: Point): ConstructionPoint[] {
  const nearestFirst = [...evidence.givenCurves, ...evidence.userCurves]
    .filter((curve) => isNearShape(curve, center, evidence.tolerances.toleranceDist))
    .sort((a, b) => getDistanceToShape(a, center) - getDistanceToShape(b, center));
  return findCandidates(evidence, nearestFirst, (position) => getDistance(position, center));
}

/** Returns where `line` crosses the curve's whole line or circle, or else passes closest to it. */
function getNearestLinePoints(line: Segment, curve: Curve): Point[] {
  const crossings = intersectExtendedCurves(line, curve);
  return crossings.length > 0 ? crossings : [projectOntoLine(line, getDefiningPoints(curve)[0])];
}

/** Lists `curves` in the order that they come within `tolerance` of `line`, once for each time. */
function orderAlongLine(curves: readonly Curve[], line: Segment, tolerance: number): Curve[] {
  const contacts: { curve: Curve; parameter: number }[] = [];
  for (const curve of curves) {
    for (const linePoint of getNearestLinePoints(line, curve)) {
      const contact = getNearestPoint(curve, linePoint);
      if (getDistanceToLine(line, contact) > tolerance) continue;
      contacts.push({ curve, parameter: getLineParameter(line, contact) });
    }
  }
  return contacts.sort((a, b) => a.parameter - b.parameter).map(({ curve }) => curve);
}

/**
 * Returns the candidates within tolerance of the infinite line through `line`. User segments along
 * the line form none of them. Memoised, because the verdict and each diagnosis ask in turn.
 */
export const findPointsOnLine = memoizeLatest((evidence: Evidence, line: Segment) => {
  const { tolerances, givenCurves } = evidence;
  const userCurves = evidence.userCurves.filter(
    (curve) => curve.type !== 'segment' || !liesAlongLine(curve, line, tolerances),
  );
  const curves = orderAlongLine([...givenCurves, ...userCurves], line, tolerances.toleranceDist);
  return findCandidates(evidence, curves, (position) => getDistanceToLine(line, position));
});

/** Tests whether `points`, which lie along `line`, include two that are far enough apart. */
export function definesLine(points: readonly ConstructionPoint[], line: Segment): boolean {
  const parameters = points.map(({ position }) => getLineParameter(line, position));
  const extent = (Math.max(...parameters) - Math.min(...parameters)) * getSegmentLength(line);
  return extent >= MIN_POINT_SEPARATION;
}

/** Returns the construction points of a target's figure, or of a curve that leads to it. */
export function findConstructionPoints(evidence: Evidence, shape: Shape): ConstructionPoint[] {
  if (shape.type !== 'segment') return findPointsAt(evidence, getDefiningPoints(shape)[0]);
  const points = findPointsOnLine(evidence, shape);
  return definesLine(points, shape) ? points : [];
}
