import { findMinimum } from '../collections/findMinimum';
import { getDistance, getMidpoint } from '../geometry/point';
import { getDistanceToLine, getDistanceToShape } from '../geometry/projection';
import { isCircularCurve, type Shape } from '../geometry/shape';

/** Measures how far `attempt` is from `figure`; a shape of another kind is infinitely far. */
export function getAttemptError(figure: Shape, attempt: Shape | undefined): number {
  if (figure.type === 'point' && attempt?.type === 'point') {
    return getDistance(figure.position, attempt.position);
  }
  if (figure.type === 'segment' && attempt?.type === 'segment') {
    return (
      getDistanceToLine(attempt, figure.start) +
      getDistanceToLine(attempt, figure.end) +
      getDistanceToShape(figure, getMidpoint(attempt.start, attempt.end))
    );
  }
  if (attempt && isCircularCurve(figure) && isCircularCurve(attempt)) {
    return getDistance(figure.center, attempt.center) + Math.abs(figure.radius - attempt.radius);
  }
  return Infinity;
}

export function findNearestAttempt(figure: Shape, attempts: readonly Shape[]): Shape | undefined {
  return findMinimum(attempts, (attempt) => getAttemptError(figure, attempt));
}
