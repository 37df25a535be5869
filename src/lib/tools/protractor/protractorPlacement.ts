import { findMinimum } from '../../collections/findMinimum';
import { getLineRotationDeg, normalizeDeg } from '../../geometry/angle';
import { addPoints, type Point } from '../../geometry/point';
import { getArmDirections } from '../../instruments/protractorReading';
import { getSnapDistance, SNAP_ANGLE_DEG } from '../../snapping/snapDistances';
import { isSnapPoint, snapPosition } from '../../snapping/snapPoints';
import {
  getDragOffset,
  getDragRotationDeg,
  getTwistOffset,
  getTwistRotationDeg,
  isPureTwist,
} from '../gestureMotion';
import {
  type OneFingerGesture,
  type ToolState,
  type TwoFingerGesture,
  updatePose,
} from '../toolState';

/** Sets the pose, snapping the baseline onto an arm at `position` that is in range. */
export function setProtractorPose(
  state: ToolState,
  position: Point,
  rotationDeg: number,
): ToolState {
  const armOffsets = getArmDirections(state.elements, position).map((armDeg) =>
    getLineRotationDeg(rotationDeg, armDeg),
  );
  const offsetDeg = findMinimum(armOffsets, Math.abs, SNAP_ANGLE_DEG) ?? 0;
  return updatePose(state, 'protractor', {
    position,
    rotationDeg: normalizeDeg(rotationDeg + offsetDeg),
  });
}

function translateCenter(state: ToolState, center: Point, offset: Point): Point {
  return snapPosition(state.elements, addPoints(center, offset), getSnapDistance(state.viewport));
}

export function moveProtractor(state: ToolState, gesture: OneFingerGesture): ToolState {
  const { position, rotationDeg } = gesture.snapshot.poses.protractor;
  const center = translateCenter(state, position, getDragOffset(gesture));
  return setProtractorPose(state, center, rotationDeg);
}

export function rotateProtractor(state: ToolState, gesture: OneFingerGesture): ToolState {
  const { position, rotationDeg } = gesture.snapshot.poses.protractor;
  const offsetDeg = getDragRotationDeg(gesture, position);
  if (offsetDeg === undefined) return state;
  return setProtractorPose(state, position, rotationDeg + offsetDeg);
}

export function twistProtractor(state: ToolState, gesture: TwoFingerGesture): ToolState {
  const { position, rotationDeg } = gesture.snapshot.poses.protractor;
  const staysOnVertex = isPureTwist(gesture, position) && isSnapPoint(state.elements, position);
  const center = staysOnVertex
    ? position
    : translateCenter(state, position, getTwistOffset(gesture));
  return setProtractorPose(state, center, rotationDeg + getTwistRotationDeg(gesture));
}
