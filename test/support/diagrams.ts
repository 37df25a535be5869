import { createRandomShapes } from './random';
import { MAX_USER_ELEMENT_COUNT } from '../../src/constants/limits';
import { createDiagram, type Diagram, type DiagramTemplate } from '../../src/lib/diagram/diagram';
import {
  type DiagramAction,
  type DiagramEnvironment,
  reduceDiagram,
} from '../../src/lib/diagram/reduceDiagram';
import type { Shape } from '../../src/lib/geometry/shape';
import { getOperationShape, type Operation } from '../../src/lib/playback/script';
import { findQuestion } from '../../src/lib/questions/questionBank';
import type { Question } from '../../src/lib/questions/questionSchema';
import { compileSolution } from '../../src/lib/solutions/compileSolution';
import { serializeCanvasIndex, toCanvasEntry } from '../../src/lib/storage/canvasIndex';
import { serializeDiagram } from '../../src/lib/storage/diagramCodec';
import { CANVAS_INDEX_KEY, getDiagramKey } from '../../src/lib/storage/storageKeys';

const START_TIME_MS = Date.UTC(2026, 8, 7, 9);
const UUID_LENGTH = 36;

/** Returns a clock that advances a second per reading, and sequential ids as long as real ones. */
function createTestEnvironment(): DiagramEnvironment {
  let tickCount = 0;
  let idCount = 0;
  return {
    getNow: () => new Date(START_TIME_MS + 1000 * tickCount++),
    createId: () => String(idCount++).padStart(UUID_LENGTH, '0'),
  };
}

export const testEnvironment = createTestEnvironment();

export function getQuestion(number: number): Question {
  const question = findQuestion(`q${number}`);
  if (!question) throw new RangeError(`There is no question with number ${number}`);
  return question;
}

export function applyActions(diagram: Diagram, actions: readonly DiagramAction[]): Diagram {
  return actions.reduce(
    (current, action) => reduceDiagram(current, action, testEnvironment),
    diagram,
  );
}

function buildDiagram(template: DiagramTemplate, shapes: readonly Shape[]): Diagram {
  const emptyDiagram = createDiagram(template, testEnvironment.getNow().toISOString());
  return applyActions(
    emptyDiagram,
    shapes.map((shape) => ({ type: 'add', shape })),
  );
}

export function buildQuestionDiagram(number: number, shapes: readonly Shape[] = []): Diagram {
  const { id, title, given } = getQuestion(number);
  return buildDiagram({ id, questionId: id, name: title, elements: given }, shapes);
}

export function buildCanvasDiagram(name: string, shapes: readonly Shape[] = []): Diagram {
  return buildDiagram(
    { id: `canvas-${testEnvironment.createId()}`, questionId: null, name, elements: [] },
    shapes,
  );
}

export function buildFullDiagram(seed = 1): Diagram {
  return buildQuestionDiagram(1, createRandomShapes(MAX_USER_ELEMENT_COUNT, seed));
}

/**
 * Returns what a student does to follow the worked solution. Naming a crossing is not an action.
 */
export function getSolutionOperations(number: number): Operation[] {
  return compileSolution(getQuestion(number))
    .steps.flatMap((step) => step.operations)
    .filter((operation) => operation.type !== 'namePoint');
}

export function getSolutionShapes(number: number): Shape[] {
  return getSolutionOperations(number).flatMap((operation) => getOperationShape(operation) ?? []);
}

export function buildSolvedDiagram(number: number): Diagram {
  return applyActions(buildQuestionDiagram(number, getSolutionShapes(number)), [
    { type: 'check', isCorrect: true },
  ]);
}

/** Returns the keys and values that a device holds after saving `diagrams`. */
export function toStoredValues(...diagrams: Diagram[]): Record<string, string> {
  const canvases = diagrams.filter((diagram) => diagram.mode === 'canvas');
  return {
    ...Object.fromEntries(
      diagrams.map((diagram) => [getDiagramKey(diagram.id), serializeDiagram(diagram)]),
    ),
    [CANVAS_INDEX_KEY]: serializeCanvasIndex(canvases.map(toCanvasEntry)),
  };
}
