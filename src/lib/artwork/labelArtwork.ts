import { createText, type TextNode } from './artwork';
import { findClearPosition } from './findClearPosition';
import { colors, typeScale } from '../../constants/theme';
import type { ElementList } from '../diagram/diagram';
import { getGivenElements, getShape, getShapes } from '../diagram/element';
import { type Circle, createCircle } from '../geometry/shape';
import { toPlanePoint, toScreenPoint, type Viewport } from '../geometry/viewport';
import { type Display, getInkScale } from '../instruments/display';
import { countCharacters } from '../text/userInput';

const LABEL_DISTANCE_EM = 1.15;
const EXTRA_CHARACTER_EM = 0.3;

/** Returns the approximate outline of a label, in plane units. */
export function getLabelOutline({ pose, style }: TextNode, viewport: Viewport): Circle {
  return createCircle(toPlanePoint(viewport, pose.position), style.fontSize / 2 / viewport.scale);
}

/** Names each labelled point. Given labels avoid only the given figure, so they never move. */
export function buildLabels(elements: ElementList, display: Display): TextNode[] {
  const { viewport } = display;
  const fontSize = typeScale.body.fontSize * getInkScale(display);
  const givenShapes = getGivenElements(elements).map(getShape);
  const labels: TextNode[] = [];

  for (const element of elements) {
    const { label, given } = element;
    const shape = getShape(element);
    if (!label || shape.type !== 'point') continue;

    const distanceEm = LABEL_DISTANCE_EM + (countCharacters(label) - 1) * EXTRA_CHARACTER_EM;
    const position = findClearPosition(shape.position, (distanceEm * fontSize) / viewport.scale, [
      ...(given ? givenShapes : getShapes(elements)),
      ...labels.map((earlierLabel) => getLabelOutline(earlierLabel, viewport)),
    ]);
    const fill = given ? colors.text : colors.primaryStrong;
    labels.push(
      createText(label, toScreenPoint(viewport, position), {
        font: 'mediumItalic',
        fontSize,
        fill,
      }),
    );
  }
  return labels;
}
