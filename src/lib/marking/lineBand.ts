import {
  getCrossProduct,
  getDotProduct,
  type Point,
  scalePoint,
  subtractPoints,
} from '../geometry/point';
import { clamp, interpolate } from '../geometry/scalar';
import { type Curve, getSegmentLength, type Segment } from '../geometry/shape';

/** The stretch of a line, as distances along it, over which `curve` is close to it. */
export interface BandInterval {
  readonly curve: Curve;
  readonly start: number;
  readonly end: number;
}

type Range = [start: number, end: number];

/** `from` and `to` are in the line's coordinates, where the band is |y| <= `halfWidth`. */
function getSegmentRanges(from: Point, to: Point, halfWidth: number): Range[] {
  if (Math.min(from.y, to.y) > halfWidth || Math.max(from.y, to.y) < -halfWidth) return [];
  const getX = (y: number) =>
    interpolate(from.x, to.x, clamp((y - from.y) / (to.y - from.y), 0, 1));
  const ends = from.y === to.y ? [from.x, to.x] : [getX(-halfWidth), getX(halfWidth)];
  return [[Math.min(...ends), Math.max(...ends)]];
}

function getCircleRanges(center: Point, radius: number, halfWidth: number): Range[] {
  const distance = Math.abs(center.y);
  if (distance - halfWidth > radius) return [];
  const getHalfChord = (offset: number) => Math.sqrt(Math.max(0, radius ** 2 - offset ** 2));
  const outer = getHalfChord(Math.max(0, distance - halfWidth));
  const inner = getHalfChord(distance + halfWidth);
  return [
    [center.x - outer, center.x - inner],
    [center.x + inner, center.x + outer],
  ];
}

/**
 * Returns where each curve is within `halfWidth` of the infinite line through `line`, sorted by
 * start. Two curves can cross in that band only where their intervals overlap.
 */
export function getBandIntervals(
  line: Segment,
  curves: readonly Curve[],
  halfWidth: number,
): BandInterval[] {
  const direction = scalePoint(subtractPoints(line.end, line.start), 1 / getSegmentLength(line));
  const toLineCoordinates = (point: Point): Point => {
    const offset = subtractPoints(point, line.start);
    return { x: getDotProduct(direction, offset), y: getCrossProduct(direction, offset) };
  };
  const getRanges = (curve: Curve) =>
    curve.type === 'segment'
      ? getSegmentRanges(toLineCoordinates(curve.start), toLineCoordinates(curve.end), halfWidth)
      : getCircleRanges(toLineCoordinates(curve.center), curve.radius, halfWidth);

  return curves
    .flatMap((curve) => getRanges(curve).map(([start, end]) => ({ curve, start, end })))
    .sort((a, b) => a.start - b.start);
}
