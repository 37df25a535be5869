import { getPolarPoint, type Point } from '../geometry/point';
import type { Rectangle } from '../geometry/rectangle';
import { interpolate } from '../geometry/scalar';
import { getAngleRange, getDefiningPoints, type Shape } from '../geometry/shape';
import { toScreenPoint, type Viewport } from '../geometry/viewport';

/** A longer arc command drifts by several units once its endpoints are rounded. */
const MAX_ARC_COMMAND_DEG = 90;
/** Not zero, because a renderer may drop a subpath of no length. */
const DOT_LENGTH_PT = 0.05;

function formatNumber(value: number): number {
  if (!Number.isFinite(value)) throw new RangeError(`Path value must be finite, got ${value}`);
  return Math.round(value * 100) / 100;
}

function formatPoint({ x, y }: Point): string {
  return `${formatNumber(x)} ${formatNumber(y)}`;
}

function formatArcCommand(radius: number, end: Point, isClockwise: boolean): string {
  const radii = formatPoint({ x: radius, y: radius });
  return `A${radii} 0 0 ${isClockwise ? 1 : 0} ${formatPoint(end)}`;
}

export function buildPolyline(...points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function buildPolygon(...points: Point[]): string {
  return `${buildPolyline(...points)}Z`;
}

export function buildArc(center: Point, radius: number, startDeg: number, endDeg: number): string {
  const commandCount = Math.ceil(Math.abs(endDeg - startDeg) / MAX_ARC_COMMAND_DEG);
  let pathData = buildPolyline(getPolarPoint(center, radius, startDeg));
  for (let index = 1; index <= commandCount; index += 1) {
    const end = getPolarPoint(center, radius, interpolate(startDeg, endDeg, index / commandCount));
    pathData += formatArcCommand(radius, end, endDeg > startDeg);
  }
  return pathData;
}

export function buildCircle(center: Point, radius: number): string {
  return `${buildArc(center, radius, 0, 360)}Z`;
}

export function buildSector(
  center: Point,
  radius: number,
  startDeg: number,
  endDeg: number,
): string {
  return `${buildArc(center, radius, startDeg, endDeg)}L${formatPoint(center)}Z`;
}

export function buildRoundedRectangle(bounds: Rectangle, cornerRadius: number): string {
  const left = bounds.left + cornerRadius;
  const top = bounds.top + cornerRadius;
  const right = bounds.right - cornerRadius;
  const bottom = bounds.bottom - cornerRadius;
  return buildOutline(
    buildArc({ x: left, y: top }, cornerRadius, 180, 270),
    buildArc({ x: right, y: top }, cornerRadius, 270, 360),
    buildArc({ x: right, y: bottom }, cornerRadius, 0, 90),
    buildArc({ x: left, y: bottom }, cornerRadius, 90, 180),
  );
}

/** Joins open subpaths end to start with straight lines, and closes the result. */
export function buildOutline(...subpaths: string[]): string {
  return `M${subpaths.map((subpath) => subpath.slice(1)).join('L')}Z`;
}

/** Builds the screen path of a shape given in plane units. A point's round cap makes its dot. */
export function buildShape(shape: Shape, viewport: Viewport): string {
  const origin = toScreenPoint(viewport, getDefiningPoints(shape)[0]);
  if (shape.type === 'point') {
    return buildPolyline(origin, { ...origin, x: origin.x + DOT_LENGTH_PT });
  }
  if (shape.type === 'segment') return buildPolyline(origin, toScreenPoint(viewport, shape.end));
  return buildArc(origin, shape.radius * viewport.scale, ...getAngleRange(shape));
}
