import type { Pose } from '../geometry/pose';

/**
 * `position` is the midpoint of the drawing edge and the scale counts up along `rotationDeg`.
 * The body lies on the local +y side of the edge, or on the -y side when `isFlipped`.
 */
export interface RulerPose extends Pose {
  readonly isFlipped: boolean;
}

/**
 * `position` is the needle and `rotationDeg` the direction of the pencil tip from it.
 * The hinge is on the local -y side, or on the +y side when `isFlipped`.
 */
export interface CompassPose extends Pose {
  readonly radius: number;
  readonly isFlipped: boolean;
}

export interface InstrumentPoses {
  readonly ruler: RulerPose;
  readonly compass: CompassPose;
  /** `position` is the centre, the baseline is the local x axis and the half disc is on -y. */
  readonly protractor: Pose;
}

export type InstrumentName = keyof InstrumentPoses;

export const DEFAULT_POSES: InstrumentPoses = {
  ruler: { position: { x: 500, y: 560 }, rotationDeg: 0, isFlipped: false },
  compass: { position: { x: 150, y: 700 }, rotationDeg: 0, radius: 150, isFlipped: false },
  protractor: { position: { x: 500, y: 610 }, rotationDeg: 0 },
};
