import { type Artwork, createGroup, createPath, createText, type TextStyle } from './artwork';
import { buildReadout } from './indicatorArtwork';
import { buildArc, buildOutline, buildPolyline, buildSector } from './pathData';
import { colors, instrumentColors } from '../../constants/theme';
import { createRange } from '../collections/createRange';
import { memoizeLatest } from '../collections/memoize';
import { getRotationDeg } from '../geometry/angle';
import { getPolarPoint, ORIGIN } from '../geometry/point';
import type { Pose } from '../geometry/pose';
import { toScreenPose } from '../geometry/viewport';
import { type Display, getSizeScale } from '../instruments/display';
import { PROTRACTOR_BASE_PT, PROTRACTOR_SCALE_PT } from '../instruments/protractorLayout';
import type { AngleReading } from '../instruments/protractorReading';
import { formatWholeDegrees } from '../text/format';

const { protractor, protractorEdge, protractorScale } = instrumentColors;

const CORNER_RADIUS_PT = 6;
const INDEX_LINE_PT = 15;
const NARROW_ANGLE_DEG = 32;
/** A row of numbers needs a radius of this many font sizes to fit one every 10°. */
const MIN_DENSE_ROW_RADIUS_EM = 12;

function buildTicks(radius: number, sizeScale: number, stepDeg: number, length: number): string {
  return createRange(180, 360, stepDeg)
    .map((degrees) =>
      buildPolyline(
        getPolarPoint(ORIGIN, radius, degrees),
        getPolarPoint(ORIGIN, radius - length * sizeScale, degrees),
      ),
    )
    .join('');
}

function buildNumberRow(
  rowRadius: number,
  style: TextStyle,
  getDirectionDeg: (value: number) => number,
) {
  const stepDeg = rowRadius >= MIN_DENSE_ROW_RADIUS_EM * style.fontSize ? 10 : 30;
  return createRange(0, 180, stepDeg).map((value) => {
    const directionDeg = getDirectionDeg(value);
    return createText(
      String(value),
      getPolarPoint(ORIGIN, rowRadius, directionDeg),
      style,
      directionDeg + 90,
    );
  });
}

const buildBody = memoizeLatest((radius: number, sizeScale: number): Artwork => {
  const corner = {
    x: radius - CORNER_RADIUS_PT,
    y: PROTRACTOR_BASE_PT * sizeScale - CORNER_RADIUS_PT,
  };
  const outline = buildOutline(
    buildArc(ORIGIN, radius, 180, 360),
    buildArc(corner, CORNER_RADIUS_PT, 0, 90),
    buildArc({ ...corner, x: -corner.x }, CORNER_RADIUS_PT, 90, 180),
  );
  const innerRadius = radius - PROTRACTOR_SCALE_PT * sizeScale;
  const centerMark = buildPolyline({ x: 0, y: -16 * sizeScale }, { x: 0, y: 6 * sizeScale });
  const outerRowRadius = radius - 20 * sizeScale;
  const outerFontSize = Math.min(
    9 * sizeScale,
    Math.floor(outerRowRadius / MIN_DENSE_ROW_RADIUS_EM),
  );

  return [
    createPath(outline, {
      fill: protractor,
      fillOpacity: 0.34,
      stroke: protractorEdge,
      strokeWidth: 1,
    }),
    createPath(buildOutline(buildArc(ORIGIN, innerRadius, 180, 360)) + centerMark, {
      stroke: protractorEdge,
      strokeWidth: 0.8,
    }),
    createPath(buildTicks(radius, sizeScale, 1, 5) + buildTicks(radius, sizeScale, 5, 8.5), {
      stroke: protractorScale,
      strokeWidth: 0.5,
    }),
    createPath(buildTicks(radius, sizeScale, 10, 13), {
      stroke: protractorScale,
      strokeWidth: 0.9,
    }),
    ...buildNumberRow(
      outerRowRadius,
      { font: 'regular', fontSize: outerFontSize, fill: protractorScale },
      (value) => 180 + value,
    ),
    ...buildNumberRow(
      radius - 35 * sizeScale,
      { font: 'medium', fontSize: 9.5 * sizeScale, fill: colors.primaryStrong },
      (value) => 360 - value,
    ),
  ];
});

/**
 * Returns the middle of the angle, or a direction on the disc beside an angle that is too narrow.
 */
function getReadoutDirectionDeg(pose: Pose, { startDeg, sweepDeg }: AngleReading): number {
  const middleDeg = startDeg + sweepDeg / 2;
  if (Math.abs(sweepDeg) >= NARROW_ANGLE_DEG) return middleDeg;
  return middleDeg + Math.sign(getRotationDeg(middleDeg, pose.rotationDeg - 90)) * NARROW_ANGLE_DEG;
}

/** Draws the protractor with a screen `radius`, and shades and labels `reading` if there is one. */
export function buildProtractorArtwork(
  pose: Pose,
  radius: number,
  display: Display,
  reading: AngleReading | undefined,
): Artwork {
  const screenPose = toScreenPose(display.viewport, pose);
  const body = createGroup(screenPose, buildBody(radius, getSizeScale(display.viewport)));
  if (!reading) return [body];

  const center = screenPose.position;
  const { startDeg, sweepDeg } = reading;
  const endDeg = startDeg + sweepDeg;
  const indexLine = buildPolyline(
    getPolarPoint(center, radius - INDEX_LINE_PT, endDeg),
    getPolarPoint(center, radius, endDeg),
  );
  const readoutCenter = getPolarPoint(center, radius / 2, getReadoutDirectionDeg(pose, reading));
  return [
    body,
    createPath(buildSector(center, radius * 0.3, startDeg, endDeg), {
      fill: colors.snap,
      fillOpacity: 0.3,
    }),
    createPath(indexLine, { stroke: colors.snap, strokeWidth: 2 }),
    buildReadout(formatWholeDegrees(sweepDeg), readoutCenter, display),
  ];
}
