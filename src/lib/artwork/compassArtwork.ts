import { type Artwork, createGroup, createPath } from './artwork';
import { buildCircle, buildPolygon, buildPolyline, buildRoundedRectangle } from './pathData';
import { buildPencilArtwork } from './pencilArtwork';
import { colors, instrumentColors } from '../../constants/theme';
import { addPoints, getDirectionDeg, ORIGIN, type Point } from '../geometry/point';
import type { Viewport } from '../geometry/viewport';
import { getCompassLayout } from '../instruments/compassLayout';
import type { CompassPose } from '../instruments/poses';

const { fitting, steel, steelEdge, steelHighlight } = instrumentColors;

const SHADOW_OFFSET: Point = { x: 2, y: 3 };

function buildFitting(left: number, right: number, halfWidth: number, cornerRadius: number) {
  const bounds = { left, right, top: -halfWidth, bottom: halfWidth };
  return createPath(buildRoundedRectangle(bounds, cornerRadius), { fill: fitting });
}

// Each rigid part is drawn from its own origin along +x, away from the paper.
const NEEDLE: Artwork = [
  createPath(buildPolygon(ORIGIN, { x: 19, y: -2 }, { x: 19, y: 2 }), { fill: fitting }),
  buildFitting(17, 37, 5, 4),
  createPath(buildCircle({ x: 30, y: 0 }, 1.8), { fill: steel }),
];

const PENCIL_CLAMP: Artwork = [
  buildFitting(24, 36, 9, 4),
  createPath(buildCircle({ x: 30, y: 0 }, 1.8), { fill: steel }),
];

const HINGE: Artwork = [
  buildFitting(0, 30, 3.8, 2.5),
  createPath([19, 22, 25].map((x) => buildPolyline({ x, y: -2.4 }, { x, y: 2.4 })).join(''), {
    stroke: steelEdge,
    strokeWidth: 0.9,
  }),
  createPath(buildCircle(ORIGIN, 12.5), { fill: fitting }),
  createPath(buildCircle(ORIGIN, 4.6), { fill: steel }),
  createPath(buildPolyline({ x: -2, y: -2 }, { x: 2, y: 2 }), {
    stroke: steelEdge,
    strokeWidth: 1.1,
  }),
];

export function buildCompassArtwork(pose: CompassPose, viewport: Viewport): Artwork {
  const layout = getCompassLayout(pose, viewport);
  const { sizeScale, needleTip, needleJoint, pencil, pencilJoint, hinge } = layout;
  const legPoints = [needleJoint, hinge, pencilJoint];
  const buildLegs = (stroke: string, width: number) =>
    createPath(buildPolyline(...legPoints), { stroke, strokeWidth: width * sizeScale });
  const buildPart = (part: Artwork, position: Point, towards: Point) =>
    createGroup({ position, rotationDeg: getDirectionDeg(position, towards) }, part, sizeScale);

  return [
    createPath(buildPolyline(needleTip, pencil.position), {
      stroke: colors.primarySoft,
      strokeWidth: sizeScale,
      strokeDasharray: '3 4',
    }),
    createPath(buildPolyline(...legPoints.map((point) => addPoints(point, SHADOW_OFFSET))), {
      stroke: colors.text,
      strokeWidth: 10 * sizeScale,
      strokeOpacity: 0.07,
    }),
    buildLegs(steelEdge, 9),
    buildLegs(steel, 7),
    buildLegs(steelHighlight, 2),
    buildPart(NEEDLE, needleTip, needleJoint),
    buildPencilArtwork(pencil, sizeScale),
    createGroup(pencil, PENCIL_CLAMP, sizeScale),
    buildPart(HINGE, hinge, layout.gripEnd),
  ];
}
