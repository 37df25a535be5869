import { findMinimum } from '../collections/findMinimum';
import { type DiagramElement, getShape } from '../diagram/element';
import { addPoints, type Point } from '../geometry/point';
import type { Pose } from '../geometry/pose';
import { getDistanceToShape } from '../geometry/projection';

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

const DEFAULT_RADIUS = 150;

const LEFT_TIP_CANDIDATES: readonly [Point, ...Point[]] = [
  { x: 130, y: 700 },
  { x: 720, y: 700 },
  { x: 425, y: 720 },
  { x: 130, y: 290 },
  { x: 720, y: 290 },
  { x: 90, y: 200 },
  { x: 760, y: 200 },
];

/** Sample points of the default compass on a phone, in plane units from its left tip. */
const COMPASS_OUTLINE: readonly Point[] = [
  { x: 0, y: 0 },
  { x: DEFAULT_RADIUS, y: 0 },
  { x: -70, y: -80 },
  { x: DEFAULT_RADIUS + 70, y: -80 },
  { x: DEFAULT_RADIUS / 2, y: -120 },
  { x: DEFAULT_RADIUS / 2, y: -220 },
  { x: DEFAULT_RADIUS / 2, y: -320 },
];

const SUFFICIENT_CLEARANCE = 80;

function getClearance(leftTip: Point, elements: readonly DiagramElement[]): number {
  const distances = elements.flatMap((element) =>
    COMPASS_OUTLINE.map((offset) =>
      getDistanceToShape(getShape(element), addPoints(leftTip, offset)),
    ),
  );
  return Math.min(SUFFICIENT_CLEARANCE, ...distances);
}

/** Returns the poses of a new diagram, with the compass clear of `givenElements`. */
export function getDefaultPoses(
  givenElements: readonly DiagramElement[],
  isLeftHanded: boolean,
): InstrumentPoses {
  const leftTip =
    findMinimum(LEFT_TIP_CANDIDATES, (point) => -getClearance(point, givenElements)) ??
    LEFT_TIP_CANDIDATES[0];
  const rightTip = addPoints(leftTip, { x: DEFAULT_RADIUS, y: 0 });
  return {
    ruler: { position: { x: 500, y: 560 }, rotationDeg: 0, isFlipped: false },
    compass: isLeftHanded
      ? { position: rightTip, rotationDeg: 180, radius: DEFAULT_RADIUS, isFlipped: true }
      : { position: leftTip, rotationDeg: 0, radius: DEFAULT_RADIUS, isFlipped: false },
    protractor: { position: { x: 500, y: 610 }, rotationDeg: 0 },
  };
}
