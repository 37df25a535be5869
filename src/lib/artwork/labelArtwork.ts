import { createText, type TextNode } from './artwork';
import { findClearPosition, findNearbyObstacles } from './findClearPosition';
import { colors, typeScale } from '../../constants/theme';
import { memoizeByIdentity, memoizeLatest } from '../collections/memoize';
import type { ElementList } from '../diagram/diagram';
import { type DiagramElement, getGivenElements, getShape, getShapes } from '../diagram/element';
import { type Circle, createCircle, getDefiningPoints, type Shape } from '../geometry/shape';
import { toScreenPoint, type Viewport } from '../geometry/viewport';
import { type Display, getInkScale } from '../instruments/display';
import { countCharacters } from '../text/userInput';

const LABEL_DISTANCE_EM = 1.15;
const EXTRA_CHARACTER_EM = 0.3;
/** Bounds the work for each label. A fuller diagram has no clear positions left. */
const MAX_AVOIDED_SHAPE_COUNT = 100;

interface Label {
  readonly node: TextNode;
  /** The label's approximate extent, in plane units. */
  readonly outline: Circle;
}

/** Returns a function that lays out the element's label again only when its surroundings change. */
const getLabelBuilder = memoizeByIdentity((element: DiagramElement) => {
  const { label: text = '', given } = element;
  const [anchor] = getDefiningPoints(getShape(element));
  const distanceEm = LABEL_DISTANCE_EM + (countCharacters(text) - 1) * EXTRA_CHARACTER_EM;
  const fill = given ? colors.text : colors.primaryStrong;

  const buildLabel = memoizeLatest(
    (viewport: Viewport, fontSize: number, distance: number, ...obstacles: Shape[]): Label => {
      const position = findClearPosition(anchor, distance, obstacles);
      return {
        node: createText(text, toScreenPoint(viewport, position), {
          font: 'mediumItalic',
          fontSize,
          fill,
        }),
        outline: createCircle(position, fontSize / 2 / viewport.scale),
      };
    },
  );

  return (viewport: Viewport, fontSize: number, obstacles: readonly Shape[]) => {
    const distance = (distanceEm * fontSize) / viewport.scale;
    return buildLabel(
      viewport,
      fontSize,
      distance,
      ...findNearbyObstacles(anchor, distance, obstacles),
    );
  };
});

/** Names each labelled point. Given labels avoid only the given figure, so they never move. */
export function buildLabels(elements: ElementList, display: Display): Label[] {
  const fontSize = typeScale.body.fontSize * getInkScale(display);
  const givenShapes = getGivenElements(elements).map(getShape);
  const shapesToAvoid = getShapes(elements).slice(0, MAX_AVOIDED_SHAPE_COUNT);

  const labels: Label[] = [];
  for (const element of elements.filter(({ label }) => label)) {
    const obstacles = [
      ...(element.given ? givenShapes : shapesToAvoid),
      ...labels.map(({ outline }) => outline),
    ];
    labels.push(getLabelBuilder(element)(display.viewport, fontSize, obstacles));
  }
  return labels;
}
