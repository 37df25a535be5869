import { setProtractorPose } from './protractorPlacement';
import { getGivenElements } from '../../diagram/element';
import { getRotationDeg } from '../../geometry/angle';
import {
  getDirectionDeg,
  getPolarPoint,
  interpolatePoints,
  isSamePoint,
  type Point,
} from '../../geometry/point';
import {
  clampAlongPath,
  containsPoint,
  insetRectangle,
  PLANE_BOUNDS,
} from '../../geometry/rectangle';
import { clamp } from '../../geometry/scalar';
import { toPlanePoint } from '../../geometry/viewport';
import { findProtractorPart, getProtractorRadius } from '../../instruments/protractorLayout';
import { getScaleAngle } from '../../instruments/protractorReading';
import { getSnapDistance } from '../../snapping/snapDistances';
import { findSnapPoint } from '../../snapping/snapPoints';
import { createPointDraft } from '../drafts';
import type { Draft, OneFingerGesture, Tool, ToolState } from '../toolState';

/** A mark at or beyond the plane's boundary moves to this fraction of the way there. */
const INSIDE_FRACTION = 0.92;

/** Drafts the point at the rim for `degrees`, counted from the arm under the baseline. */
export function createAngleMarkDraft(state: ToolState, degrees: number): Draft {
  const {
    elements,
    viewport,
    poses: { protractor },
  } = state;
  const center = protractor.position;
  const markedAngle = getScaleAngle(protractor, elements, degrees);
  const radius = getProtractorRadius(viewport) / viewport.scale;
  const rimPoint = getPolarPoint(center, radius, markedAngle.startDeg + markedAngle.sweepDeg);
  const point = containsPoint(insetRectangle(PLANE_BOUNDS, getSnapDistance(viewport)), rimPoint)
    ? rimPoint
    : interpolatePoints(center, clampAlongPath(PLANE_BOUNDS, center, rimPoint), INSIDE_FRACTION);
  if (isSamePoint(point, center)) return { rejection: 'outsidePlane' };
  return { ...createPointDraft(elements, point), markedAngle, snappedValue: degrees };
}

function markAngleAt(state: ToolState, screenPoint: Point): ToolState {
  const { protractor } = state.poses;
  const directionDeg = getDirectionDeg(
    protractor.position,
    toPlanePoint(state.viewport, screenPoint),
  );
  const { startDeg, sweepDeg } = getScaleAngle(protractor, state.elements, 90);
  const degreesPast90 = Math.sign(sweepDeg) * getRotationDeg(startDeg + sweepDeg, directionDeg);
  const degrees = clamp(Math.round(90 + degreesPast90), 0, 180);
  return { ...state, markAngleDeg: degrees, draft: createAngleMarkDraft(state, degrees) };
}

export function markAngle(state: ToolState, { pointer }: OneFingerGesture): ToolState {
  return markAngleAt(state, pointer.position);
}

const DRAG_BY_PART = {
  handle: 'rotateProtractor',
  scale: 'markAngle',
  body: 'moveProtractor',
} as const;

export const protractorTool: Tool = {
  findDrag(state, origin) {
    const part = findProtractorPart(state.poses.protractor, state, origin);
    return part && DRAG_BY_PART[part];
  },

  reduceTap(state, position) {
    const {
      elements,
      viewport,
      poses: { protractor },
    } = state;
    const isOnScale = findProtractorPart(protractor, state, position) === 'scale';
    // User points collect along the scale, so there only given points take the tap.
    const targets = isOnScale ? getGivenElements(elements) : elements;
    const center = findSnapPoint(
      targets,
      toPlanePoint(viewport, position),
      getSnapDistance(viewport),
    );
    if (center) return setProtractorPose(state, center, protractor.rotationDeg);
    return isOnScale ? markAngleAt(state, position) : state;
  },
};
