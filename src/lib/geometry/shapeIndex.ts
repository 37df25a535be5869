import type { Point } from './point';
import { getDistanceToExtendedShape } from './projection';
import { roundToStep } from './scalar';
import type { Shape } from './shape';

const CELL_SIZE = 150;

/**
 * Returns a function that narrows `shapes` to those that may be within `distance` of a point. It
 * fills a grid cell on first use, so that many queries do not each scan every shape.
 */
export function createShapeIndex(shapes: readonly Shape[], distance: number) {
  const cellRadius = CELL_SIZE * Math.SQRT1_2 + distance;
  const cells = new Map<string, Shape[]>();
  return (point: Point): readonly Shape[] => {
    const center = { x: roundToStep(point.x, CELL_SIZE), y: roundToStep(point.y, CELL_SIZE) };
    const key = `${center.x},${center.y}`;
    const cell =
      cells.get(key) ??
      shapes.filter((shape) => getDistanceToExtendedShape(shape, center) <= cellRadius);
    cells.set(key, cell);
    return cell;
  };
}
