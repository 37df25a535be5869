import { ORIGIN, type Point, scalePoint, subtractPoints } from './point';
import type { Pose } from './pose';
import { getRectangleCenter, PLANE_BOUNDS, type Rectangle, type Size } from './rectangle';
import { clamp } from './scalar';
import { MAX_ZOOM, MIN_ZOOM, PLANE_HEIGHT, PLANE_WIDTH } from '../../constants/limits';

/** Maps plane units to the points of a drawing area: screen = offset + plane × scale. */
export interface Viewport extends Size {
  readonly scale: number;
  readonly offset: Point;
}

const PLANE_MARGIN_PT = 8;
/** Stops a crop from magnifying a single point or a flat figure without limit. */
const MIN_CROP_LENGTH = 200;

function getFitScale(size: Size, { left, top, right, bottom }: Rectangle): number {
  const getAxisScale = (screenLength: number, planeLength: number) =>
    Math.max(1, screenLength - 2 * PLANE_MARGIN_PT) / Math.max(MIN_CROP_LENGTH, planeLength);
  return Math.min(getAxisScale(size.width, right - left), getAxisScale(size.height, bottom - top));
}

/** Centres a plane that fits the area; otherwise stops its edge at the area's margin. */
function constrainOffset(offset: number, planeLength: number, areaLength: number): number {
  const spareLength = areaLength - planeLength;
  const minOffset = Math.min(spareLength / 2, spareLength - PLANE_MARGIN_PT);
  const maxOffset = Math.max(spareLength / 2, PLANE_MARGIN_PT);
  return clamp(offset, minOffset, maxOffset);
}

/** Shows `bounds`, centred. The size is truncated because native SVG views truncate theirs. */
export function createCroppedViewport(size: Size, bounds: Rectangle): Viewport {
  const width = Math.floor(size.width);
  const height = Math.floor(size.height);
  const scale = getFitScale({ width, height }, bounds);
  const center = scalePoint(getRectangleCenter(bounds), scale);
  return { width, height, scale, offset: subtractPoints({ x: width / 2, y: height / 2 }, center) };
}

export function createFittedViewport(size: Size): Viewport {
  return createCroppedViewport(size, PLANE_BOUNDS);
}

export function getZoom(viewport: Viewport): number {
  return viewport.scale / getFitScale(viewport, PLANE_BOUNDS);
}

export function isZoomed(viewport: Viewport): boolean {
  return getZoom(viewport) > MIN_ZOOM;
}

/** Returns the viewport at `zoom` that shows `planePoint` as near to `screenPoint` as allowed. */
export function anchorViewport(
  viewport: Viewport,
  planePoint: Point,
  screenPoint: Point,
  zoom = getZoom(viewport),
): Viewport {
  const scale = getFitScale(viewport, PLANE_BOUNDS) * clamp(zoom, MIN_ZOOM, MAX_ZOOM);
  const { x, y } = subtractPoints(screenPoint, scalePoint(planePoint, scale));
  const offset = {
    x: constrainOffset(x, PLANE_WIDTH * scale, viewport.width),
    y: constrainOffset(y, PLANE_HEIGHT * scale, viewport.height),
  };
  return { ...viewport, scale, offset };
}

export function toScreenPoint({ scale, offset }: Viewport, point: Point): Point {
  return { x: offset.x + point.x * scale, y: offset.y + point.y * scale };
}

export function toPlanePoint({ scale, offset }: Viewport, point: Point): Point {
  return { x: (point.x - offset.x) / scale, y: (point.y - offset.y) / scale };
}

export function toScreenPose(viewport: Viewport, pose: Pose): Pose {
  return { position: toScreenPoint(viewport, pose.position), rotationDeg: pose.rotationDeg };
}

export function getScreenBounds({ width, height }: Size): Rectangle {
  return { left: 0, top: 0, right: width, bottom: height };
}

/** Returns the part of the plane that is in view, in plane units. */
export function getVisiblePlaneBounds(viewport: Viewport): Rectangle {
  const topLeft = toPlanePoint(viewport, ORIGIN);
  const bottomRight = toPlanePoint(viewport, { x: viewport.width, y: viewport.height });
  return {
    left: Math.max(0, topLeft.x),
    top: Math.max(0, topLeft.y),
    right: Math.min(PLANE_WIDTH, bottomRight.x),
    bottom: Math.min(PLANE_HEIGHT, bottomRight.y),
  };
}
