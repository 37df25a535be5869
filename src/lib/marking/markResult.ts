import type { Shape } from '../geometry/shape';
import type { Annotation, Target } from '../questions/questionSchema';

/** The mistake that the geometry shows. `attempt` is the user's shape that shows it. */
export type Diagnosis = { readonly attempt?: Shape } & (
  | {
      readonly kind:
        | 'unequalRadii'
        | 'radiusTooSmall'
        | 'arcsTooShort'
        | 'crossingOffPlane'
        | 'pointsNotJoined'
        | 'singleCrossing'
        | 'singleArc'
        | 'pointNotMarked'
        | 'supplementaryAngle'
        | 'incomplete';
    }
  | { readonly kind: 'wrongRadius'; readonly radiusHint: string }
);

export interface MarkSuccess {
  readonly isCorrect: true;
  /** The exact figures of the target set that passed. */
  readonly figures: readonly Shape[];
  readonly annotations: readonly Annotation[];
}

export interface MarkFailure {
  readonly isCorrect: false;
  readonly reason: 'missingArcs' | 'notInPosition';
  /** The first target that failed. */
  readonly target: Target;
  readonly diagnosis: Diagnosis | undefined;
  readonly nearestAttempt: Shape | undefined;
}

export type MarkResult = MarkSuccess | MarkFailure;
