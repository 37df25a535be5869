import { type Artwork, createPath, type PathStyle } from './artwork';
import { buildCircle, buildCurve } from './pathData';
import { isCircularCurve, isCurve, isPointShape, isSegment, type Shape } from '../geometry/shape';
import { toScreenPoint, type Viewport } from '../geometry/viewport';
import { type Display, getInkScale } from '../instruments/display';

const SEGMENT_WIDTH_PT = 2;
const ARC_WIDTH_PT = 1.4;
const POINT_RADIUS_PT = 3.5;
const HALO_WIDTH_PT = 9;
const HALO_OPACITY = 0.18;

export interface Ink {
  readonly viewport: Viewport;
  readonly inkScale: number;
  readonly color: string;
}

export function getInk(display: Display, color: string): Ink {
  return { viewport: display.viewport, inkScale: getInkScale(display), color };
}

function buildShapes(
  shapes: readonly Shape[],
  viewport: Viewport,
  style: PathStyle,
  pointRadius = 0,
): Artwork {
  const subpaths = shapes.map((shape) =>
    isCurve(shape)
      ? buildCurve(shape, viewport)
      : buildCircle(toScreenPoint(viewport, shape.position), pointRadius),
  );
  return subpaths.length > 0 ? [createPath(subpaths.join(''), style)] : [];
}

/** Draws `shapes` with one path for each of arcs, segments and points. */
export function buildInkArtwork(
  shapes: readonly Shape[],
  { viewport, inkScale, color }: Ink,
  curveStyle: PathStyle = {},
): Artwork {
  const getStyle = (width: number) => ({
    stroke: color,
    strokeWidth: width * inkScale,
    ...curveStyle,
  });
  return [
    ...buildShapes(shapes.filter(isCircularCurve), viewport, getStyle(ARC_WIDTH_PT)),
    ...buildShapes(shapes.filter(isSegment), viewport, getStyle(SEGMENT_WIDTH_PT)),
    ...buildShapes(
      shapes.filter(isPointShape),
      viewport,
      { fill: color },
      POINT_RADIUS_PT * inkScale,
    ),
  ];
}

/** Draws `shapes` over a translucent halo of the same colour. */
export function buildHighlightArtwork(
  shapes: readonly Shape[],
  ink: Ink,
  curveStyle?: PathStyle,
): Artwork {
  const { viewport, color } = ink;
  const width = HALO_WIDTH_PT * ink.inkScale;
  const curveHalo = { stroke: color, strokeWidth: width, strokeOpacity: HALO_OPACITY };
  const pointHalo = { fill: color, fillOpacity: HALO_OPACITY };
  return [
    ...buildShapes(shapes.filter(isCurve), viewport, curveHalo),
    ...buildShapes(shapes.filter(isPointShape), viewport, pointHalo, width),
    ...buildInkArtwork(shapes, ink, curveStyle),
  ];
}
