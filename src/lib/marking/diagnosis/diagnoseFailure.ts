import { diagnoseSeparateArcs, diagnoseUnequalRadii } from './arcDiagnoses';
import {
  diagnoseSingleCrossing,
  diagnoseSupplement,
  diagnoseUnjoinedPoints,
} from './lineDiagnoses';
import { getDistance } from '../../geometry/point';
import { type CircularCurve, getSweepDeg, isCircularCurve, type Shape } from '../../geometry/shape';
import type { Target } from '../../questions/questionSchema';
import { findPointsAt } from '../constructionPoints';
import { countSupportingArcs } from '../countSupportingArcs';
import type { Evidence } from '../evidence';
import type { Diagnosis } from '../markResult';
import { isInPosition, type TargetMatch } from '../positionRules';

/** A shorter arc from the right centre is more likely a step of the method than the answer. */
const MIN_ANSWER_SWEEP_DEG = 150;

function diagnoseWrongRadius(
  target: Target,
  figure: CircularCurve,
  attempts: readonly Shape[],
): Diagnosis | undefined {
  const attempt = attempts
    .filter(isCircularCurve)
    .find(
      (curve) =>
        getDistance(curve.center, figure.center) <= target.toleranceDist &&
        Math.abs(curve.radius - figure.radius) > target.toleranceDist &&
        getSweepDeg(curve) >= MIN_ANSWER_SWEEP_DEG,
    );
  if (!attempt || !('radiusHint' in target)) return undefined;
  return { kind: 'wrongRadius', radiusHint: target.radiusHint, attempt };
}

/** Explains why an answer that is in position lacks its arcs. */
function diagnoseUnsupportedAnswer(evidence: Evidence, figure: Shape): Diagnosis | undefined {
  if (countSupportingArcs(evidence, figure) === 1) return { kind: 'singleArc' };
  return figure.type === 'segment' ? diagnoseSingleCrossing(evidence, figure) : undefined;
}

/**
 * Names the mistake behind a failed target, if the geometry shows it clearly. `attempts` are the
 * user shapes that answer no other target.
 */
export function diagnoseFailure(
  match: TargetMatch,
  evidence: Evidence,
  attempts: readonly Shape[],
): Diagnosis | undefined {
  const { target, figure } = match;
  if (isInPosition(match)) {
    return diagnoseUnsupportedAnswer(evidence, figure) ?? diagnoseSeparateArcs(evidence, figure);
  }
  if (match.coverage > 0) return { kind: 'incomplete' };

  switch (figure.type) {
    case 'segment':
      return (
        diagnoseSupplement(target, figure, attempts) ??
        diagnoseUnjoinedPoints(evidence, target, figure) ??
        diagnoseUnequalRadii(evidence, figure, attempts) ??
        diagnoseSingleCrossing(evidence, figure) ??
        diagnoseSeparateArcs(evidence, figure)
      );
    case 'point':
      if (findPointsAt(evidence, figure.position).length > 0) return { kind: 'pointNotMarked' };
      return (
        diagnoseUnequalRadii(evidence, figure, attempts) ?? diagnoseSeparateArcs(evidence, figure)
      );
    case 'circle':
    case 'arc':
      return diagnoseWrongRadius(target, figure, attempts);
  }
}
