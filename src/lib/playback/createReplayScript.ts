import type { Operation, Script } from './script';
import type { ElementList } from '../diagram/diagram';
import {
  type DiagramElement,
  getGivenElements,
  getShape,
  getUserElements,
} from '../diagram/element';
import { getAngleRange } from '../geometry/shape';

function toOperation(element: DiagramElement): Operation {
  const shape = getShape(element);
  if (shape.type === 'point') {
    return { type: 'markPoint', position: shape.position, label: element.label };
  }
  if (shape.type === 'segment') return { type: 'ruleLine', alignment: shape, segment: shape };
  const [fromDeg, toDeg] = getAngleRange(shape);
  return { type: 'drawArc', center: shape.center, radius: shape.radius, fromDeg, toDeg };
}

/** Turns each user element into one step, in drawing order. */
export function createReplayScript(
  elements: ElementList,
  describeElement: (element: DiagramElement) => string,
): Script {
  return {
    given: getGivenElements(elements),
    steps: getUserElements(elements).map((element) => ({
      // A caption is markup, so it leaves out the label that the user typed.
      caption: describeElement({ ...element, label: undefined }),
      operations: [toOperation(element)],
    })),
  };
}
