import { createStore } from 'zustand/vanilla';

import type { StoreDependencies } from './storeDependencies';
import { createDiagram, type Diagram, type DiagramTemplate } from '../lib/diagram/diagram';
import { type DiagramAction, reduceDiagram } from '../lib/diagram/reduceDiagram';
import type { InstrumentPoses } from '../lib/instruments/poses';
import type { Question } from '../lib/questions/questionSchema';
import { parseDiagram, serializeDiagram } from '../lib/storage/diagramCodec';
import { parsePoses, serializePoses } from '../lib/storage/poseCodec';
import { getDiagramKey, getToolPoseKey } from '../lib/storage/storageKeys';

type ById<Value> = Readonly<Partial<Record<string, Value>>>;

/** What a list row needs, without the undo history. */
type DiagramPreview = Pick<Diagram, 'status' | 'elements' | 'updatedAt'>;

/** Every asynchronous action rejects when a read fails, and then changes and writes nothing. */
export interface DiagramState {
  /** Diagrams stay here once opened, so changes outlive a failed write. */
  readonly diagrams: ById<Diagram>;
  /** Has no entry for a diagram whose instruments have their default poses. */
  readonly poses: ById<InstrumentPoses>;
  /** Null records that no readable diagram is stored. */
  readonly previews: ById<DiagramPreview | null>;
  readonly loadPreviews: (diagramIds: readonly string[]) => Promise<void>;
  /** Loads a diagram, or creates it from `template` when none is stored or it is corrupt. */
  readonly openDiagram: (template: DiagramTemplate) => Promise<Diagram>;
  readonly openQuestion: (question: Question) => Promise<Diagram>;
  readonly addDiagram: (template: DiagramTemplate) => Diagram;
  readonly applyAction: (diagramId: string, action: DiagramAction) => void;
  readonly savePoses: (diagramId: string, poses: InstrumentPoses) => void;
  /** Saves at once and updates the preview. Lists do not follow each edit, which would slow it. */
  readonly closeDiagram: (diagramId: string) => void;
  readonly removeDiagrams: (diagramIds: readonly string[]) => void;
}

function toPreview({ status, elements, updatedAt }: Diagram): DiagramPreview {
  return { status, elements, updatedAt };
}

function omitIds<Value>(values: ById<Value>, ids: readonly string[]): ById<Value> {
  return Object.fromEntries(Object.entries(values).filter(([id]) => !ids.includes(id)));
}

export function createDiagramStore(dependencies: StoreDependencies) {
  const { storage, writeQueue, showToast, getNow } = dependencies;

  return createStore<DiagramState>()((set, get) => {
    function saveDiagram(diagram: Diagram) {
      writeQueue.scheduleWrite(getDiagramKey(diagram.id), () => serializeDiagram(diagram));
      set({ diagrams: { ...get().diagrams, [diagram.id]: diagram } });
    }

    function setPreview(diagramId: string, diagram: Diagram | undefined) {
      set({ previews: { ...get().previews, [diagramId]: diagram ? toPreview(diagram) : null } });
    }

    async function loadPreview(diagramId: string) {
      if (diagramId in get().previews) return;
      const text = await storage.get(getDiagramKey(diagramId));
      setPreview(diagramId, get().diagrams[diagramId] ?? parseDiagram(text));
    }

    return {
      diagrams: {},
      poses: {},
      previews: {},

      async loadPreviews(diagramIds) {
        await Promise.all(diagramIds.map(loadPreview));
      },

      async openDiagram(template) {
        const { id } = template;
        const openedDiagram = get().diagrams[id];
        if (openedDiagram) return openedDiagram;

        const [diagramText, posesText] = await Promise.all([
          writeQueue.readLatest(getDiagramKey(id)),
          writeQueue.readLatest(getToolPoseKey(id)),
        ]);
        // A concurrent call may have opened the diagram during the read.
        const diagram = get().diagrams[id] ?? parseDiagram(diagramText);
        set({ poses: { [id]: parsePoses(posesText), ...get().poses } });
        if (diagram) {
          set({ diagrams: { ...get().diagrams, [id]: diagram } });
          return diagram;
        }
        if (diagramText !== null) showToast('diagramReset');
        return get().addDiagram(template);
      },

      openQuestion: ({ id, title, given }) =>
        get().openDiagram({ id, questionId: id, name: title, elements: given }),

      addDiagram(template) {
        const diagram = createDiagram(template, getNow().toISOString());
        saveDiagram(diagram);
        return diagram;
      },

      applyAction(diagramId, action) {
        const diagram = get().diagrams[diagramId];
        if (!diagram) return;
        const nextDiagram = reduceDiagram(diagram, action, dependencies);
        if (nextDiagram !== diagram) saveDiagram(nextDiagram);
      },

      savePoses(diagramId, poses) {
        if (!get().diagrams[diagramId]) return;
        writeQueue.scheduleWrite(getToolPoseKey(diagramId), () => serializePoses(diagramId, poses));
        set({ poses: { ...get().poses, [diagramId]: poses } });
      },

      closeDiagram(diagramId) {
        setPreview(diagramId, get().diagrams[diagramId]);
        void writeQueue.flush();
      },

      removeDiagrams(diagramIds) {
        for (const diagramId of diagramIds) {
          // Poses go first, so a stop in between leaves a whole diagram and no orphaned key.
          writeQueue.scheduleRemoval(getToolPoseKey(diagramId));
          writeQueue.scheduleRemoval(getDiagramKey(diagramId));
          setPreview(diagramId, undefined);
        }
        set({
          diagrams: omitIds(get().diagrams, diagramIds),
          poses: omitIds(get().poses, diagramIds),
        });
        void writeQueue.flush();
      },
    };
  });
}
