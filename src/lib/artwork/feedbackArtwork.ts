import { buildAnnotationArtwork } from './annotationArtwork';
import { type Artwork, createGroup, createPath, type GroupNode } from './artwork';
import { getInk } from './elementArtwork';
import { buildHighlightArtwork, buildInkArtwork, type Ink } from './inkArtwork';
import { buildCircle } from './pathData';
import { colors } from '../../constants/theme';
import { findMinimum } from '../collections/findMinimum';
import { getLineRotationDeg } from '../geometry/angle';
import { getPolarPoint, interpolatePoints, ORIGIN, type Point } from '../geometry/point';
import { clampPoint, insetRectangle, PLANE_BOUNDS } from '../geometry/rectangle';
import { getSegmentDirectionDeg, type Shape } from '../geometry/shape';
import { toScreenPoint } from '../geometry/viewport';
import type { Display } from '../instruments/display';
import type { MarkResult } from '../marking/markResult';

const FEEDBACK_WIDTH_PT = 2.6;
const BADGE_RADIUS_PT = 10;
const BADGE_DISTANCE_PT = 22;
const TICK_PATH = 'M-4.5 0.5L-1.3 3.7L4.5 -3.5';
const CROSS_PATH = 'M-3.5 -3.5L3.5 3.5M3.5 -3.5L-3.5 3.5';

/** Returns a position `distance` away from the upper part of `shape`, in plane units. */
function getBadgePosition(shape: Shape, distance: number): Point {
  switch (shape.type) {
    case 'point':
      return getPolarPoint(shape.position, distance, -45);
    case 'circle':
      return getPolarPoint(shape.center, shape.radius + distance, -50);
    case 'arc':
      return getPolarPoint(
        shape.center,
        shape.radius + distance,
        (shape.startDeg + shape.endDeg) / 2,
      );
    case 'segment': {
      const nearTop = interpolatePoints(
        shape.start,
        shape.end,
        shape.start.y < shape.end.y ? 0.1 : 0.9,
      );
      const normalDeg = getLineRotationDeg(0, getSegmentDirectionDeg(shape)) - 90;
      return getPolarPoint(nearTop, distance, normalDeg);
    }
  }
}

function buildBadge(
  shapes: readonly Shape[],
  iconPath: string,
  { viewport, inkScale, color }: Ink,
): GroupNode[] {
  const distance = (BADGE_DISTANCE_PT * inkScale) / viewport.scale;
  const topmost = findMinimum(
    shapes.map((shape) => getBadgePosition(shape, distance)),
    ({ y }) => y,
  );
  if (!topmost) return [];
  const position = toScreenPoint(
    viewport,
    clampPoint(insetRectangle(PLANE_BOUNDS, distance * 0.6), topmost),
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
export function buildFeedbackArtwork(result: MarkResult, display: Display): Artwork {
  const ink = getInk(display, result.isCorrect ? colors.success : colors.danger);
  const strokeWidth = FEEDBACK_WIDTH_PT * ink.inkScale;
  if (result.isCorrect) {
    return [
      ...result.annotations.flatMap((annotation) => buildAnnotationArtwork(annotation, display)),
      ...buildHighlightArtwork(result.figures, ink, { strokeWidth }),
      ...buildBadge(result.figures, TICK_PATH, ink),
    ];
  }

  const attempts = result.nearestAttempt ? [result.nearestAttempt] : [];
  const strokeDasharray = `${2 * strokeWidth} ${2.4 * strokeWidth}`;
  return [
    // Hides the blue stroke, which would otherwise show between the dashes.
    ...buildInkArtwork(attempts, { ...ink, color: colors.card }, { strokeWidth }),
    ...buildHighlightArtwork(attempts, ink, { strokeWidth, strokeDasharray }),
    ...buildBadge(attempts, CROSS_PATH, ink),
  ];
}
