import { type Artwork, createPath, createText } from './artwork';
import { buildArc, buildPolyline, buildShape } from './pathData';
import { colors, typeScale } from '../../constants/theme';
import {
  getAngleDeg,
  getDirectionDeg,
  getMidpoint,
  getPolarPoint,
  type Point,
  scalePoint,
} from '../geometry/point';
import { fromLocalPoint, type Pose } from '../geometry/pose';
import { getSegmentDirectionDeg, type Segment } from '../geometry/shape';
import { toScreenPoint } from '../geometry/viewport';
import { type Display, getInkScale } from '../instruments/display';
import type { Angle, Annotation } from '../questions/questionSchema';
import { formatMeasure } from '../text/format';

const RIGHT_ANGLE_SIDE_PT = 12;
const ANGLE_RADIUS_PT = 26;
const EQUAL_ANGLE_RADIUS_PT = 42;

const TICK: readonly Point[] = [
  { x: 0, y: -6 },
  { x: 0, y: 6 },
];
const ARROWHEAD: readonly Point[] = [
  { x: -4, y: -5 },
  { x: 3, y: 0 },
  { x: -4, y: 5 },
];

function buildSymbol(symbol: readonly Point[], screenPose: Pose, display: Display): string {
  const inkScale = getInkScale(display);
  return buildPolyline(
    ...symbol.map((point) => fromLocalPoint(screenPose, scalePoint(point, inkScale))),
  );
}

function buildSegmentSymbol(symbol: readonly Point[], segment: Segment, display: Display): string {
  const position = toScreenPoint(display.viewport, getMidpoint(segment.start, segment.end));
  return buildSymbol(symbol, { position, rotationDeg: getSegmentDirectionDeg(segment) }, display);
}

function measureAngle({ from, vertex, to }: Angle, { viewport }: Display) {
  const startDeg = getDirectionDeg(vertex, from);
  const sweepDeg = getAngleDeg(from, vertex, to);
  return {
    center: toScreenPoint(viewport, vertex),
    startDeg,
    sweepDeg,
    middleDeg: startDeg + sweepDeg / 2,
  };
}

function createStroke(pathData: string, display: Display) {
  return createPath(pathData, { stroke: colors.success, strokeWidth: 1.6 * getInkScale(display) });
}

function buildEqualAngle(angle: Angle, display: Display): string {
  const { center, startDeg, sweepDeg, middleDeg } = measureAngle(angle, display);
  const radius = EQUAL_ANGLE_RADIUS_PT * getInkScale(display);
  const tickPose = {
    position: getPolarPoint(center, radius, middleDeg),
    rotationDeg: middleDeg + 90,
  };
  return (
    buildArc(center, radius, startDeg, startDeg + sweepDeg) + buildSymbol(TICK, tickPose, display)
  );
}

function buildAngleSize(angle: Angle, display: Display): Artwork {
  const { center, startDeg, sweepDeg, middleDeg } = measureAngle(angle, display);
  if (Math.round(Math.abs(sweepDeg)) === 90) {
    const x = RIGHT_ANGLE_SIDE_PT;
    const y = Math.sign(sweepDeg) * x;
    const square = [
      { x, y: 0 },
      { x, y },
      { x: 0, y },
    ];
    return [
      createStroke(
        buildSymbol(square, { position: center, rotationDeg: startDeg }, display),
        display,
      ),
    ];
  }
  const radius = ANGLE_RADIUS_PT * getInkScale(display);
  const fontSize = typeScale.caption.fontSize * getInkScale(display);
  const labelCenter = getPolarPoint(center, radius + 1.6 * fontSize, middleDeg);
  return [
    createStroke(buildArc(center, radius, startDeg, startDeg + sweepDeg), display),
    createText(`${formatMeasure(Math.abs(sweepDeg))}°`, labelCenter, {
      font: 'medium',
      fontSize,
      fill: colors.success,
    }),
  ];
}

export function buildAnnotationArtwork(annotation: Annotation, display: Display): Artwork {
  switch (annotation.kind) {
    case 'angleSize':
      return buildAngleSize(annotation, display);
    case 'equalAngles':
      return annotation.angles.map((angle) =>
        createStroke(buildEqualAngle(angle, display), display),
      );
    case 'parallelLines':
      return annotation.segments.map((line) =>
        createStroke(buildSegmentSymbol(ARROWHEAD, line, display), display),
      );
    case 'equalLengths':
      // The dotted line shows what a tick refers to where the length itself is not drawn.
      return annotation.segments.flatMap((segment) => [
        createPath(buildShape(segment, display.viewport), {
          stroke: colors.success,
          strokeWidth: 1,
          strokeDasharray: '1 4',
        }),
        createStroke(buildSegmentSymbol(TICK, segment, display), display),
      ]);
  }
}
