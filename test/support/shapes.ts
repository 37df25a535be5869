import {
  createArc,
  createCircle,
  createPointShape,
  createSegment,
} from '../../src/lib/geometry/shape';

/** Shape constructors that take the numbers of an element's `data`, for literal test values. */
export const shape = {
  point: (x: number, y: number) => createPointShape({ x, y }),
  segment: (x1: number, y1: number, x2: number, y2: number) =>
    createSegment({ x: x1, y: y1 }, { x: x2, y: y2 }),
  circle: (x: number, y: number, radius: number) => createCircle({ x, y }, radius),
  arc: (x: number, y: number, radius: number, fromDeg: number, toDeg: number) =>
    createArc({ x, y }, radius, fromDeg, toDeg),
};
