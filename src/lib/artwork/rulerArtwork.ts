import { type Artwork, createGroup, createPath, createText, type GroupNode } from './artwork';
import { buildPolyline, buildRoundedRectangle } from './pathData';
import { buildPencilArtwork } from './pencilArtwork';
import { RULER_LENGTH } from '../../constants/limits';
import { colors, instrumentColors } from '../../constants/theme';
import { createRange } from '../collections/createRange';
import { memoizeLatest } from '../collections/memoize';
import { isLeftward } from '../geometry/angle';
import type { Point } from '../geometry/point';
import { toScreenPose, type Viewport } from '../geometry/viewport';
import { type Display, getSizeScale } from '../instruments/display';
import type { RulerPose } from '../instruments/poses';
import {
  EDGE_ZONE_OUTSIDE_PT,
  getBodySide,
  getRulerPencilPose,
  RULER_OVERHANG_PT,
  RULER_WIDTH_PT,
} from '../instruments/rulerLayout';

const MIN_TICK_SPACING_PT = 2.8;
const MIN_LABEL_SPACING_PT = 28;
/** The body starts this far from the edge, so it does not cover half of the line being drawn. */
const INK_CLEARANCE_PT = 1.5;

function buildStrip(halfLength: number, fromY: number, toY: number): string {
  const bounds = {
    left: -halfLength,
    right: halfLength,
    top: Math.min(fromY, toY),
    bottom: Math.max(fromY, toY),
  };
  return buildRoundedRectangle(bounds, 5);
}

const buildBody = memoizeLatest(
  (scale: number, sizeScale: number, side: number, isUpsideDown: boolean): Artwork => {
    const getPoint = (mark: number, depth: number) => ({
      x: (mark - RULER_LENGTH / 2) * scale,
      y: side * depth * sizeScale,
    });
    const findStep = (steps: number[], minSpacing: number) =>
      steps.find((step) => step * scale >= minSpacing * sizeScale);
    const tickStep = findStep([1, 5, 10], MIN_TICK_SPACING_PT) ?? 20;
    const labelStep = findStep([10, 50, 100], MIN_LABEL_SPACING_PT) ?? 200;

    const mediumTickStep = labelStep === 50 ? 10 : labelStep / 2;

    const ticks = createRange(0, RULER_LENGTH, tickStep).map((mark) => {
      const isMajor = mark % labelStep === 0;
      const isMedium = mark % mediumTickStep === 0;
      const depth = 6.5 + (isMajor ? 3.5 : 0) + (isMedium ? 3.5 : 0);
      return buildPolyline(getPoint(mark, INK_CLEARANCE_PT), getPoint(mark, depth));
    });
    const labelStyle = {
      font: 'regular',
      fontSize: 10 * sizeScale,
      fill: instrumentColors.rulerScale,
    } as const;
    const labels = createRange(0, RULER_LENGTH, labelStep).map((mark) =>
      createText(String(mark), getPoint(mark, 21), labelStyle, isUpsideDown ? 180 : 0),
    );
    const gripLines = [37, 42, 47].map((depth) => {
      const { y } = getPoint(0, depth);
      return buildPolyline({ x: -13 * sizeScale, y }, { x: 13 * sizeScale, y });
    });

    const corner = getPoint(RULER_LENGTH, RULER_WIDTH_PT);
    const halfLength = corner.x + RULER_OVERHANG_PT * sizeScale;
    return [
      createPath(buildStrip(halfLength, getPoint(0, INK_CLEARANCE_PT).y, corner.y), {
        fill: instrumentColors.ruler,
        fillOpacity: 0.66,
        stroke: instrumentColors.rulerEdge,
        strokeWidth: 1,
      }),
      createPath(ticks.join(''), { stroke: instrumentColors.rulerScale, strokeWidth: 0.7 }),
      createPath(gripLines.join(''), { stroke: instrumentColors.rulerEdge, strokeWidth: 1.5 }),
      ...labels,
    ];
  },
);

/** Tints the strip beside the edge in which a drag draws. */
export function buildEdgeZoneArtwork(pose: RulerPose, viewport: Viewport): GroupNode {
  const halfLength = (RULER_LENGTH / 2) * viewport.scale;
  const strip = buildStrip(halfLength, 0, -getBodySide(pose) * EDGE_ZONE_OUTSIDE_PT);
  return createGroup(toScreenPose(viewport, pose), [
    createPath(strip, { fill: colors.primary, fillOpacity: 0.06 }),
  ]);
}

/** `pencilTip` is in screen points; without it the ruler has no pencil. */
export function buildRulerArtwork(pose: RulerPose, display: Display, pencilTip?: Point): Artwork {
  const { viewport } = display;
  const sizeScale = getSizeScale(viewport);
  const body = buildBody(
    viewport.scale,
    sizeScale,
    getBodySide(pose),
    isLeftward(pose.rotationDeg),
  );
  const ruler = createGroup(toScreenPose(viewport, pose), body);
  if (!pencilTip) return [ruler];
  return [ruler, buildPencilArtwork(getRulerPencilPose(pose, display, pencilTip), sizeScale)];
}
