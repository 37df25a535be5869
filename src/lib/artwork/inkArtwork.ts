import { type Artwork, createPath, type PathStyle } from './artwork';
import { buildShape } from './pathData';
import { memoizeByIdentity } from '../collections/memoize';
import { isCircularCurve, isCurve, isPointShape, isSegment, type Shape } from '../geometry/shape';
import type { Viewport } from '../geometry/viewport';
import { type Display, getInkScale } from '../instruments/display';

const SEGMENT_WIDTH_PT = 2;
const ARC_WIDTH_PT = 1.4;
const POINT_DIAMETER_PT = 7;
const HALO_WIDTH_PT = 9;
const HALO_STYLE = { strokeOpacity: 0.18 };

export interface Ink {
  readonly viewport: Viewport;
  readonly inkScale: number;
  readonly color: string;
}

export function getInk(display: Display, color: string): Ink {
  return { viewport: display.viewport, inkScale: getInkScale(display), color };
}

/** Cached for each viewport, so adding one element does not rebuild the paths of the others. */
const getSubpathBuilder = memoizeByIdentity((viewport: Viewport) =>
  memoizeByIdentity((shape: Shape) => buildShape(shape, viewport)),
);

function strokeShapes(
  shapes: readonly Shape[],
  ink: Ink,
  width: number,
  style?: PathStyle,
): Artwork {
  if (shapes.length === 0) return [];
  const pathData = shapes.map(getSubpathBuilder(ink.viewport)).join('');
  return [createPath(pathData, { stroke: ink.color, strokeWidth: width * ink.inkScale, ...style })];
}

/** Draws `shapes` with one path for each of arcs, segments and points. */
export function buildInkArtwork(
  shapes: readonly Shape[],
  ink: Ink,
  curveStyle?: PathStyle,
): Artwork {
  return [
    ...strokeShapes(shapes.filter(isCircularCurve), ink, ARC_WIDTH_PT, curveStyle),
    ...strokeShapes(shapes.filter(isSegment), ink, SEGMENT_WIDTH_PT, curveStyle),
    ...strokeShapes(shapes.filter(isPointShape), ink, POINT_DIAMETER_PT),
  ];
}

/** Draws `shapes` over a translucent halo of the same colour. */
export function buildHighlightArtwork(
  shapes: readonly Shape[],
  ink: Ink,
  curveStyle?: PathStyle,
): Artwork {
  return [
    ...strokeShapes(shapes.filter(isCurve), ink, HALO_WIDTH_PT, HALO_STYLE),
    ...strokeShapes(shapes.filter(isPointShape), ink, 2 * HALO_WIDTH_PT, HALO_STYLE),
    ...buildInkArtwork(shapes, ink, curveStyle),
  ];
}
