import { getPairs } from '../../collections/getPairs';
import { intersectCurves, intersectExtendedCurves } from '../../geometry/intersection';
import { getDistance } from '../../geometry/point';
import { getDistanceToLine } from '../../geometry/projection';
import { isOnPlane } from '../../geometry/rectangle';
import { EXACT_DISTANCE } from '../../geometry/scalar';
import {
  type CircularCurve,
  getDefiningPoints,
  isCircularCurve,
  isSegment,
  type Shape,
} from '../../geometry/shape';
import { type Evidence, hasEqualRadii, passesThrough } from '../evidence';
import type { Diagnosis } from '../markResult';

/** The mistake to name is in the student's latest work, and the bound keeps the search short. */
const RECENT_CURVE_COUNT = 12;

type ArcPair = [CircularCurve, CircularCurve];

function getRecentArcPairs({ userCurves }: Evidence): ArcPair[] {
  return getPairs(userCurves.filter(isCircularCurve).slice(-RECENT_CURVE_COUNT))
    .filter(([a, b]) => getDistance(a.center, b.center) > EXACT_DISTANCE)
    .reverse();
}

/** Tests whether equal arcs from the pair's centres, of any radius, would lead to `figure`. */
function hasSymmetricCenters([a, b]: ArcPair, figure: Shape): boolean {
  return getDefiningPoints(figure).every(
    (point) =>
      Math.abs(getDistance(point, a.center) - getDistance(point, b.center)) <= EXACT_DISTANCE,
  );
}

/** Tests whether the pair's whole circles cross exactly on a straight `figure`. */
function crossesOnFigure([a, b]: ArcPair, figure: Shape): boolean {
  return (
    figure.type === 'segment' &&
    intersectExtendedCurves(a, b).some(
      (point) => getDistanceToLine(figure, point) <= EXACT_DISTANCE,
    )
  );
}

function needsEqualRadii([a, b]: ArcPair, figure: Shape): boolean {
  if (hasEqualRadii(a, b) || crossesOnFigure([a, b], figure)) return false;
  return (
    hasSymmetricCenters([a, b], figure) ||
    crossesOnFigure([a, { ...b, radius: a.radius }], figure) ||
    crossesOnFigure([{ ...a, radius: b.radius }, b], figure)
  );
}

/** Finds a line ruled through a crossing of two arcs that should have had the same radius. */
export function diagnoseUnequalRadii(
  evidence: Evidence,
  figure: Shape,
  attempts: readonly Shape[],
): Diagnosis | undefined {
  const crossings = getRecentArcPairs(evidence)
    .filter((pair) => needsEqualRadii(pair, figure))
    .flatMap(([a, b]) => intersectCurves(a, b));
  const attempt = attempts
    .filter(isSegment)
    .slice(-RECENT_CURVE_COUNT)
    .find((segment) => crossings.some((crossing) => passesThrough(segment, crossing)));
  return attempt && { kind: 'unequalRadii', attempt };
}

/** Explains why the arcs that would lead to `figure` have no crossing on the plane. */
export function diagnoseSeparateArcs(evidence: Evidence, figure: Shape): Diagnosis | undefined {
  const pairs = getRecentArcPairs(evidence).filter(
    (pair) => hasSymmetricCenters(pair, figure) || crossesOnFigure(pair, figure),
  );
  const [latestPair] = pairs;
  if (!latestPair || pairs.some(([a, b]) => intersectCurves(a, b).some(isOnPlane))) {
    return undefined;
  }

  const [a, b] = latestPair;
  if (a.radius + b.radius < getDistance(a.center, b.center)) return { kind: 'radiusTooSmall' };
  const crossings = intersectExtendedCurves(a, b);
  if (crossings.length === 0) return undefined;
  return { kind: crossings.some(isOnPlane) ? 'arcsTooShort' : 'crossingOffPlane' };
}
