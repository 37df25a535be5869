import { getSnapSources } from './snapPoints';
import { findMinimum } from '../collections/findMinimum';
import { getPairs } from '../collections/getPairs';
import { memoizeByIdentity } from '../collections/memoize';
import type { ElementList } from '../diagram/diagram';
import { getGivenElements, getShape, getUserElements } from '../diagram/element';
import { intersectCurves } from '../geometry/intersection';
import type { Point } from '../geometry/point';
import { getDistanceToLine, isNearShape } from '../geometry/projection';
import { isOnPlane } from '../geometry/rectangle';
import { isCurve, type Segment } from '../geometry/shape';

/** An edge spans the plane, so no distance filter can bound the pairs to intersect. */
const MAX_RECENT_CURVE_COUNT = 48;

const getPrimaryCandidates = memoizeByIdentity((elements: ElementList) => {
  const curves = [
    ...getGivenElements(elements).map(getShape).filter(isCurve),
    ...getUserElements(elements).map(getShape).filter(isCurve).slice(-MAX_RECENT_CURVE_COUNT),
  ];
  const crossings = getPairs(curves).flatMap(([a, b]) => intersectCurves(a, b));
  return [...getSnapSources(elements).points, ...crossings.filter(isOnPlane)];
});

/**
 * Returns the snap point nearest to `edge` within `range`. Among crossings it sees only those of
 * the given curves and the most recent user curves.
 */
export function findEdgeSnapPoint(
  elements: ElementList,
  edge: Segment,
  range: number,
  isAllowed: (point: Point) => boolean = () => true,
): Point | undefined {
  const findNearest = (candidates: readonly Point[]) =>
    findMinimum(
      candidates.filter((point) => isNearShape(edge, point, range) && isAllowed(point)),
      (point) => getDistanceToLine(edge, point),
    );
  return (
    findNearest(getPrimaryCandidates(elements)) ??
    findNearest(getSnapSources(elements).secondaryPoints)
  );
}
