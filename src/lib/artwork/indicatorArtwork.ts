import { createGroup, createPath, createText, type GroupNode, type PathNode } from './artwork';
import { buildCircle, buildRoundedRectangle } from './pathData';
import { colors, typeScale } from '../../constants/theme';
import { ORIGIN, type Point } from '../geometry/point';
import { clampPoint, insetRectangle } from '../geometry/rectangle';
import { getScreenBounds, toScreenPoint } from '../geometry/viewport';
import { type Display, getInkScale } from '../instruments/display';

const SNAP_RING_RADIUS_PT = 10;
const READOUT_HALF_HEIGHT_PT = 13;
const READOUT_CHARACTER_WIDTH_PT = 8;

export function buildSnapRing(planePoint: Point, display: Display): PathNode {
  const inkScale = getInkScale(display);
  const ring = buildCircle(
    toScreenPoint(display.viewport, planePoint),
    SNAP_RING_RADIUS_PT * inkScale,
  );
  return createPath(ring, {
    fill: colors.snap,
    fillOpacity: 0.2,
    stroke: colors.snap,
    strokeWidth: 1.5 * inkScale,
  });
}

/** Draws a measurement in a dark pill at `screenPoint`, kept inside the drawing area. */
export function buildReadout(text: string, screenPoint: Point, display: Display): GroupNode {
  const inkScale = getInkScale(display);
  const halfHeight = READOUT_HALF_HEIGHT_PT;
  const halfWidth = (text.length * READOUT_CHARACTER_WIDTH_PT) / 2 + 10;
  const area = insetRectangle(
    getScreenBounds(display.viewport),
    halfWidth * inkScale,
    halfHeight * inkScale,
  );
  const pill = { left: -halfWidth, top: -halfHeight, right: halfWidth, bottom: halfHeight };
  const children = [
    createPath(buildRoundedRectangle(pill, halfHeight), { fill: colors.text }),
    createText(text, ORIGIN, {
      font: 'medium',
      fontSize: typeScale.caption.fontSize,
      fill: colors.textInverse,
    }),
  ];
  return createGroup(
    { position: clampPoint(area, screenPoint), rotationDeg: 0 },
    children,
    inkScale,
  );
}
