import { MAX_COMPASS_RADIUS, MIN_COMPASS_RADIUS } from '../../../constants/limits';
import { findMinimum } from '../../collections/findMinimum';
import { getShape, getUserElements } from '../../diagram/element';
import { normalizeDeg } from '../../geometry/angle';
import { addPoints, getDirectionDeg, getDistance } from '../../geometry/point';
import { clamp } from '../../geometry/scalar';
import { isCircularCurve } from '../../geometry/shape';
import { toPlanePoint } from '../../geometry/viewport';
import { aimCompass, findCompassPart, getPencilTip } from '../../instruments/compassLayout';
import {
  getFineSnapDistance,
  getSnapDistance,
  roundFreeLength,
} from '../../snapping/snapDistances';
import { findSnapPoint, snapPosition } from '../../snapping/snapPoints';
import { getDragOffset, getDragRotationDeg } from '../gestureMotion';
import { type OneFingerGesture, type Tool, type ToolState, updatePose } from '../toolState';

export function clampRadius(radius: number): number {
  return clamp(radius, MIN_COMPASS_RADIUS, MAX_COMPASS_RADIUS);
}

export function moveCompass(state: ToolState, gesture: OneFingerGesture): ToolState {
  const target = addPoints(gesture.snapshot.poses.compass.position, getDragOffset(gesture));
  const position = snapPosition(state.elements, target, getSnapDistance(state.viewport));
  return updatePose(state, 'compass', { position });
}

export function rotateCompass(state: ToolState, gesture: OneFingerGesture): ToolState {
  const { position, rotationDeg } = gesture.snapshot.poses.compass;
  const offsetDeg = getDragRotationDeg(gesture, position);
  if (offsetDeg === undefined) return state;
  return updatePose(state, 'compass', { rotationDeg: normalizeDeg(rotationDeg + offsetDeg) });
}

/** Returns the radius that the compass had, or else that of an earlier arc, if near `distance`. */
function findKnownRadius(snapshot: ToolState, distance: number): number | undefined {
  const findNearest = (radii: number[]) =>
    findMinimum(
      radii,
      (radius) => Math.abs(radius - distance),
      getFineSnapDistance(snapshot.viewport),
    );
  const userArcs = getUserElements(snapshot.elements).map(getShape).filter(isCircularCurve);
  return (
    findNearest([snapshot.poses.compass.radius]) ?? findNearest(userArcs.map((arc) => arc.radius))
  );
}

export function setRadius(state: ToolState, gesture: OneFingerGesture): ToolState {
  if (state.isRadiusLocked) return rotateCompass(state, gesture);

  const { compass } = gesture.snapshot.poses;
  const tip = addPoints(getPencilTip(compass), getDragOffset(gesture));
  const snapPoint = findSnapPoint(state.elements, tip, getSnapDistance(state.viewport), (point) => {
    const radius = getDistance(compass.position, point);
    return radius === clampRadius(radius);
  });
  const distance = getDistance(compass.position, snapPoint ?? tip);
  const rotationDeg = getDirectionDeg(compass.position, snapPoint ?? tip);
  if (snapPoint) {
    const draft = { snapPoints: [snapPoint] };
    return updatePose({ ...state, draft }, 'compass', { radius: distance, rotationDeg });
  }

  const knownRadius = findKnownRadius(gesture.snapshot, distance);
  const radius = knownRadius ?? clampRadius(roundFreeLength(distance, state.viewport));
  const draft = { snappedValue: knownRadius };
  return updatePose({ ...state, draft }, 'compass', { radius, rotationDeg });
}

const DRAG_BY_PART = {
  needleLeg: 'moveCompass',
  pencilLeg: 'setRadius',
  grip: 'sweepArc',
} as const;

export const compassTool: Tool = {
  findDrag(state, origin) {
    const part = findCompassPart(state.poses.compass, state.viewport, origin);
    return part && DRAG_BY_PART[part];
  },

  reduceTap(state, position) {
    const target = toPlanePoint(state.viewport, position);
    const snapPoint = findSnapPoint(state.elements, target, getSnapDistance(state.viewport));
    if (snapPoint) return updatePose(state, 'compass', { position: snapPoint });
    const { compass } = state.poses;
    return updatePose(
      state,
      'compass',
      aimCompass(compass, getDirectionDeg(compass.position, target)),
    );
  },
};
