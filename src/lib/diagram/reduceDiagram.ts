import type { Diagram, ElementList } from './diagram';
import { createElement, getGivenElements, getUserElements } from './element';
import type { ElementEdit } from './elementEdit';
import { MAX_UNDO_STEP_COUNT, MAX_USER_ELEMENT_COUNT } from '../../constants/limits';

export type DiagramAction =
  | ElementEdit
  | { readonly type: 'undo' }
  | { readonly type: 'redo' }
  | { readonly type: 'reset' }
  | { readonly type: 'check'; readonly isCorrect: boolean }
  | { readonly type: 'rename'; readonly name: string };

export interface DiagramEnvironment {
  readonly getNow: () => Date;
  readonly createId: () => string;
}

export function isDiagramFull(elements: ElementList): boolean {
  return getUserElements(elements).length >= MAX_USER_ELEMENT_COUNT;
}

/** Returns the edited list, or null when `edit` is not allowed or changes nothing. */
function applyEdit(
  elements: ElementList,
  edit: ElementEdit,
  { getNow, createId }: DiagramEnvironment,
): ElementList | null {
  if (edit.type === 'add') {
    if (isDiagramFull(elements)) return null;
    const metadata = { id: createId(), given: false, createdAt: getNow().toISOString() };
    return [...elements, createElement(edit.shape, metadata)];
  }

  const target = elements.find((element) => element.id === edit.elementId);
  if (!target || target.given) return null;
  if (edit.type === 'remove') return elements.filter((element) => element !== target);
  if (edit.type === 'label' && edit.label === target.label) return null;

  const replacement =
    edit.type === 'move' ? createElement(edit.shape, target) : { ...target, label: edit.label };
  return elements.map((element) => (element === target ? replacement : element));
}

function pushUndoStep({ undoStack, elements }: Diagram): ElementList[] {
  return [...undoStack, elements].slice(-MAX_UNDO_STEP_COUNT);
}

function getChanges(
  diagram: Diagram,
  action: DiagramAction,
  environment: DiagramEnvironment,
): Partial<Diagram> | null {
  switch (action.type) {
    case 'undo': {
      const elements = diagram.undoStack.at(-1);
      if (!elements) return null;
      const undoStack = diagram.undoStack.slice(0, -1);
      const redoStack = [...diagram.redoStack, diagram.elements];
      return { elements, undoStack, redoStack, status: 'inProgress' };
    }
    case 'redo': {
      const elements = diagram.redoStack.at(-1);
      if (!elements) return null;
      const redoStack = diagram.redoStack.slice(0, -1);
      return { elements, undoStack: pushUndoStep(diagram), redoStack, status: 'inProgress' };
    }
    case 'reset': {
      const elements = getGivenElements(diagram.elements);
      return { elements, undoStack: [], redoStack: [], status: 'notStarted', lastCheckAt: null };
    }
    case 'check':
      return {
        status: action.isCorrect ? 'correct' : 'incorrect',
        lastCheckAt: environment.getNow().toISOString(),
      };
    case 'rename':
      return action.name === diagram.name ? null : { name: action.name };
    default: {
      const elements = applyEdit(diagram.elements, action, environment);
      if (!elements) return null;
      return { elements, undoStack: pushUndoStep(diagram), redoStack: [], status: 'inProgress' };
    }
  }
}

/** Applies the history and status rules. Returns `diagram` itself when nothing changes. */
export function reduceDiagram(
  diagram: Diagram,
  action: DiagramAction,
  environment: DiagramEnvironment,
): Diagram {
  const changes = getChanges(diagram, action, environment);
  if (!changes) return diagram;
  return { ...diagram, ...changes, updatedAt: environment.getNow().toISOString() };
}
