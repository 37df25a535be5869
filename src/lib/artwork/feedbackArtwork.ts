import { buildAnnotationArtwork } from './annotationArtwork';
import { type Artwork, createGroup, createPath, type GroupNode } from './artwork';
import { findClearPosition } from './findClearPosition';
import { buildHighlightArtwork, buildInkArtwork, getInk, type Ink } from './inkArtwork';
import { buildCircle } from './pathData';
import { colors } from '../../constants/theme';
import { findMinimum } from '../collections/findMinimum';
import { getPolarPoint, interpolatePoints, ORIGIN, type Point } from '../geometry/point';
import { isOnPlane } from '../geometry/rectangle';
import { interpolate } from '../geometry/scalar';
import { getAngleRange, type Shape } from '../geometry/shape';
import { toScreenPoint } from '../geometry/viewport';
import type { Display } from '../instruments/display';
import type { MarkResult } from '../marking/markResult';

const FEEDBACK_WIDTH_PT = 2.6;
const BADGE_RADIUS_PT = 10;
const BADGE_DISTANCE_PT = 24;
const TICK_PATH = 'M-4.5 0.5L-1.3 3.7L4.5 -3.5';
const CROSS_PATH = 'M-3.5 -3.5L3.5 3.5M3.5 -3.5L-3.5 3.5';

/** Returns points spread over `shape` that a badge could stand beside. */
function getBadgeAnchors(shape: Shape): Point[] {
  if (shape.type === 'point') return [shape.position];
  if (shape.type === 'segment') {
    return [0.05, 0.95].map((fraction) => interpolatePoints(shape.start, shape.end, fraction));
  }
  const [startDeg, endDeg] = getAngleRange(shape);
  return [0.15, 0.5, 0.85].map((fraction) =>
    getPolarPoint(shape.center, shape.radius, interpolate(startDeg, endDeg, fraction)),
  );
}

function buildBadge(
  shapes: readonly Shape[],
  obstacles: readonly Shape[],
  iconPath: string,
  { viewport, inkScale, color }: Ink,
): GroupNode[] {
  const anchor = findMinimum(shapes.flatMap(getBadgeAnchors).filter(isOnPlane), ({ y }) => y);
  if (!anchor) return [];
  const distance = (BADGE_DISTANCE_PT * inkScale) / viewport.scale;
  const position = toScreenPoint(
    viewport,
    findClearPosition(anchor, distance, [...shapes, ...obstacles]),
  );
  const badge = [
    createPath(buildCircle(ORIGIN, BADGE_RADIUS_PT), {
      fill: color,
      stroke: colors.card,
      strokeWidth: 1.5,
    }),
    createPath(iconPath, { stroke: colors.textInverse, strokeWidth: 1.8 }),
  ];
  return [createGroup({ position, rotationDeg: 0 }, badge, inkScale)];
}

/** Correct shows the whole target in green. A failure shows only the user's own attempt, in red. */
export function buildFeedbackArtwork(
  result: MarkResult,
  obstacles: readonly Shape[],
  display: Display,
): Artwork {
  const ink = getInk(display, result.isCorrect ? colors.success : colors.danger);
  const strokeWidth = FEEDBACK_WIDTH_PT * ink.inkScale;
  if (result.isCorrect) {
    return [
      ...result.annotations.flatMap((annotation) => buildAnnotationArtwork(annotation, display)),
      ...buildHighlightArtwork(result.figures, ink, { strokeWidth }),
      ...buildBadge(result.figures, obstacles, TICK_PATH, ink),
    ];
  }

  const attempts = result.nearestAttempt ? [result.nearestAttempt] : [];
  const strokeDasharray = `${2 * strokeWidth} ${2.4 * strokeWidth}`;
  return [
    // Hides the blue stroke, which would otherwise show between the dashes.
    ...buildInkArtwork(attempts, { ...ink, color: colors.card }, { strokeWidth }),
    ...buildHighlightArtwork(attempts, ink, { strokeWidth, strokeDasharray }),
    ...buildBadge(attempts, obstacles, CROSS_PATH, ink),
  ];
}
