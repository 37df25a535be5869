import { decodeSegment, decodeShape } from '../diagram/element';
import { rotatePoint } from '../geometry/point';
import { createArc, createSegment, type Segment, type Shape } from '../geometry/shape';
import type { Target } from '../questions/questionSchema';

/** Returns the two arms at `degrees` from `baseArm`, one on each side. */
export function createArms({ start, end }: Segment, degrees: number): [Segment, Segment] {
  return [
    createSegment(start, rotatePoint(end, start, -degrees)),
    createSegment(start, rotatePoint(end, start, degrees)),
  ];
}

/** Returns the exact figures that would satisfy `target`. Only an angle value has two. */
export function getTargetFigures(target: Target): [Shape, ...Shape[]] {
  switch (target.kind) {
    case 'line':
    case 'ray':
    case 'segment':
      return [decodeSegment(target.geometry)];
    case 'point':
      return [decodeShape({ type: 'point', data: target.geometry })];
    case 'circle':
      return [decodeShape({ type: 'circle', data: target.geometry })];
    case 'arc': {
      // Unlike an element's arc, a locus can run the full 360° and is then a circle.
      const [x, y, radius, startDeg, endDeg] = target.geometry;
      return [createArc({ x, y }, radius, startDeg, endDeg)];
    }
    case 'angleValue':
      return createArms(target.baseArm, target.geometry[0]);
  }
}
