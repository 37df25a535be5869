import type { Point } from './point';
import { isNearShape } from './projection';
import { roundToStep } from './scalar';
import type { Shape } from './shape';

const CELL_SIZE = 80;

/**
 * Returns a function that finds the shapes within `distance` of a point. It fills a grid cell on
 * first use, so that many queries do not each scan every shape.
 */
export function createShapeIndex(shapes: readonly Shape[], distance: number) {
  const cellRadius = CELL_SIZE * Math.SQRT1_2 + distance;
  const cells = new Map<string, Shape[]>();
  return (point: Point): Shape[] => {
    const center = { x: roundToStep(point.x, CELL_SIZE), y: roundToStep(point.y, CELL_SIZE) };
    const key = `${center.x},${center.y}`;
    const cell = cells.get(key) ?? shapes.filter((shape) => isNearShape(shape, center, cellRadius));
    cells.set(key, cell);
    return cell.filter((shape) => isNearShape(shape, point, distance));
  };
}
