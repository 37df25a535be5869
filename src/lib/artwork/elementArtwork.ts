import type { Artwork } from './artwork';
import { buildFeedbackArtwork } from './feedbackArtwork';
import { buildInkArtwork } from './inkArtwork';
import { buildLabels } from './labelArtwork';
import { colors } from '../../constants/theme';
import type { ElementList } from '../diagram/diagram';
import { getGivenElements, getShape, getShapes, getUserElements } from '../diagram/element';
import { getBoundsOnPlane, type Size } from '../geometry/rectangle';
import { isCurve, isPointShape } from '../geometry/shape';
import { createCroppedViewport, type Viewport } from '../geometry/viewport';
import { type Display, getInkScale } from '../instruments/display';
import type { MarkResult } from '../marking/markResult';

/** Draws given elements in black and user elements in blue. */
export function buildFigureArtwork(
  elements: ElementList,
  viewport: Viewport,
  inkScale: number,
): Artwork {
  const givenShapes = getGivenElements(elements).map(getShape);
  const givenInk = { viewport, inkScale, color: colors.text };
  return [
    ...buildInkArtwork(givenShapes.filter(isCurve), givenInk),
    ...buildInkArtwork(getUserElements(elements).map(getShape), {
      ...givenInk,
      color: colors.primary,
    }),
    ...buildInkArtwork(givenShapes.filter(isPointShape), givenInk),
  ];
}

/** Draws the figure with its labels and, after a check, its feedback marks. */
export function buildElementArtwork(
  elements: ElementList,
  result: MarkResult | null,
  display: Display,
): Artwork {
  const { viewport } = display;
  const figure = buildFigureArtwork(elements, viewport, getInkScale(display));
  const labels = buildLabels(elements, display);
  const labelNodes = labels.map(({ node }) => node);
  if (!result) return [...figure, ...labelNodes];
  const obstacles = [...getShapes(elements), ...labels.map(({ outline }) => outline)];
  return [...figure, ...buildFeedbackArtwork(result, obstacles, display), ...labelNodes];
}

/** Draws the figure without labels, cropped to fill `size`. */
export function buildThumbnailArtwork(
  elements: ElementList,
  size: Size,
  inkScale: number,
): Artwork {
  if (elements.length === 0) return [];
  const viewport = createCroppedViewport(size, getBoundsOnPlane(getShapes(elements)));
  return buildFigureArtwork(elements, viewport, inkScale);
}
