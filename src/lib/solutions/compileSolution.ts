import { getSolution } from './solutionBank';
import type { SolutionAction } from './solutionSchema';
import { findMinimum } from '../collections/findMinimum';
import { getShape } from '../diagram/element';
import { intersectCurves } from '../geometry/intersection';
import { getDirectionDeg, getDistance, getPolarPoint, type Point } from '../geometry/point';
import {
  createSegment,
  type Curve,
  getSegmentDirectionDeg,
  isCurve,
  type Shape,
} from '../geometry/shape';
import { getOperationShape, type Operation, type Script } from '../playback/script';
import type { Question } from '../questions/questionSchema';

/** The named shapes and the compass radius that the actions so far have left. */
interface Scope {
  readonly shapes: Map<string, Shape>;
  radius: number;
}

const SIDE_COSTS = {
  top: ({ y }: Point) => y,
  bottom: ({ y }: Point) => -y,
  left: ({ x }: Point) => x,
  right: ({ x }: Point) => -x,
};

function resolvePoint({ shapes }: Scope, name: string): Point {
  const shape = shapes.get(name);
  if (shape?.type !== 'point') throw new Error(`Point "${name}" is not defined`);
  return shape.position;
}

function resolveCurve(scope: Scope, name: string): Curve {
  const shape = scope.shapes.get(name);
  if (shape && isCurve(shape)) return shape;
  return createSegment(resolvePoint(scope, name.slice(0, 1)), resolvePoint(scope, name.slice(1)));
}

function resolveCrossing(
  scope: Scope,
  { of, side }: Extract<SolutionAction, { of: unknown }>,
): Point {
  const crossings = intersectCurves(resolveCurve(scope, of[0]), resolveCurve(scope, of[1]));
  const crossing = side ? findMinimum(crossings, SIDE_COSTS[side]) : crossings[0];
  if (!crossing || (crossings.length > 1 && !side)) {
    throw new Error(
      `Curves "${of[0]}" and "${of[1]}" have ${crossings.length} crossings, side is ${side}`,
    );
  }
  return crossing;
}

function resolveAction(scope: Scope, action: SolutionAction): Operation {
  switch (action.type) {
    case 'setRadius':
      return {
        type: 'setRadius',
        center: resolvePoint(scope, action.center),
        radius: action.radius,
      };
    case 'copyRadius': {
      const center = resolvePoint(scope, action.center);
      const tip = resolvePoint(scope, action.to);
      return { type: 'setRadius', center, radius: getDistance(center, tip), tip };
    }
    case 'drawArc': {
      const { type, fromDeg, toDeg } = action;
      return {
        type,
        center: resolvePoint(scope, action.center),
        radius: scope.radius,
        fromDeg,
        toDeg,
      };
    }
    case 'nameCrossing':
      return { type: 'namePoint', position: resolveCrossing(scope, action), label: action.name };
    case 'markCrossing':
      return { type: 'markPoint', position: resolveCrossing(scope, action), label: action.name };
    case 'ruleLine': {
      const { through, extend } = action;
      const alignment = createSegment(
        resolvePoint(scope, through[0]),
        resolvePoint(scope, through[1]),
      );
      const directionDeg = getSegmentDirectionDeg(alignment);
      const start = getPolarPoint(alignment.start, -extend[0], directionDeg);
      const end = getPolarPoint(alignment.end, extend[1], directionDeg);
      return { type: 'ruleLine', alignment, segment: createSegment(start, end) };
    }
    case 'measureAngle': {
      const vertex = resolvePoint(scope, action.vertex);
      const startDeg = getDirectionDeg(vertex, resolvePoint(scope, action.arm));
      return {
        type: 'measureAngle',
        vertex,
        angle: { startDeg, sweepDeg: -action.degrees },
        label: action.mark,
      };
    }
  }
}

function getDefinedName(action: SolutionAction): string | undefined {
  if (action.type === 'ruleLine') return action.through.join('');
  if (action.type === 'measureAngle') return action.mark;
  return 'name' in action ? action.name : undefined;
}

function compileAction(scope: Scope, action: SolutionAction): Operation {
  const operation = resolveAction(scope, action);
  const name = getDefinedName(action);
  const shape = getOperationShape(operation);
  if (name && shape) scope.shapes.set(name, shape);
  if (operation.type === 'setRadius') scope.radius = operation.radius;
  return operation;
}

/** Resolves the names in a question's solution to coordinates. Throws if a name has no shape. */
export function compileSolution(question: Question): Script {
  const shapes = new Map(
    question.given.map((element) => [element.label ?? element.type, getShape(element)]),
  );
  const scope: Scope = { shapes, radius: 0 };
  const steps = getSolution(question).steps.map(({ actions, ...text }) => ({
    ...text,
    operations: actions.map((action) => compileAction(scope, action)),
  }));
  return { given: question.given, steps };
}
