import type { Artwork } from './artwork';
import { buildInkArtwork, type Ink } from './inkArtwork';
import { buildLabelArtwork } from './labelArtwork';
import { colors } from '../../constants/theme';
import type { ElementList } from '../diagram/diagram';
import { getGivenElements, getShape, getShapes, getUserElements } from '../diagram/element';
import { getBoundsOnPlane, type Size } from '../geometry/rectangle';
import { isCurve, isPointShape } from '../geometry/shape';
import { createCroppedViewport, type Viewport } from '../geometry/viewport';
import { type Display, getInkScale } from '../instruments/display';

const THUMBNAIL_INK_SCALE = 0.6;

export function getInk(display: Display, color: string): Ink {
  return { viewport: display.viewport, inkScale: getInkScale(display), color };
}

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

/** Draws the figure with its labels. */
export function buildElementArtwork(elements: ElementList, display: Display): Artwork {
  const inkScale = getInkScale(display);
  return [
    ...buildFigureArtwork(elements, display.viewport, inkScale),
    ...buildLabelArtwork(elements, display.viewport, inkScale),
  ];
}

/** Draws the figure without labels, cropped to fill `size`. */
export function buildThumbnailArtwork(elements: ElementList, size: Size): Artwork {
  if (elements.length === 0) return [];
  const viewport = createCroppedViewport(size, getBoundsOnPlane(getShapes(elements)));
  return buildFigureArtwork(elements, viewport, THUMBNAIL_INK_SCALE);
}
