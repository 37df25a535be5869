import { decodeSegment } from '../diagram/element';
import { rotatePoint } from '../geometry/point';
import {
  createArc,
  createCircle,
  createPointShape,
  createSegment,
  type Segment,
  type Shape,
} from '../geometry/shape';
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
    case 'point': {
      const [x, y] = target.geometry;
      return [createPointShape({ x, y })];
    }
    case 'circle': {
      const [x, y, radius] = target.geometry;
      return [createCircle({ x, y }, radius)];
    }
    case 'arc': {
      const [x, y, radius, startDeg, endDeg] = target.geometry;
      return [createArc({ x, y }, radius, startDeg, endDeg)];
    }
    case 'angleValue':
      return createArms(target.baseArm, target.geometry[0]);
  }
}
