import { findMinimum } from '../../collections/findMinimum';
import { intersectCurves } from '../../geometry/intersection';
import {
  addPoints,
  getDirectionDeg,
  getDistance,
  getPolarPoint,
  isSamePoint,
  type Point,
} from '../../geometry/point';
import { getDistanceToLine, getNearestPoint } from '../../geometry/projection';
import { clipSegment, PLANE_BOUNDS } from '../../geometry/rectangle';
import { EXACT_DISTANCE } from '../../geometry/scalar';
import { createSegment, type Segment } from '../../geometry/shape';
import { toPlanePoint } from '../../geometry/viewport';
import { getRulerEdge, getRulerLayout } from '../../instruments/rulerLayout';
import {
  getFineSnapDistance,
  getSnapDistance,
  roundFreeLength,
} from '../../snapping/snapDistances';
import { findNearbyCurves, findSnapPoint } from '../../snapping/snapPoints';
import { createShapeDraft } from '../drafts';
import { getDragOffset } from '../gestureMotion';
import type { OneFingerGesture, ToolState } from '../toolState';

/** Returns where a curve passes under the edge close to `position`, so a line can stop on it. */
function findEdgeCrossing(state: ToolState, edge: Segment, position: Point): Point | undefined {
  const range = getFineSnapDistance(state.viewport);
  const crossings = findNearbyCurves(state.elements, position, range).flatMap((curve) =>
    intersectCurves(edge, curve),
  );
  return findMinimum(crossings, (crossing) => getDistance(crossing, position), range);
}

/** Prefers points on the edge. Only a ruler that is not aligned may snap off it. */
function findEndSnap(state: ToolState, edge: Segment, position: Point): Point | undefined {
  const range = getSnapDistance(state.viewport);
  const isOnEdge = (point: Point) => getDistanceToLine(edge, point) <= EXACT_DISTANCE;
  const isAligned = state.rulerAnchors.length === 2;
  return (
    findSnapPoint(state.elements, position, range, isOnEdge) ??
    (isAligned ? undefined : findSnapPoint(state.elements, position, range)) ??
    findEdgeCrossing(state, edge, position)
  );
}

/** Drafts the stroke between the projections of `from` and `to` onto the ruler's edge. */
function draftStroke(state: ToolState, from: Point, to: Point): ToolState {
  const edge = getRulerEdge(state.poses.ruler);
  const freeStart = getNearestPoint(edge, from);
  const freeEnd = getNearestPoint(edge, to);
  const start = state.draft.stroke?.start ?? findEndSnap(state, edge, freeStart) ?? freeStart;
  const snappedEnd = findEndSnap(state, edge, freeEnd);
  const freeLength = roundFreeLength(getDistance(start, freeEnd), state.viewport);
  const end = snappedEnd ?? getPolarPoint(start, freeLength, getDirectionDeg(start, freeEnd));

  const stroke = createSegment(start, end);
  const segment = clipSegment(PLANE_BOUNDS, stroke) ?? stroke;
  const preview = { stroke, snapPoints: snappedEnd ? [snappedEnd] : [] };
  if (isSamePoint(segment.start, segment.end)) return { ...state, draft: preview };
  return { ...state, draft: { ...preview, ...createShapeDraft(segment) } };
}

export function drawAlongEdge(state: ToolState, { pointer }: OneFingerGesture): ToolState {
  const from = toPlanePoint(state.viewport, pointer.origin);
  return draftStroke(state, from, toPlanePoint(state.viewport, pointer.position));
}

export function drawWithPencil(state: ToolState, gesture: OneFingerGesture): ToolState {
  const { pencilTip } = getRulerLayout(state.poses.ruler, state, state.rulerAnchors[0]);
  const from = toPlanePoint(state.viewport, pencilTip);
  return draftStroke(state, from, addPoints(from, getDragOffset(gesture)));
}
