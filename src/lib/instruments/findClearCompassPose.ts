import { aimCompass, getCompassLayout } from './compassLayout';
import type { Display } from './display';
import { getHandleBounds } from './handles';
import { type CompassPose, DEFAULT_POSES } from './poses';
import { createRange } from '../collections/createRange';
import { findMinimum } from '../collections/findMinimum';
import { getDistance, getMidpoint } from '../geometry/point';
import { getDistanceToShape } from '../geometry/projection';
import { clampPoint, insetRectangle } from '../geometry/rectangle';
import type { Shape } from '../geometry/shape';
import { toPlanePoint, type Viewport } from '../geometry/viewport';

const NEEDLE_POSITIONS = createRange(100, 900, 50).flatMap((x) =>
  createRange(200, 700, 50).map((y) => ({ x, y })),
);

// Costs are in screen points of clearance from the figure.
const SUFFICIENT_CLEARANCE_PT = 40;
const OVERFLOW_COST = 3;
const DISPLACEMENT_COST = 0.004;
/** Leaves room round the handles for their first-use labels. */
const AREA_INSET_PT = 8;

function getCost(pose: CompassPose, figure: readonly Shape[], viewport: Viewport): number {
  const { needleTip, pencil, hinge, gripEnd, handles } = getCompassLayout(pose, viewport);
  const tips = [needleTip, pencil.position];
  const outline = [
    ...tips,
    ...tips.map((tip) => getMidpoint(tip, hinge)),
    hinge,
    gripEnd,
    handles.needleLeg,
    handles.pencilLeg,
  ];
  const bounds = insetRectangle(getHandleBounds(viewport), AREA_INSET_PT);
  const overflows = outline.map((point) => getDistance(point, clampPoint(bounds, point)));
  const clearances = outline.flatMap((point) =>
    figure.map(
      (shape) => getDistanceToShape(shape, toPlanePoint(viewport, point)) * viewport.scale,
    ),
  );
  return (
    OVERFLOW_COST * Math.max(...overflows) +
    DISPLACEMENT_COST * getDistance(pose.position, DEFAULT_POSES.compass.position) -
    Math.min(SUFFICIENT_CLEARANCE_PT, ...clearances)
  );
}

/** Returns an upright pose that is wholly in view and as clear of `figure` as the area allows. */
export function findClearCompassPose(
  figure: readonly Shape[],
  { viewport, isLeftHanded }: Display,
): CompassPose {
  const uprightPose = aimCompass(DEFAULT_POSES.compass, isLeftHanded ? 180 : 0);
  const candidates = NEEDLE_POSITIONS.map((position) => ({ ...uprightPose, position }));
  return findMinimum(candidates, (pose) => getCost(pose, figure, viewport)) ?? uprightPose;
}
