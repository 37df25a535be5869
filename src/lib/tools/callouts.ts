import { getHandles } from './getHandles';
import type { CalloutId } from './tips';
import type { ToolState } from './toolState';
import { findMinimum } from '../collections/findMinimum';
import { getRotationDeg } from '../geometry/angle';
import {
  getDirectionDeg,
  getDistance,
  getMidpoint,
  getPolarPoint,
  type Point,
} from '../geometry/point';
import { clampPoint, insetRectangle, type Size } from '../geometry/rectangle';
import { getScreenBounds, toScreenPoint } from '../geometry/viewport';
import { getCompassLayout } from '../instruments/compassLayout';
import { getSizeScale } from '../instruments/display';
import { getPencilAxis } from '../instruments/pencil';
import { getProtractorHandle, getProtractorRadius } from '../instruments/protractorLayout';
import { getBodySide, getRulerLayout, getRulerPencilPose } from '../instruments/rulerLayout';

const ANCHOR_CLEARANCE_PT = 19;
const AREA_MARGIN_PT = 2;
const HANDLE_CLEARANCE_PT = 14;

// Costs are in degrees away from the preferred direction.
const OVERFLOW_COST = 2;
const COVERED_HANDLE_COST = 360;

/** A first-use label for the control at `anchor`, preferably on the side towards `directionDeg`. */
export interface Callout {
  readonly id: CalloutId;
  readonly anchor: Point;
  readonly directionDeg: number;
}

function getCompassCallouts({ poses: { compass }, viewport }: ToolState): Callout[] {
  const { handles, hinge, gripEnd } = getCompassLayout(compass, viewport);
  const upDeg = getDirectionDeg(hinge, gripEnd);
  return [
    { id: 'compassMove', anchor: handles.needleLeg, directionDeg: compass.rotationDeg + 180 },
    { id: 'compassRadius', anchor: handles.pencilLeg, directionDeg: compass.rotationDeg },
    { id: 'compassDraw', anchor: handles.grip, directionDeg: upDeg },
  ];
}

function getRulerCallouts(state: ToolState): Callout[] {
  const { ruler } = state.poses;
  const { handle, bodyCenter, pencilTip } = getRulerLayout(ruler, state, state.rulerAnchors[0]);
  const pencil = getPencilAxis(
    getRulerPencilPose(ruler, state, pencilTip),
    getSizeScale(state.viewport),
  );
  const bodyDirectionDeg = ruler.rotationDeg + getBodySide(ruler) * 90;
  return [
    { id: 'rulerMove', anchor: bodyCenter, directionDeg: ruler.rotationDeg + 180 },
    { id: 'rulerRotate', anchor: handle, directionDeg: bodyDirectionDeg },
    {
      id: 'rulerDraw',
      anchor: getMidpoint(pencil.start, pencil.end),
      directionDeg: ruler.rotationDeg,
    },
  ];
}

function getProtractorCallouts(state: ToolState): Callout[] {
  const { protractor } = state.poses;
  const center = toScreenPoint(state.viewport, protractor.position);
  const upDeg = protractor.rotationDeg - 90;
  const scaleTop = getPolarPoint(
    center,
    getProtractorRadius(state.viewport) - ANCHOR_CLEARANCE_PT / 2,
    upDeg,
  );
  return [
    { id: 'protractorMove', anchor: center, directionDeg: upDeg + 180 },
    {
      id: 'protractorRotate',
      anchor: getProtractorHandle(protractor, state),
      directionDeg: upDeg + 180,
    },
    { id: 'protractorMark', anchor: scaleTop, directionDeg: upDeg },
  ];
}

export function getCallouts(state: ToolState): Callout[] {
  if (state.tool === 'compass') return getCompassCallouts(state);
  if (state.tool === 'ruler') return getRulerCallouts(state);
  return state.tool === 'protractor' ? getProtractorCallouts(state) : [];
}

/** Returns the top left corner for a label of `size`, on the best of its anchor's four sides. */
export function getCalloutPosition(
  { anchor, directionDeg }: Callout,
  size: Size,
  state: ToolState,
): Point {
  const { viewport } = state;
  const handles = getHandles(state);
  const halfWidth = size.width / 2;
  const halfHeight = size.height / 2;
  const bounds = insetRectangle(
    getScreenBounds(viewport),
    halfWidth + AREA_MARGIN_PT,
    halfHeight + AREA_MARGIN_PT,
  );
  const candidates = [90, 270, 0, 180].map((sideDeg) => {
    const distance =
      ANCHOR_CLEARANCE_PT * getSizeScale(viewport) + (sideDeg % 180 === 0 ? halfWidth : halfHeight);
    const preferredCenter = getPolarPoint(anchor, distance, sideDeg);
    const center = clampPoint(bounds, preferredCenter);
    const coveredHandles = handles.filter(
      ({ position }) =>
        Math.abs(position.x - center.x) < halfWidth + HANDLE_CLEARANCE_PT &&
        Math.abs(position.y - center.y) < halfHeight + HANDLE_CLEARANCE_PT,
    );
    const cost =
      COVERED_HANDLE_COST * coveredHandles.length +
      OVERFLOW_COST * getDistance(center, preferredCenter) +
      Math.abs(getRotationDeg(directionDeg, sideDeg));
    return { center, cost };
  });
  const center = findMinimum(candidates, ({ cost }) => cost)?.center ?? anchor;
  return { x: center.x - halfWidth, y: center.y - halfHeight };
}
