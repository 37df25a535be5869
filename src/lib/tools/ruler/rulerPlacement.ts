import { RULER_LENGTH } from '../../../constants/limits';
import { findMinimum } from '../../collections/findMinimum';
import type { ElementList } from '../../diagram/diagram';
import { getLineRotationDeg, normalizeDeg } from '../../geometry/angle';
import {
  addPoints,
  getDirectionDeg,
  getDistance,
  type Point,
  rotatePoint,
} from '../../geometry/point';
import { fromLocalPoint, type Pose, toLocalPoint } from '../../geometry/pose';
import { clampAlongPath, clampPoint, isOnPlane, PLANE_BOUNDS } from '../../geometry/rectangle';
import { EXACT_DISTANCE } from '../../geometry/scalar';
import { getRulerEdge } from '../../instruments/rulerLayout';
import { findEdgeSnapPoint } from '../../snapping/edgeSnapPoints';
import { getSnapDistance, SNAP_ANGLE_DEG } from '../../snapping/snapDistances';
import {
  getDragOffset,
  getDragRotationDeg,
  getTwistOffset,
  getTwistRotationDeg,
  isPureTwist,
} from '../gestureMotion';
import {
  EMPTY_DRAFT,
  type OneFingerGesture,
  type ToolState,
  type TwoFingerGesture,
  updatePose,
} from '../toolState';

/** Two points that are closer than this, in plane units, do not define a direction. */
export const MIN_ANCHOR_SPACING = 2;

interface Placement {
  readonly pose: Pose;
  readonly anchors: readonly Point[];
}

export function applyPlacement(state: ToolState, { pose, anchors }: Placement): ToolState {
  return {
    ...updatePose(state, 'ruler', pose),
    rulerAnchors: anchors,
    pendingRulerAnchor: null,
    draft: EMPTY_DRAFT,
  };
}

/** Returns `pivot`, and a second snap point if one is exactly on the edge. */
function collectAnchors(elements: ElementList, pose: Pose, pivot: Point): Point[] {
  const second = findEdgeSnapPoint(
    elements,
    getRulerEdge(pose),
    EXACT_DISTANCE,
    (point) => getDistance(point, pivot) >= MIN_ANCHOR_SPACING,
  );
  return second ? [pivot, second] : [pivot];
}

/** Recovers the anchors of a stored pose from the snap points that are exactly on its edge. */
export function findRulerAnchors(elements: ElementList, pose: Pose): Point[] {
  const pivot = findEdgeSnapPoint(elements, getRulerEdge(pose), EXACT_DISTANCE);
  return pivot ? collectAnchors(elements, pose, pivot) : [];
}

/** Rotates about `pivot`, sliding along the edge if the centre would leave the plane. */
function rotatePose(pose: Pose, pivot: Point, offsetDeg: number): Pose {
  return {
    position: clampAlongPath(PLANE_BOUNDS, pivot, rotatePoint(pose.position, pivot, offsetDeg)),
    rotationDeg: normalizeDeg(pose.rotationDeg + offsetDeg),
  };
}

/** Translates by `offset`, then sideways onto a snap point in range of the edge. */
function translateAndAttach(state: ToolState, startPose: Pose, offset: Point): Placement {
  const freePose = {
    ...startPose,
    position: clampPoint(PLANE_BOUNDS, addPoints(startPose.position, offset)),
  };
  const range = getSnapDistance(state.viewport);
  const pivot = findEdgeSnapPoint(state.elements, getRulerEdge(freePose), range);
  if (!pivot) return { pose: freePose, anchors: [] };

  const center = fromLocalPoint(freePose, { x: 0, y: toLocalPoint(freePose, pivot).y });
  const pose = { ...freePose, position: clampAlongPath(PLANE_BOUNDS, pivot, center) };
  return { pose, anchors: collectAnchors(state.elements, pose, pivot) };
}

/** Rotates about `pivot` onto a second snap point in range of the edge, if there is one. */
function alignWithSecondPoint(state: ToolState, pose: Pose, pivot: Point): Placement {
  const getOffsetDeg = (point: Point) =>
    getLineRotationDeg(pose.rotationDeg, getDirectionDeg(pivot, point));
  const second = findEdgeSnapPoint(
    state.elements,
    getRulerEdge(pose),
    getSnapDistance(state.viewport),
    (point) =>
      getDistance(point, pivot) >= MIN_ANCHOR_SPACING &&
      Math.abs(getOffsetDeg(point)) <= SNAP_ANGLE_DEG,
  );
  if (!second) return { pose, anchors: [pivot] };
  return { pose: rotatePose(pose, pivot, getOffsetDeg(second)), anchors: [pivot, second] };
}

/** Slides the zero mark onto an anchor in range, which then becomes the pivot. */
function snapZeroMark(state: ToolState): ToolState {
  const { ruler } = state.poses;
  const getOffset = (anchor: Point) => toLocalPoint(ruler, anchor).x + RULER_LENGTH / 2;
  const range = getSnapDistance(state.viewport);
  const pivot = findMinimum(state.rulerAnchors, (anchor) => Math.abs(getOffset(anchor)), range);
  if (!pivot) return state;

  const position = fromLocalPoint(ruler, { x: getOffset(pivot), y: 0 });
  if (!isOnPlane(position)) return state;
  const anchors = [pivot, ...state.rulerAnchors.filter((anchor) => anchor !== pivot)];
  const placedState = applyPlacement(state, { pose: { ...ruler, position }, anchors });
  return { ...placedState, draft: { snappedValue: 0 } };
}

export function moveRuler(state: ToolState, gesture: OneFingerGesture): ToolState {
  const {
    poses: { ruler },
    rulerAnchors: anchors,
  } = gesture.snapshot;
  const offset = getDragOffset(gesture);
  const { x: along, y: sideways } = toLocalPoint(ruler, addPoints(ruler.position, offset));
  const isSliding = anchors.length > 0 && Math.abs(sideways) <= getSnapDistance(state.viewport);
  if (!isSliding) {
    return snapZeroMark(applyPlacement(state, translateAndAttach(state, ruler, offset)));
  }

  const target = fromLocalPoint(ruler, { x: along, y: 0 });
  const pose = { ...ruler, position: clampAlongPath(PLANE_BOUNDS, ruler.position, target) };
  return snapZeroMark(applyPlacement(state, { pose, anchors }));
}

export function rotateRuler(state: ToolState, gesture: OneFingerGesture): ToolState {
  const { ruler } = gesture.snapshot.poses;
  const [anchor] = gesture.snapshot.rulerAnchors;
  const pivot = anchor ?? ruler.position;
  const offsetDeg = getDragRotationDeg(gesture, pivot);
  if (offsetDeg === undefined) return state;
  const pose = rotatePose(ruler, pivot, offsetDeg);
  const placement = anchor ? alignWithSecondPoint(state, pose, anchor) : { pose, anchors: [] };
  return applyPlacement(state, placement);
}

export function twistRuler(state: ToolState, gesture: TwoFingerGesture): ToolState {
  const { ruler } = gesture.snapshot.poses;
  const [anchor] = gesture.snapshot.rulerAnchors;
  const pose = rotatePose(ruler, anchor ?? ruler.position, getTwistRotationDeg(gesture));
  const placement =
    anchor && isPureTwist(gesture, anchor)
      ? { pose, anchors: [anchor] }
      : translateAndAttach(state, pose, getTwistOffset(gesture));
  const [pivot] = placement.anchors;
  return applyPlacement(
    state,
    pivot ? alignWithSecondPoint(state, placement.pose, pivot) : placement,
  );
}
