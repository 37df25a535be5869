import { findMinimum } from '../collections/findMinimum';
import type { ElementList } from '../diagram/diagram';
import { type DiagramElement, getShape } from '../diagram/element';
import type { Point } from '../geometry/point';
import { getDistanceToShape, isNearShape } from '../geometry/projection';

/** Returns the nearest point within `range`, or else the nearest curve. The latest wins a tie. */
export function findNearestElement(
  elements: ElementList,
  position: Point,
  range: number,
): DiagramElement | undefined {
  const nearby = elements.filter((element) => isNearShape(getShape(element), position, range));
  const points = nearby.filter((element) => element.type === 'point');
  const candidates = points.length > 0 ? points : nearby;
  return findMinimum(candidates.reverse(), (element) =>
    getDistanceToShape(getShape(element), position),
  );
}
