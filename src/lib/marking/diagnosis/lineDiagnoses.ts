import { getAngleDeg, getDistance, type Point } from '../../geometry/point';
import { getDistanceToLine } from '../../geometry/projection';
import { isOnPlane } from '../../geometry/rectangle';
import { EXACT_DISTANCE } from '../../geometry/scalar';
import {
  getDefiningPoints,
  isCircularCurve,
  isSegment,
  type Segment,
  type Shape,
} from '../../geometry/shape';
import type { Target } from '../../questions/questionSchema';
import { definesLine, findPointsOnLine } from '../constructionPoints';
import { countSupportingArcs, REQUIRED_ARC_COUNT } from '../countSupportingArcs';
import type { Evidence } from '../evidence';
import type { Diagnosis } from '../markResult';
import { formsArm } from '../positionRules';
import { createArms } from '../targetFigures';

function findVisiblePoints(evidence: Evidence, figure: Segment) {
  return findPointsOnLine(evidence, figure).filter(({ position }) => isOnPlane(position));
}

/** Finds an arm at 180° minus the angle that was asked for. */
export function diagnoseSupplement(
  target: Target,
  figure: Segment,
  attempts: readonly Shape[],
): Diagnosis | undefined {
  const { baseArm } = target;
  if (!baseArm) return undefined;
  const degrees = Math.abs(getAngleDeg(baseArm.end, baseArm.start, figure.end));
  if (Math.abs(degrees - 90) <= target.toleranceAngle) return undefined;
  const arms = createArms(baseArm, 180 - degrees);
  const attempt = attempts
    .filter(isSegment)
    .find((segment) => arms.some((arm) => formsArm(segment, arm, target)));
  return attempt && { kind: 'supplementaryAngle', attempt };
}

/** Finds a construction that is complete except for the line itself. */
export function diagnoseUnjoinedPoints(
  evidence: Evidence,
  target: Target,
  figure: Segment,
): Diagnosis | undefined {
  // A crossing that is merely within tolerance may be an accident of a wrong method.
  const exactPoints = findVisiblePoints(evidence, figure).filter(
    ({ position }) => getDistanceToLine(figure, position) <= EXACT_DISTANCE,
  );
  const hasPointAt = (end: Point) =>
    exactPoints.some(({ position }) => getDistance(position, end) <= EXACT_DISTANCE);
  const hasPoints =
    target.kind === 'segment'
      ? getDefiningPoints(figure).every(hasPointAt)
      : target.requiresArcs && definesLine(exactPoints, figure);
  if (!hasPoints) return undefined;
  const hasArcs =
    !target.requiresArcs || countSupportingArcs(evidence, figure) >= REQUIRED_ARC_COUNT;
  return hasArcs ? { kind: 'pointsNotJoined' } : undefined;
}

/** Finds a line whose only construction point is one crossing of the user's arcs. */
export function diagnoseSingleCrossing(evidence: Evidence, figure: Segment): Diagnosis | undefined {
  const points = findVisiblePoints(evidence, figure);
  const hasGivenPoint = points.some(({ curve }) => !curve);
  const hasArcCrossing = points.some(({ curve }) => curve && isCircularCurve(curve));
  const isSingleCrossing = hasArcCrossing && !hasGivenPoint && !definesLine(points, figure);
  return isSingleCrossing ? { kind: 'singleCrossing' } : undefined;
}
