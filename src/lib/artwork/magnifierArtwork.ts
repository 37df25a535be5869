import { type Artwork, createGroup, createPath } from './artwork';
import { buildFigureArtwork } from './elementArtwork';
import { buildCircle, buildPolyline } from './pathData';
import { buildInstrumentArtwork } from './toolArtwork';
import { colors } from '../../constants/theme';
import { getShape } from '../diagram/element';
import { getPolarPoint, type Point, scalePoint, subtractPoints } from '../geometry/point';
import { isNearShape } from '../geometry/projection';
import { clampPoint, containsPoint, insetRectangle } from '../geometry/rectangle';
import { getScreenBounds, toScreenPoint } from '../geometry/viewport';
import type { Display } from '../instruments/display';
import type { ToolState } from '../tools/toolState';

export const MAGNIFIER_RADIUS_PT = 50;

const MAGNIFICATION = 2;
const INK_SCALE = 0.6;
const FINGER_CLEARANCE_PT = 88;
const LENS_CENTER: Point = { x: MAGNIFIER_RADIUS_PT, y: MAGNIFIER_RADIUS_PT };

const LENS_MARKINGS: Artwork = [
  createPath(
    [0, 90, 180, 270]
      .map((degrees) =>
        buildPolyline(
          getPolarPoint(LENS_CENTER, 7, degrees),
          getPolarPoint(LENS_CENTER, 13, degrees),
        ),
      )
      .join(''),
    { stroke: colors.text, strokeWidth: 1 },
  ),
  createPath(buildCircle(LENS_CENTER, 3), { fill: colors.primary }),
  createPath(buildCircle(LENS_CENTER, MAGNIFIER_RADIUS_PT - 1), {
    stroke: colors.text,
    strokeWidth: 2.5,
  }),
];

/**
 * Returns the screen position of the lens: above the finger, or beside it where there is no room.
 */
export function getMagnifierCenter({ viewport, isLeftHanded }: Display, target: Point): Point {
  const bounds = insetRectangle(getScreenBounds(viewport), MAGNIFIER_RADIUS_PT);
  const { x, y } = toScreenPoint(viewport, target);
  if (y - FINGER_CLEARANCE_PT >= bounds.top) {
    return clampPoint(bounds, { x, y: y - FINGER_CLEARANCE_PT });
  }
  const offsetX = isLeftHanded ? FINGER_CLEARANCE_PT : -FINGER_CLEARANCE_PT;
  const awayFromHand = { x: x + offsetX, y: bounds.top };
  return containsPoint(bounds, awayFromHand) ? awayFromHand : { x: x - offsetX, y: bounds.top };
}

/** Draws the surroundings of `target`, in plane units, enlarged about the centre of the lens. */
export function buildMagnifierArtwork(state: ToolState, target: Point): Artwork {
  const { viewport } = state;
  const range = MAGNIFIER_RADIUS_PT / MAGNIFICATION / viewport.scale;
  const nearbyElements = state.elements.filter((element) =>
    isNearShape(getShape(element), target, range),
  );
  const scene = [
    ...buildFigureArtwork(nearbyElements, viewport, INK_SCALE),
    ...buildInstrumentArtwork(state),
  ];
  const position = subtractPoints(
    LENS_CENTER,
    scalePoint(toScreenPoint(viewport, target), MAGNIFICATION),
  );
  return [createGroup({ position, rotationDeg: 0 }, scene, MAGNIFICATION), ...LENS_MARKINGS];
}
