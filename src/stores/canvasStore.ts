import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DiagramState } from './diagramStore';
import type { StoreDependencies } from './storeDependencies';
import { MAX_CANVAS_COUNT, MAX_CANVAS_NAME_LENGTH } from '../constants/limits';
import type { Diagram, ElementList } from '../lib/diagram/diagram';
import {
  type CanvasEntry,
  readCanvasEntries,
  serializeCanvasIndex,
  toCanvasEntry,
} from '../lib/storage/canvasIndex';
import { CANVAS_ID_PREFIX, CANVAS_INDEX_KEY } from '../lib/storage/storageKeys';
import { truncateCharacters } from '../lib/text/userInput';
import { i18n } from '../platform/i18n';

/** Every asynchronous action rejects when a read fails, and then changes and writes nothing. */
export interface CanvasState {
  /** Newest first. Null until `loadCanvases` has succeeded, which must precede any change. */
  readonly entries: readonly CanvasEntry[] | null;
  readonly loadCanvases: () => Promise<void>;
  /** Resolves to undefined when there is no such canvas. */
  readonly openCanvas: (canvasId: string) => Promise<Diagram | undefined>;
  /** Returns the new canvas's id, or undefined at the limit. */
  readonly createCanvas: () => string | undefined;
  /** Resolves to the copy's id, or undefined at the limit. */
  readonly duplicateCanvas: (canvasId: string) => Promise<string | undefined>;
  readonly renameCanvas: (canvasId: string, name: string) => Promise<void>;
  readonly deleteCanvas: (canvasId: string) => void;
}

function createDefaultName(entries: readonly CanvasEntry[], number = entries.length + 1): string {
  const name = i18n.t('canvases.defaultName', { number });
  return entries.some((entry) => entry.name === name)
    ? createDefaultName(entries, number + 1)
    : name;
}

function createCopyName(name: string): string {
  const suffix = i18n.t('canvases.copySuffix');
  return truncateCharacters(name, MAX_CANVAS_NAME_LENGTH - suffix.length).trimEnd() + suffix;
}

function sortNewestFirst(entries: readonly CanvasEntry[]): CanvasEntry[] {
  return [...entries].sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
}

export function createCanvasStore(
  { storage, writeQueue, getNow, createId }: StoreDependencies,
  diagramStore: StoreApi<DiagramState>,
) {
  const { addDiagram, applyAction, openDiagram, removeDiagrams } = diagramStore.getState();

  return createStore<CanvasState>()((set, get) => {
    const getEntries = () => get().entries ?? [];

    function saveEntries(unsortedEntries: readonly CanvasEntry[]) {
      const entries = sortNewestFirst(unsortedEntries);
      writeQueue.scheduleWrite(CANVAS_INDEX_KEY, () => serializeCanvasIndex(entries));
      set({ entries });
    }

    function addCanvas(name: string, elements: ElementList) {
      if (getEntries().length >= MAX_CANVAS_COUNT) return undefined;
      const diagram = addDiagram({
        id: CANVAS_ID_PREFIX + createId(),
        questionId: null,
        name,
        elements,
      });
      saveEntries([toCanvasEntry(diagram), ...getEntries()]);
      void writeQueue.flush();
      return diagram.id;
    }

    diagramStore.subscribe(({ diagrams }) => {
      const getCurrentEntry = (entry: CanvasEntry) => diagrams[entry.id] ?? entry;
      const isStale = (entry: CanvasEntry) => {
        const { name, updatedAt } = getCurrentEntry(entry);
        return name !== entry.name || updatedAt !== entry.updatedAt;
      };
      if (!getEntries().some(isStale)) return;
      saveEntries(
        getEntries().map((entry) =>
          isStale(entry) ? toCanvasEntry(getCurrentEntry(entry)) : entry,
        ),
      );
    });

    return {
      entries: null,

      async loadCanvases() {
        if (get().entries) return;
        const { entries, isIndexStale } = await readCanvasEntries(storage, (id) => ({
          id,
          name: i18n.t('canvases.recoveredName'),
          updatedAt: getNow().toISOString(),
        }));
        // A concurrent call may have finished first, and the list may have changed since.
        if (get().entries) return;
        if (isIndexStale) saveEntries(entries);
        else set({ entries: sortNewestFirst(entries) });
      },

      async openCanvas(id) {
        await get().loadCanvases();
        const entry = getEntries().find((candidate) => candidate.id === id);
        return entry && openDiagram({ id, questionId: null, name: entry.name, elements: [] });
      },

      createCanvas: () => addCanvas(createDefaultName(getEntries()), []),

      async duplicateCanvas(canvasId) {
        const original = await get().openCanvas(canvasId);
        return original && addCanvas(createCopyName(original.name), original.elements);
      },

      async renameCanvas(canvasId, name) {
        await get().openCanvas(canvasId);
        applyAction(canvasId, { type: 'rename', name });
        void writeQueue.flush();
      },

      deleteCanvas(canvasId) {
        saveEntries(getEntries().filter((entry) => entry.id !== canvasId));
        removeDiagrams([canvasId]);
      },
    };
  });
}
