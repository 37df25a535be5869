import { getArcCoverage, getSegmentCoverage } from './coverage';
import { getTargetFigures } from './targetFigures';
import { getLineRotationDeg } from '../geometry/angle';
import { getDistance } from '../geometry/point';
import { getDistanceToLine, getLineParameter, isNearShape } from '../geometry/projection';
import {
  type CircularCurve,
  getSegmentDirectionDeg,
  getSegmentLength,
  isCircularCurve,
  isSegment,
  type Segment,
  type Shape,
} from '../geometry/shape';
import type { Target } from '../questions/questionSchema';

const MIN_RAY_REACH = 20;
const MIN_COVERAGE = 0.9;

export type Tolerances = Pick<Target, 'toleranceDist' | 'toleranceAngle'>;

/** How the user's shapes compare with one exact figure of a target. */
export interface TargetMatch {
  readonly target: Target;
  readonly figure: Shape;
  /** The user shapes that lie on the figure. */
  readonly answers: readonly Shape[];
  /** The drawn fraction of the figure. It is 0 or 1 unless the target must be drawn in full. */
  readonly coverage: number;
}

function isParallel(segment: Segment, line: Segment, { toleranceAngle }: Tolerances): boolean {
  const offsetDeg = getLineRotationDeg(
    getSegmentDirectionDeg(line),
    getSegmentDirectionDeg(segment),
  );
  return Math.abs(offsetDeg) <= toleranceAngle;
}

/** The line rule: `segment`, extended, passes both ends of `span` and has its direction. */
export function liesAlongLine(segment: Segment, span: Segment, tolerances: Tolerances): boolean {
  return (
    getDistanceToLine(segment, span.start) <= tolerances.toleranceDist &&
    getDistanceToLine(segment, span.end) <= tolerances.toleranceDist &&
    isParallel(segment, span, tolerances)
  );
}

function reachesAlongRay({ start, end }: Segment, ray: Segment): boolean {
  const parameter = Math.max(getLineParameter(ray, start), getLineParameter(ray, end));
  return parameter * getSegmentLength(ray) >= MIN_RAY_REACH;
}

/**
 * The angle rule: `segment` passes through the vertex and reaches out in the direction of `arm`.
 */
export function formsArm(segment: Segment, arm: Segment, tolerances: Tolerances): boolean {
  return (
    isNearShape(segment, arm.start, tolerances.toleranceDist) &&
    isParallel(segment, arm, tolerances) &&
    reachesAlongRay(segment, arm)
  );
}

/** The circle rule: the centres and the radii each agree within `tolerance`. */
export function liesOnCircle(
  curve: CircularCurve,
  circle: CircularCurve,
  tolerance: number,
): boolean {
  return (
    Math.abs(curve.radius - circle.radius) <= tolerance &&
    getDistance(curve.center, circle.center) <= tolerance
  );
}

function matchStraightFigure(target: Target, figure: Segment, segments: Segment[]): TargetMatch {
  const matchesFigure = target.kind === 'angleValue' ? formsArm : liesAlongLine;
  const answers = segments.filter((segment) => matchesFigure(segment, figure, target));
  if (target.kind === 'segment') {
    return { target, figure, answers, coverage: getSegmentCoverage(figure, answers) };
  }
  const isDrawn = answers.some(
    (answer) => target.kind === 'line' || reachesAlongRay(answer, figure),
  );
  return { target, figure, answers, coverage: isDrawn ? 1 : 0 };
}

function matchFigure(target: Target, figure: Shape, userShapes: readonly Shape[]): TargetMatch {
  if (figure.type === 'segment') {
    return matchStraightFigure(target, figure, userShapes.filter(isSegment));
  }
  if (figure.type === 'point') {
    const answers = userShapes.filter(
      (shape) =>
        shape.type === 'point' && isNearShape(shape, figure.position, target.toleranceDist),
    );
    return { target, figure, answers, coverage: Math.min(1, answers.length) };
  }
  const answers = userShapes
    .filter(isCircularCurve)
    .filter((curve) => liesOnCircle(curve, figure, target.toleranceDist));
  const coverage =
    target.kind === 'arc' ? getArcCoverage(figure, answers) : Math.min(1, answers.length);
  return { target, figure, answers, coverage };
}

export function isInPosition({ coverage }: TargetMatch): boolean {
  return coverage >= MIN_COVERAGE;
}

export function matchTarget(target: Target, userShapes: readonly Shape[]): TargetMatch {
  const [firstFigure, ...otherFigures] = getTargetFigures(target);
  const firstMatch = matchFigure(target, firstFigure, userShapes);
  const otherMatches = otherFigures.map((figure) => matchFigure(target, figure, userShapes));
  return [firstMatch, ...otherMatches].find(isInPosition) ?? firstMatch;
}
