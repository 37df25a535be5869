import { z } from 'zod';

import { parseVersioned, serializeVersioned } from './versionedJson';
import { type Diagram, diagramHeaderSchema, type ElementList } from '../diagram/diagram';
import { type DiagramElement, elementSchema } from '../diagram/element';

/** From `start` up to but excluding `end`, over `elements` followed by `historyElements`. */
type IndexRange = [start: number, end: number];

const NO_ELEMENTS: ElementList = [];

/** Checked here and not by `z.int()`, which is slow over the thousands of ranges in a history. */
function isValidRange([start, end]: IndexRange, elementCount: number): boolean {
  const isIntegral = Number.isInteger(start) && Number.isInteger(end);
  return isIntegral && start >= 0 && start < end && end <= elementCount;
}

const stackSchema = z.array(z.array(z.tuple([z.number(), z.number()])));

const storedDiagramSchema = diagramHeaderSchema
  .extend({
    elements: z.array(elementSchema),
    historyElements: z.array(elementSchema),
    undoStack: stackSchema,
    redoStack: stackSchema,
  })
  .refine(({ elements, historyElements, undoStack, redoStack }) =>
    [...undoStack, ...redoStack]
      .flat()
      .every((range) => isValidRange(range, elements.length + historyElements.length)),
  );

function toIndexRanges(indices: readonly number[]): IndexRange[] {
  const ranges: IndexRange[] = [];
  let lastRange: IndexRange | undefined;
  for (const index of indices) {
    if (lastRange?.[1] === index) {
      lastRange[1] += 1;
    } else {
      lastRange = [index, index + 1];
      ranges.push(lastRange);
    }
  }
  return ranges;
}

/** Stores each element once: literal snapshots would exceed the 2 MB that Android can read. */
export function serializeDiagram(diagram: Diagram): string {
  const indexByElement = new Map(diagram.elements.map((element, index) => [element, index]));
  const registerElement = (element: DiagramElement) => {
    indexByElement.set(element, indexByElement.size);
    return indexByElement.size - 1;
  };
  const encodeSnapshot = (snapshot: ElementList) =>
    toIndexRanges(
      snapshot.map((element) => indexByElement.get(element) ?? registerElement(element)),
    );

  const undoStack = diagram.undoStack.map(encodeSnapshot);
  const redoStack = diagram.redoStack.map(encodeSnapshot);
  const historyElements = [...indexByElement.keys()].slice(diagram.elements.length);
  return serializeVersioned({ ...diagram, historyElements, undoStack, redoStack });
}

/** Returns undefined when `text` is null or corrupt. */
export function parseDiagram(text: string | null): Diagram | undefined {
  const storedDiagram = parseVersioned(text, storedDiagramSchema);
  if (!storedDiagram) return undefined;

  const { historyElements, undoStack, redoStack, ...fields } = storedDiagram;
  const allElements = [...fields.elements, ...historyElements];
  // concat copies each range in one step, where flatMap would visit every element.
  const decodeSnapshot = (ranges: IndexRange[]) =>
    NO_ELEMENTS.concat(...ranges.map(([start, end]) => allElements.slice(start, end)));
  return {
    ...fields,
    undoStack: undoStack.map(decodeSnapshot),
    redoStack: redoStack.map(decodeSnapshot),
  };
}
