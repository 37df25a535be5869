import { type Evidence, getCandidateCrossings, passesThrough } from './evidence';
import { type BandInterval, getBandIntervals } from './lineBand';
import { liesAlongLine } from './positionRules';
import { getDistance, type Point } from '../geometry/point';
import {
  getDistanceToLine,
  getDistanceToShape,
  getLineParameter,
  isNearShape,
} from '../geometry/projection';
import { EPSILON } from '../geometry/scalar';
import { type Curve, getSegmentLength, type Segment, type Shape } from '../geometry/shape';

/** Two construction points define a line when they are at least this far apart. */
const MIN_POINT_SEPARATION = 20;

/** One user or given curve through a candidate. A lone given point has no curve. */
export interface ConstructionPoint {
  readonly position: Point;
  readonly curve?: Curve;
}

type PositionFilter = (position: Point) => boolean;

function findGivenPoints(evidence: Evidence, isInRegion: PositionFilter): ConstructionPoint[] {
  return evidence.givenPoints
    .filter(isInRegion)
    .flatMap((position) => [
      { position },
      ...evidence.userCurves
        .filter((curve) => passesThrough(curve, position))
        .map((curve) => ({ position, curve })),
    ]);
}

/** Returns the first candidate in the region where `curve` crosses one of `others`, if any. */
function findCrossing(
  evidence: Evidence,
  curve: Curve,
  others: readonly Curve[],
  isInRegion: PositionFilter,
): ConstructionPoint[] {
  for (const other of others) {
    const position = getCandidateCrossings(evidence, curve, other).find(isInRegion);
    if (position) return [{ position, curve }];
  }
  return [];
}

/** Returns the candidates within tolerance of `center`, one for each curve that forms any. */
export function findPointsAt(evidence: Evidence, center: Point): ConstructionPoint[] {
  const { toleranceDist } = evidence.tolerances;
  const isInRegion = (position: Point) => getDistance(position, center) <= toleranceDist;
  const nearestFirst = [...evidence.givenCurves, ...evidence.userCurves]
    .filter((curve) => isNearShape(curve, center, toleranceDist))
    .sort((a, b) => getDistanceToShape(a, center) - getDistanceToShape(b, center));
  return [
    ...nearestFirst.flatMap((curve) => findCrossing(evidence, curve, nearestFirst, isInRegion)),
    ...findGivenPoints(evidence, isInRegion),
  ];
}

/** Sweeps along `line` and intersects only the curves that are near it over the same stretch. */
function findCrossingsOnLine(evidence: Evidence, line: Segment, curves: readonly Curve[]) {
  const { toleranceDist } = evidence.tolerances;
  const length = getSegmentLength(line);
  const isInInterval = (position: Point, { start, end }: BandInterval) => {
    const distanceAlong = getLineParameter(line, position) * length;
    return distanceAlong >= start - EPSILON && distanceAlong <= end + EPSILON;
  };

  const bestCrossings = new Map<BandInterval, ConstructionPoint & { error: number }>();
  const getError = (interval: BandInterval) => bestCrossings.get(interval)?.error ?? Infinity;
  const recordCrossing = (interval: BandInterval, position: Point, error: number) => {
    if (error < getError(interval) && isInInterval(position, interval)) {
      bestCrossings.set(interval, { position, curve: interval.curve, error });
    }
  };

  let openIntervals: BandInterval[] = [];
  for (const interval of getBandIntervals(line, curves, toleranceDist)) {
    openIntervals = openIntervals.filter((open) => open.end >= interval.start - EPSILON);
    for (const open of openIntervals) {
      for (const position of getCandidateCrossings(evidence, interval.curve, open.curve)) {
        const error = getDistanceToLine(line, position);
        if (error > toleranceDist) continue;
        recordCrossing(interval, position, error);
        recordCrossing(open, position, error);
      }
    }
    openIntervals.push(interval);
  }
  return [...bestCrossings.values()].sort((a, b) => a.error - b.error);
}

/**
 * Returns the candidates within tolerance of the infinite line through `line`, the most exact
 * crossings first. User segments along the line form none of them.
 */
export function findPointsOnLine(evidence: Evidence, line: Segment): ConstructionPoint[] {
  const { tolerances, givenCurves } = evidence;
  const userCurves = evidence.userCurves.filter(
    (curve) => curve.type !== 'segment' || !liesAlongLine(curve, line, tolerances),
  );
  const isInRegion = (position: Point) =>
    getDistanceToLine(line, position) <= tolerances.toleranceDist;
  return [
    ...findCrossingsOnLine(evidence, line, [...givenCurves, ...userCurves]),
    ...findGivenPoints({ ...evidence, userCurves }, isInRegion),
  ];
}

/** Tests whether `points`, which lie along `line`, include two that are far enough apart. */
export function definesLine(points: readonly ConstructionPoint[], line: Segment): boolean {
  const parameters = points.map(({ position }) => getLineParameter(line, position));
  const extent = (Math.max(...parameters) - Math.min(...parameters)) * getSegmentLength(line);
  return extent >= MIN_POINT_SEPARATION;
}

/** Returns the construction points of a target's figure, or of a curve that leads to it. */
export function findConstructionPoints(evidence: Evidence, shape: Shape): ConstructionPoint[] {
  if (shape.type === 'point') return findPointsAt(evidence, shape.position);
  if (shape.type !== 'segment') return findPointsAt(evidence, shape.center);
  const points = findPointsOnLine(evidence, shape);
  return definesLine(points, shape) ? points : [];
}
