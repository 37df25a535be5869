import { z } from 'zod';

import type { DiagramElement } from './element';

export const diagramHeaderSchema = z.object({
  id: z.string(),
  mode: z.enum(['question', 'canvas']),
  questionId: z.string().nullable(),
  name: z.string().min(1),
  status: z.enum(['notStarted', 'inProgress', 'correct', 'incorrect']),
  lastCheckAt: z.iso.datetime().nullable(),
  updatedAt: z.iso.datetime(),
});

/** The given elements, then the user's, in drawing order. */
export type ElementList = readonly DiagramElement[];

export interface Diagram extends Readonly<z.infer<typeof diagramHeaderSchema>> {
  readonly elements: ElementList;
  /** Earlier element lists, the most recent last. */
  readonly undoStack: readonly ElementList[];
  /** Undone element lists, the next to redo last. */
  readonly redoStack: readonly ElementList[];
}

export type DiagramStatus = Diagram['status'];

/** What a new diagram starts from. A canvas has a null `questionId`. */
export type DiagramTemplate = Pick<Diagram, 'id' | 'questionId' | 'name' | 'elements'>;

export function createDiagram(template: DiagramTemplate, timestamp: string): Diagram {
  return {
    ...template,
    mode: template.questionId === null ? 'canvas' : 'question',
    undoStack: [],
    redoStack: [],
    status: 'notStarted',
    lastCheckAt: null,
    updatedAt: timestamp,
  };
}
