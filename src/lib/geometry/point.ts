import { getRotationDeg, normalizeDeg, toDegrees, toRadians } from './angle';
import { EPSILON, interpolate } from './scalar';

/** A position or a displacement. The y axis points down. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

export const ORIGIN: Point = { x: 0, y: 0 };

export function addPoints(a: Point, b: Point): Point {
  return { x: a.x + b.x, y: a.y + b.y };
}

export function subtractPoints(a: Point, b: Point): Point {
  return { x: a.x - b.x, y: a.y - b.y };
}

export function scalePoint(point: Point, factor: number): Point {
  return { x: point.x * factor, y: point.y * factor };
}

export function getDistance(a: Point, b: Point): number {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  return Math.sqrt(dx * dx + dy * dy);
}

export function isSamePoint(a: Point, b: Point): boolean {
  return getDistance(a, b) <= EPSILON;
}

export function interpolatePoints(from: Point, to: Point, fraction: number): Point {
  return { x: interpolate(from.x, to.x, fraction), y: interpolate(from.y, to.y, fraction) };
}

export function getMidpoint(a: Point, b: Point): Point {
  return interpolatePoints(a, b, 0.5);
}

/** Returns the direction from `from` to `to`, in [0, 360). */
export function getDirectionDeg(from: Point, to: Point): number {
  return normalizeDeg(toDegrees(Math.atan2(to.y - from.y, to.x - from.x)));
}

export function getPolarPoint(origin: Point, distance: number, directionDeg: number): Point {
  const radians = toRadians(directionDeg);
  return { x: origin.x + distance * Math.cos(radians), y: origin.y + distance * Math.sin(radians) };
}

export function rotatePoint(point: Point, pivot: Point, rotationDeg: number): Point {
  const cosine = Math.cos(toRadians(rotationDeg));
  const sine = Math.sin(toRadians(rotationDeg));
  const { x, y } = subtractPoints(point, pivot);
  return { x: pivot.x + x * cosine - y * sine, y: pivot.y + x * sine + y * cosine };
}

/** Returns the signed angle at `vertex` from the arm through `from` to the arm through `to`. */
export function getAngleDeg(from: Point, vertex: Point, to: Point): number {
  return getRotationDeg(getDirectionDeg(vertex, from), getDirectionDeg(vertex, to));
}
