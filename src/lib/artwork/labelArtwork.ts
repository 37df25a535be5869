import { type Artwork, createText } from './artwork';
import { colors, typeScale } from '../../constants/theme';
import { findMinimum } from '../collections/findMinimum';
import type { ElementList } from '../diagram/diagram';
import { getGivenElements, getShape, getShapes } from '../diagram/element';
import { getDistance, getPolarPoint, type Point } from '../geometry/point';
import { getDistanceToShape, isNearShape } from '../geometry/projection';
import { containsPoint, insetRectangle, PLANE_BOUNDS, PLANE_CENTER } from '../geometry/rectangle';
import { createPointShape, type Shape } from '../geometry/shape';
import { toScreenPoint, type Viewport } from '../geometry/viewport';
import { countCharacters } from '../text/userInput';

/** Diagonals come first because the lines that students add tend to extend the given ones. */
const DIRECTIONS_DEG = [135, 45, 225, 315, 90, 270, 180, 0];
const LABEL_DISTANCE_EM = 1.1;
const EXTRA_CHARACTER_EM = 0.3;
/** Clearance beyond this fraction of the label's distance from its point is no better. */
const SUFFICIENT_CLEARANCE = 0.7;

function findLabelPosition(point: Point, distance: number, obstacles: readonly Shape[]): Point {
  const nearbyObstacles = obstacles.filter((shape) => isNearShape(shape, point, 2 * distance));
  const getCost = (position: Point) => {
    const clearances = nearbyObstacles.map(
      (shape) => getDistanceToShape(shape, position) / distance,
    );
    const isInward = getDistance(position, PLANE_CENTER) < getDistance(point, PLANE_CENTER);
    return (isInward ? 0.05 : 0) - Math.min(SUFFICIENT_CLEARANCE, ...clearances);
  };
  const candidates = DIRECTIONS_DEG.map((directionDeg) =>
    getPolarPoint(point, distance, directionDeg),
  ).filter((position) => containsPoint(insetRectangle(PLANE_BOUNDS, distance / 2), position));
  return findMinimum(candidates, getCost) ?? point;
}

/** Names each labelled point. Given labels avoid only the given figure, so they never move. */
export function buildLabelArtwork(
  elements: ElementList,
  viewport: Viewport,
  inkScale: number,
): Artwork {
  const fontSize = typeScale.body.fontSize * inkScale;
  const givenShapes = getGivenElements(elements).map(getShape);
  const earlierLabels: Shape[] = [];

  return elements.flatMap((element) => {
    const { label, given } = element;
    const shape = getShape(element);
    if (!label || shape.type !== 'point') return [];

    const distanceEm = LABEL_DISTANCE_EM + (countCharacters(label) - 1) * EXTRA_CHARACTER_EM;
    const obstacles = [...(given ? givenShapes : getShapes(elements)), ...earlierLabels];
    const position = findLabelPosition(
      shape.position,
      (distanceEm * fontSize) / viewport.scale,
      obstacles,
    );
    earlierLabels.push(createPointShape(position));

    const fill = given ? colors.text : colors.primaryStrong;
    return createText(label, toScreenPoint(viewport, position), {
      font: 'mediumItalic',
      fontSize,
      fill,
    });
  });
}
