import { type Artwork, createGroup, createPath, type GroupNode } from './artwork';
import { buildPolygon, buildRoundedRectangle } from './pathData';
import { colors, instrumentColors } from '../../constants/theme';
import { ORIGIN } from '../geometry/point';
import type { Pose } from '../geometry/pose';
import { PENCIL_LENGTH_PT } from '../instruments/pencil';

const HALF_WIDTH = 5.5;
const CONE_END = 15;
const BARREL_END = 56;
const FERRULE_END = 63;

function buildBand(
  left: number,
  right: number,
  top: number,
  bottom: number,
  fill: string,
  cornerRadius = 0,
) {
  return createPath(buildRoundedRectangle({ left, top, right, bottom }, cornerRadius), { fill });
}

function buildCone(length: number, fill: string) {
  const y = (HALF_WIDTH * length) / CONE_END;
  return createPath(buildPolygon(ORIGIN, { x: length, y: -y }, { x: length, y }), { fill });
}

/** The tip is at the origin and the barrel runs along +x. */
const PENCIL: Artwork = [
  buildBand(
    BARREL_END,
    PENCIL_LENGTH_PT,
    -HALF_WIDTH,
    HALF_WIDTH,
    instrumentColors.pencilEraser,
    3,
  ),
  buildBand(BARREL_END, FERRULE_END, -HALF_WIDTH, HALF_WIDTH, instrumentColors.pencilFerrule),
  buildCone(CONE_END, instrumentColors.pencilWood),
  buildCone(6, colors.primary),
  buildBand(CONE_END, BARREL_END, -HALF_WIDTH, HALF_WIDTH, instrumentColors.pencil),
  buildBand(CONE_END, BARREL_END, -HALF_WIDTH, -2, instrumentColors.pencilHighlight),
  buildBand(CONE_END, BARREL_END, 2, HALF_WIDTH, instrumentColors.pencilShade),
];

export function buildPencilArtwork(screenPose: Pose, sizeScale: number): GroupNode {
  return createGroup(screenPose, PENCIL, sizeScale);
}
