import { type Artwork, createGroup, createPath } from './artwork';
import { buildCompassArtwork } from './compassArtwork';
import { buildArc, buildCircle, buildPolygon, buildPolyline } from './pathData';
import { colors, instrumentColors } from '../../constants/theme';
import { ORIGIN } from '../geometry/point';

const LOGO_GRID_SIZE = 100;
const ILLUSTRATION_GRID_SIZE = 200;
/** The size of a phone's drawing area, which decides the length of the compass's legs. */
const ILLUSTRATION_VIEWPORT = { width: 400, height: 400, scale: 1, offset: ORIGIN };

const LEFT_LEG = [
  { x: 44, y: 35 },
  { x: 49.5, y: 38 },
  { x: 34.5, y: 77.5 },
  { x: 28, y: 85 },
  { x: 29, y: 75 },
];

function scaleArtwork(artwork: Artwork, scale: number): Artwork {
  return [createGroup({ position: ORIGIN, rotationDeg: 0 }, artwork, scale)];
}

/** Draws the app's mark, a compass over an arc, to fill a square of `size` without a background. */
export function buildLogoArtwork(size: number): Artwork {
  const color = colors.textInverse;
  const rightLeg = LEFT_LEG.map(({ x, y }) => ({ x: LOGO_GRID_SIZE - x, y }));
  const artwork = [
    createPath(buildArc({ x: 50, y: 22 }, 45, 48, 132), {
      stroke: instrumentColors.logoArc,
      strokeWidth: 4,
    }),
    createPath(buildPolygon(...LEFT_LEG) + buildPolygon(...rightLeg), { fill: color }),
    createPath(buildCircle({ x: 50, y: 29 }, 6.8), { stroke: color, strokeWidth: 5.6 }),
    createPath(buildPolyline({ x: 50, y: 13 }, { x: 50, y: 20 }), {
      stroke: color,
      strokeWidth: 6,
    }),
  ];
  return scaleArtwork(artwork, size / LOGO_GRID_SIZE);
}

/** Draws a compass starting an arc on a tinted disc, to fill a square of `size`. */
export function buildCompassIllustration(size: number): Artwork {
  const needle = { x: 70, y: 188 };
  const compass = [
    createPath(buildArc(needle, 112, -8, 14), { stroke: colors.primary, strokeWidth: 2.4 }),
    ...buildCompassArtwork(
      { position: needle, rotationDeg: -8, radius: 112, isFlipped: false },
      ILLUSTRATION_VIEWPORT,
    ),
  ];
  const disc = createPath(buildCircle({ x: 100, y: 100 }, 100), { fill: colors.primaryTint });
  return scaleArtwork([disc, ...scaleArtwork(compass, 0.82)], size / ILLUSTRATION_GRID_SIZE);
}
