import { findMinimum } from '../collections/findMinimum';
import type { ElementList } from '../diagram/diagram';
import { getLineRotationDeg, getRotationDeg } from '../geometry/angle';
import { getDirectionDeg, getDistance, type Point } from '../geometry/point';
import type { Pose } from '../geometry/pose';
import { EXACT_DISTANCE } from '../geometry/scalar';
import { getDefiningPoints, isSegment } from '../geometry/shape';
import { findNearbyCurves, isSnapPoint } from '../snapping/snapPoints';

const MIN_ARM_LENGTH = 5;
const SAME_DIRECTION_DEG = 0.05;

/** An angle at the protractor's centre, from `startDeg` through the signed `sweepDeg`. */
export interface AngleReading {
  readonly startDeg: number;
  readonly sweepDeg: number;
}

function isSameDirection(aDeg: number, bDeg: number): boolean {
  return Math.abs(getRotationDeg(aDeg, bDeg)) <= SAME_DIRECTION_DEG;
}

/** Returns the direction of every segment part that leaves `vertex`. */
export function getArmDirections(elements: ElementList, vertex: Point): number[] {
  return findNearbyCurves(elements, vertex, EXACT_DISTANCE)
    .filter(isSegment)
    .flatMap(getDefiningPoints)
    .filter((end) => getDistance(vertex, end) >= MIN_ARM_LENGTH)
    .map((end) => getDirectionDeg(vertex, end));
}

/**
 * Returns the angle of `degrees` on the scale whose zero lies on an arm. With an arm under both
 * ends of the baseline, or under neither, it uses the inner scale, which starts at local +x.
 */
export function getScaleAngle(pose: Pose, elements: ElementList, degrees: number): AngleReading {
  const arms = getArmDirections(elements, pose.position);
  const hasArmAt = (directionDeg: number) => arms.some((arm) => isSameDirection(arm, directionDeg));
  const usesOuterScale = hasArmAt(pose.rotationDeg + 180) && !hasArmAt(pose.rotationDeg);
  return usesOuterScale
    ? { startDeg: pose.rotationDeg + 180, sweepDeg: degrees }
    : { startDeg: pose.rotationDeg, sweepDeg: -degrees };
}

/**
 * Returns the live reading while the centre is on a vertex: from an arm under the baseline to the
 * next arm, or else from the baseline to the nearest arm.
 */
export function getAngleReading(pose: Pose, elements: ElementList): AngleReading | undefined {
  const arms = getArmDirections(elements, pose.position);
  if (arms.length === 0 || !isSnapPoint(elements, pose.position)) return undefined;

  const { startDeg, sweepDeg: discSweepDeg } = getScaleAngle(pose, elements, 180);
  const otherArms = arms.filter((arm) => !isSameDirection(arm, startDeg));
  if (otherArms.length < arms.length) {
    const sweeps = otherArms.map((arm) =>
      isSameDirection(arm, startDeg + 180) ? discSweepDeg : getRotationDeg(startDeg, arm),
    );
    const sweepsUnderDisc = sweeps.filter((sweep) => Math.sign(sweep) === Math.sign(discSweepDeg));
    const sweepDeg = findMinimum(sweepsUnderDisc, Math.abs) ?? findMinimum(sweeps, Math.abs) ?? 0;
    return { startDeg, sweepDeg };
  }

  const readings = arms.map((arm) => {
    const sweepDeg = getLineRotationDeg(startDeg, arm);
    return { startDeg: arm - sweepDeg, sweepDeg };
  });
  return findMinimum(readings, (reading) => Math.abs(reading.sweepDeg));
}
