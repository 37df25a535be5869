import { aimCompass, getCompassLayout } from './compassLayout';
import type { Display } from './display';
import { getHandleBounds } from './handles';
import { getPencilAxis } from './pencil';
import { type CompassPose, DEFAULT_POSES } from './poses';
import { PLANE_HEIGHT, PLANE_WIDTH } from '../../constants/limits';
import { createRange } from '../collections/createRange';
import { findMinimum } from '../collections/findMinimum';
import { addPoints, getDistance, getMidpoint, type Point, subtractPoints } from '../geometry/point';
import { getDistanceToShape } from '../geometry/projection';
import { clampPoint, isOnPlane, type Rectangle } from '../geometry/rectangle';
import type { Shape } from '../geometry/shape';
import { toPlanePoint, type Viewport } from '../geometry/viewport';

const GRID_STEP = 100;
const GRID_POINTS = createRange(GRID_STEP, PLANE_WIDTH - GRID_STEP, GRID_STEP).flatMap((x) =>
  createRange(GRID_STEP, PLANE_HEIGHT, GRID_STEP).map((y) => ({ x, y })),
);
/** An upright compass here is wholly in view, so none of its handles is displaced. */
const SAMPLE_POSITION: Point = { x: 500, y: 700 };
const SUFFICIENT_CLEARANCE_PT = 40;
const DISPLACEMENT_COST = 0.1;

/** Returns points spread over the compass, in plane units from its needle. */
function getOutline(pose: CompassPose, viewport: Viewport): Point[] {
  const layout = getCompassLayout({ ...pose, position: SAMPLE_POSITION }, viewport);
  const { needleTip, needleJoint, hinge, handles } = layout;
  const { start, end } = getPencilAxis(layout.pencil, layout.sizeScale);
  return [
    needleTip,
    getMidpoint(needleJoint, hinge),
    getMidpoint(needleJoint, layout.pencilJoint),
    hinge,
    start,
    end,
    ...Object.values(handles),
  ].map((point) => subtractPoints(toPlanePoint(viewport, point), SAMPLE_POSITION));
}

/** Returns the needle positions at which the top and the sides of `outline` are within reach. */
function getNeedleBounds(outline: readonly Point[], viewport: Viewport): Rectangle {
  const { left, top, right } = getHandleBounds(viewport);
  const topLeft = toPlanePoint(viewport, { x: left, y: top });
  const topRight = toPlanePoint(viewport, { x: right, y: top });
  return {
    left: topLeft.x - Math.min(...outline.map(({ x }) => x)),
    top: topLeft.y - Math.min(...outline.map(({ y }) => y)),
    right: topRight.x - Math.max(...outline.map(({ x }) => x)),
    bottom: PLANE_HEIGHT,
  };
}

/** Returns an upright pose that is wholly in view and as clear of `figure` as the area allows. */
export function findClearCompassPose(
  figure: readonly Shape[],
  { viewport, isLeftHanded }: Display,
): CompassPose {
  const pose = aimCompass(DEFAULT_POSES.compass, isLeftHanded ? 180 : 0);
  const outline = getOutline(pose, viewport);
  const needleBounds = getNeedleBounds(outline, viewport);

  const getShortfall = (point: Point) =>
    Math.max(
      0,
      ...figure.map(
        (shape) => SUFFICIENT_CLEARANCE_PT - getDistanceToShape(shape, point) * viewport.scale,
      ),
    );
  const getCost = (needle: Point) =>
    outline.reduce(
      (cost, offset) => cost + getShortfall(addPoints(needle, offset)) ** 2,
      DISPLACEMENT_COST * getDistance(needle, pose.position),
    );

  const candidates = GRID_POINTS.map((point) => clampPoint(needleBounds, point)).filter(isOnPlane);
  return { ...pose, position: findMinimum(candidates, getCost) ?? pose.position };
}
