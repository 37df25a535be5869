import { type Display, getSizeScale } from './display';
import { findHandlePosition, getHandleBounds, getHandleHitRadius } from './handles';
import { getPencilAxis } from './pencil';
import type { RulerPose } from './poses';
import { RULER_LENGTH } from '../../constants/limits';
import { getLineRotationDeg, normalizeDeg } from '../geometry/angle';
import { getDirectionDeg, getDistance, getMidpoint, type Point } from '../geometry/point';
import { fromLocalPoint, type Pose, toLocalPoint } from '../geometry/pose';
import { getNearestPoint, isNearShape } from '../geometry/projection';
import { clipSegment } from '../geometry/rectangle';
import { createSegment, type Segment } from '../geometry/shape';
import {
  getScreenBounds,
  getVisiblePlaneBounds,
  toScreenPoint,
  toScreenPose,
  type Viewport,
} from '../geometry/viewport';

export const RULER_WIDTH_PT = 60;
/** Length of the body beyond each end of the scale. */
export const RULER_OVERHANG_PT = 14;

const HANDLE_DEPTH_PT = 41;
const HANDLE_END_INSET_PT = 8;
/** The handle moves to the other end when it is this close to the pivot. */
const MIN_LEVER_LENGTH_PT = 90;
export const EDGE_ZONE_OUTSIDE_PT = 28;
const EDGE_ZONE_INSIDE_PT = 14;
const PENCIL_LEAN_DEG = 22;

export type RulerPart = 'handle' | 'pencil' | 'edge' | 'body';

/** Screen positions of the ruler's controls, shared by its artwork and its hit test. */
export interface RulerLayout {
  readonly handle: Point;
  /** The middle of the part of the body that is in view. */
  readonly bodyCenter: Point;
  /** Where the pencil's tip rests between strokes. */
  readonly pencilTip: Point;
}

/** Returns the drawing edge in plane units, from the zero mark to the last mark. */
export function getRulerEdge(pose: Pose): Segment {
  return createSegment(
    fromLocalPoint(pose, { x: -RULER_LENGTH / 2, y: 0 }),
    fromLocalPoint(pose, { x: RULER_LENGTH / 2, y: 0 }),
  );
}

/** Returns the pose whose edge is centred on two points, with the scale reading left to right. */
export function getRulerPoseThrough(first: Point, second: Point): Pose {
  const rotationDeg = normalizeDeg(getLineRotationDeg(0, getDirectionDeg(first, second)));
  return { position: getMidpoint(first, second), rotationDeg };
}

/** Returns the sign of local y on the body's side of the edge. */
export function getBodySide(pose: RulerPose): 1 | -1 {
  return pose.isFlipped ? -1 : 1;
}

/** Returns the pencil's screen pose: outside the edge, leaning towards the writing hand. */
export function getRulerPencilPose(pose: RulerPose, display: Display, tip: Point): Pose {
  const leanDeg = display.isLeftHanded ? -PENCIL_LEAN_DEG : PENCIL_LEAN_DEG;
  return { position: tip, rotationDeg: pose.rotationDeg - getBodySide(pose) * (90 - leanDeg) };
}

/** Returns the screen line along the body that the rotation handle slides on. */
function getHandleTrack(pose: RulerPose, viewport: Viewport): Segment {
  const screenPose = toScreenPose(viewport, pose);
  const x = (RULER_LENGTH / 2) * viewport.scale - HANDLE_END_INSET_PT * getSizeScale(viewport);
  const y = getBodySide(pose) * HANDLE_DEPTH_PT * getSizeScale(viewport);
  return createSegment(
    fromLocalPoint(screenPose, { x: -x, y }),
    fromLocalPoint(screenPose, { x, y }),
  );
}

function getPencilRest(pose: RulerPose, viewport: Viewport, pivot: Point | undefined): Point {
  const edge = getRulerEdge(pose);
  const { start, end } = clipSegment(getVisiblePlaneBounds(viewport), edge) ?? edge;
  const visibleEdge = createSegment(toScreenPoint(viewport, start), toScreenPoint(viewport, end));
  const reachableEdge = clipSegment(getHandleBounds(viewport), visibleEdge) ?? visibleEdge;
  return getNearestPoint(reachableEdge, toScreenPoint(viewport, pivot ?? edge.start));
}

/** `pivot` is the point that the edge is attached to, if any, in plane units. */
export function getRulerLayout(pose: RulerPose, display: Display, pivot?: Point): RulerLayout {
  const { viewport, isLeftHanded } = display;
  const track = getHandleTrack(pose, viewport);
  const { start, end } = clipSegment(getHandleBounds(viewport), track) ?? track;
  const [nearEnd, farEnd] = isLeftHanded ? [start, end] : [end, start];

  const screenPivot = toScreenPoint(viewport, pivot ?? pose.position);
  const requiredLength = Math.min(MIN_LEVER_LENGTH_PT, getDistance(farEnd, screenPivot));
  const handleEnd = getDistance(nearEnd, screenPivot) >= requiredLength ? nearEnd : farEnd;

  return {
    handle: findHandlePosition(viewport, handleEnd, handleEnd, [screenPivot]),
    bodyCenter: getMidpoint(start, end),
    pencilTip: getPencilRest(pose, viewport, pivot),
  };
}

export function findRulerPart(
  pose: RulerPose,
  display: Display,
  pivot: Point | undefined,
  screenPoint: Point,
): RulerPart | undefined {
  const { viewport } = display;
  const sizeScale = getSizeScale(viewport);
  const hitRadius = getHandleHitRadius(viewport);
  const { handle, pencilTip } = getRulerLayout(pose, display, pivot);
  if (getDistance(handle, screenPoint) <= hitRadius) return 'handle';

  const localPoint = toLocalPoint(toScreenPose(viewport, pose), screenPoint);
  const depth = localPoint.y * getBodySide(pose);
  const pencilAxis = getPencilAxis(getRulerPencilPose(pose, display, pencilTip), sizeScale);
  // Close to the edge a stroke starts under the finger, even beside the pencil's tip.
  const isClearOfEdge = depth < -EDGE_ZONE_OUTSIDE_PT / 2;
  if (isClearOfEdge && isNearShape(pencilAxis, screenPoint, hitRadius)) return 'pencil';

  const halfLength = (RULER_LENGTH / 2) * viewport.scale + RULER_OVERHANG_PT * sizeScale;
  const isAcross = depth >= -EDGE_ZONE_OUTSIDE_PT && depth <= RULER_WIDTH_PT * sizeScale;
  if (!isAcross || Math.abs(localPoint.x) > halfLength) return undefined;
  return depth <= EDGE_ZONE_INSIDE_PT ? 'edge' : 'body';
}

/** Flips the ruler when its body is out of view and the other side of its edge is not. */
export function flipRulerIntoView(pose: RulerPose, viewport: Viewport): RulerPose {
  const isBodyVisible = (candidate: RulerPose) =>
    clipSegment(getScreenBounds(viewport), getHandleTrack(candidate, viewport)) !== null;
  const flippedPose = { ...pose, isFlipped: !pose.isFlipped };
  return !isBodyVisible(pose) && isBodyVisible(flippedPose) ? flippedPose : pose;
}
