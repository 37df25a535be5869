import {
  applyActions,
  buildCanvasDiagram,
  buildQuestionDiagram,
  buildSolvedDiagram,
  getQuestion,
  getSolutionShapes,
} from './diagrams';
import { createRandomShapes } from './random';
import { createRange } from '../../src/lib/collections/createRange';
import type { Diagram } from '../../src/lib/diagram/diagram';
import { getShapes } from '../../src/lib/diagram/element';

/** Returns questions with every status. */
export function buildMixedProgress(): Diagram[] {
  return [
    ...[1, 2, 7, 8, 11, 13, 14, 16, 19, 23, 28, 30].map(buildSolvedDiagram),
    applyActions(buildQuestionDiagram(4, getSolutionShapes(4).slice(0, 1)), [
      { type: 'check', isCorrect: false },
    ]),
    buildQuestionDiagram(3, getSolutionShapes(3).slice(0, 1)),
  ];
}

export function buildSampleCanvases(): Diagram[] {
  const questionNumberByName = {
    Hexagon: 28,
    'Angles homework': 4,
    'Year 9 bisector demo': 2,
    'Triangle practice': 19,
  };
  return Object.entries(questionNumberByName).map(([name, number]) =>
    buildCanvasDiagram(name, [
      ...getShapes(getQuestion(number).given),
      ...getSolutionShapes(number),
    ]),
  );
}

/** Returns `canvasCount` canvases that each hold the same `elementCount` random elements. */
export function buildManyCanvases(canvasCount: number, elementCount: number): Diagram[] {
  const canvas = buildCanvasDiagram('Canvas', createRandomShapes(elementCount, 1));
  return createRange(1, canvasCount).map((number) => ({
    ...canvas,
    id: `canvas-${number}`,
    name: `Canvas ${number}`,
  }));
}
