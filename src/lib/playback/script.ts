import type { ElementList } from '../diagram/diagram';
import { getPolarPoint, type Point } from '../geometry/point';
import { createArc, createPointShape, type Segment, type Shape } from '../geometry/shape';
import type { AngleReading } from '../instruments/protractorReading';

/** Radius of the protractor during playback, in plane units, so that its marks are fixed points. */
export const PLAYBACK_PROTRACTOR_RADIUS = 310;

/** One use of an instrument, in plane units. */
export type Operation =
  | {
      readonly type: 'setRadius';
      readonly center: Point;
      readonly radius: number;
      /** The point that the pencil is opened to, when the radius is copied from the figure. */
      readonly tip?: Point;
    }
  | {
      readonly type: 'drawArc';
      readonly center: Point;
      readonly radius: number;
      readonly fromDeg: number;
      readonly toDeg: number;
    }
  | {
      readonly type: 'ruleLine';
      /** Its ends are the two points that the ruler is aligned with. */
      readonly alignment: Segment;
      readonly segment: Segment;
    }
  | {
      readonly type: 'measureAngle';
      readonly vertex: Point;
      readonly angle: AngleReading;
      readonly label?: string;
    }
  | { readonly type: 'markPoint' | 'namePoint'; readonly position: Point; readonly label?: string };

export type OperationOf<Type extends Operation['type']> = Extract<Operation, { type: Type }>;

export interface ScriptStep {
  readonly caption: string;
  readonly reason?: string;
  readonly operations: readonly Operation[];
}

/** A construction to demonstrate: a worked solution, or the replay of a user's diagram. */
export interface Script {
  readonly given: ElementList;
  readonly steps: readonly ScriptStep[];
}

/** Returns what `operation` leaves on the plane. A measurement leaves a point only if labelled. */
export function getOperationShape(operation: Operation): Shape | undefined {
  switch (operation.type) {
    case 'setRadius':
      return undefined;
    case 'drawArc':
      return createArc(operation.center, operation.radius, operation.fromDeg, operation.toDeg);
    case 'ruleLine':
      return operation.segment;
    case 'measureAngle': {
      const { vertex, angle, label } = operation;
      if (!label) return undefined;
      return createPointShape(
        getPolarPoint(vertex, PLAYBACK_PROTRACTOR_RADIUS, angle.startDeg + angle.sweepDeg),
      );
    }
    case 'markPoint':
    case 'namePoint':
      return createPointShape(operation.position);
  }
}
