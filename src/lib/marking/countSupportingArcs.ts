import { findConstructionPoints } from './constructionPoints';
import type { Evidence } from './evidence';
import { liesOnCircle } from './positionRules';
import { memoizeLatest } from '../collections/memoize';
import { EXACT_DISTANCE } from '../geometry/scalar';
import { type CircularCurve, type Curve, isCircularCurve, type Shape } from '../geometry/shape';

export const REQUIRED_ARC_COUNT = 2;

const EXPANSION_COUNT = 2;
/**
 * Expanding one curve scans every other. This bounds the scans in one expansion, so a diagram of
 * up to 40 curves is searched in full and a larger one along its most exact crossings.
 */
const MAX_SCANNED_CURVE_COUNT = 40 * 40;

/**
 * Counts the different circles, up to `REQUIRED_ARC_COUNT`, whose arcs pass through the
 * construction points of `figure`, or of the user curves that lead to them.
 */
export const countSupportingArcs = memoizeLatest((evidence: Evidence, figure: Shape): number => {
  const maxFrontierSize = Math.ceil(MAX_SCANNED_CURVE_COUNT / evidence.userCurves.length);
  const unvisitedCurves = new Set(evidence.userCurves);
  const arcs: CircularCurve[] = [];

  let frontier: Shape[] = [figure];
  for (let depth = 0; depth <= EXPANSION_COUNT; depth += 1) {
    const reachedCurves: Curve[] = [];
    for (const shape of frontier) {
      for (const { curve } of findConstructionPoints(evidence, shape)) {
        if (!curve || !unvisitedCurves.delete(curve)) continue;
        reachedCurves.push(curve);
        if (
          isCircularCurve(curve) &&
          !arcs.some((arc) => liesOnCircle(curve, arc, EXACT_DISTANCE))
        ) {
          arcs.push(curve);
        }
        if (arcs.length === REQUIRED_ARC_COUNT) return arcs.length;
      }
    }
    frontier = reachedCurves.slice(0, maxFrontierSize);
  }
  return arcs.length;
});
