import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppStores } from './appStores';
import type { Diagram } from '../lib/diagram/diagram';
import type { DiagramElement } from '../lib/diagram/element';
import { type DiagramAction, isDiagramFull } from '../lib/diagram/reduceDiagram';
import { DEFAULT_POSES } from '../lib/instruments/poses';
import { markAttempt } from '../lib/marking/markAttempt';
import type { MarkResult } from '../lib/marking/markResult';
import type { Question } from '../lib/questions/questionSchema';
import { getSolution } from '../lib/solutions/solutionBank';
import { hasNewSnap } from '../lib/tools/activeSnaps';
import { createToolState, reduceToolEvent, type ToolEvent } from '../lib/tools/reduceToolEvent';
import { getCompletedTips } from '../lib/tools/tips';
import { getIdleState, isGestureActive, type ToolState } from '../lib/tools/toolState';
import type { HapticMeaning } from '../platform/haptics';

/** The state of one Construction screen. Only finished gestures reach the diagram store. */
export interface ConstructionState {
  readonly toolState: ToolState;
  /** The last Check, until the next edit. */
  readonly result: MarkResult | null;
  readonly banner: 'result' | 'hint' | 'full' | null;
  readonly hintIndex: number;
  readonly isInstrumentFaded: boolean;
  readonly sendToolEvent: (event: ToolEvent) => void;
  readonly editDiagram: (action: DiagramAction) => void;
  /** Adopts the diagram store's elements, which another screen may also have edited. */
  readonly syncElements: () => void;
  /** Also puts the instruments and the zoom back, ready for the next demonstration. */
  readonly resetDiagram: () => void;
  readonly checkAnswer: (question: Question) => void;
  /** Shows the current hint, or the next one if it is already showing. */
  readonly showHint: (question: Question) => void;
  readonly dismissBanner: () => void;
}

export type ConstructionStore = StoreApi<ConstructionState>;

export interface ConstructionListeners {
  readonly onHaptic: (meaning: HapticMeaning) => void;
  readonly onElementAdded: (element: DiagramElement) => void;
}

export function createConstructionStore(
  { id, elements: initialElements }: Diagram,
  { diagramStore, settingsStore, toastStore }: AppStores,
  { onHaptic, onElementAdded }: ConstructionListeners,
): ConstructionStore {
  const { applyAction, savePoses, poses } = diagramStore.getState();
  const { settings, completeTip } = settingsStore.getState();

  const requestHaptic = (meaning: HapticMeaning) => {
    if (settings.isHapticsEnabled) onHaptic(meaning);
  };

  return createStore<ConstructionState>()((set, get) => {
    /** A hint stays while the student follows it; other feedback gives way to the work. */
    const getResumedFeedback = () => ({
      isInstrumentFaded: false,
      banner: get().banner === 'hint' ? ('hint' as const) : null,
    });

    return {
      toolState: createToolState(initialElements, poses[id] ?? DEFAULT_POSES, settings),
      result: null,
      banner: null,
      hintIndex: 0,
      isInstrumentFaded: false,

      sendToolEvent(event) {
        const previous = get().toolState;
        const toolResult = reduceToolEvent(previous, event);
        const { state: toolState, edit, rejection } = toolResult;
        if (toolState === previous) return;
        set(event.type === 'resize' ? { toolState } : { toolState, ...getResumedFeedback() });

        if ('pointerId' in event && hasNewSnap(previous, toolState)) requestHaptic('snap');
        const settledPoses = getIdleState(toolState).poses;
        if (settledPoses !== getIdleState(previous).poses) savePoses(id, settledPoses);
        getCompletedTips(previous, toolResult).forEach(completeTip);
        if (rejection) toastStore.getState().showToast(rejection);
        if (edit) get().editDiagram(edit);
      },

      editDiagram(action) {
        const { toolState } = get();
        if (isGestureActive(toolState)) return;
        if (action.type === 'add' && isDiagramFull(toolState.elements)) {
          set({ banner: 'full' });
          return;
        }

        applyAction(id, action);
        get().syncElements();
        const lastElement = get().toolState.elements.at(-1);
        if (action.type === 'add' && lastElement) onElementAdded(lastElement);
      },

      syncElements() {
        const { toolState } = get();
        const elements = diagramStore.getState().diagrams[id]?.elements;
        if (!elements || elements === toolState.elements) return;
        const { state } = reduceToolEvent(toolState, { type: 'setElements', elements });
        set({ toolState: state, result: null, ...getResumedFeedback() });
      },

      resetDiagram() {
        get().editDiagram({ type: 'reset' });
        get().sendToolEvent({ type: 'restoreDefaults' });
        set({ result: null, banner: null, hintIndex: 0 });
      },

      checkAnswer(question) {
        const { toolState } = get();
        if (isGestureActive(toolState)) return;
        const result = markAttempt(question, toolState.elements);
        applyAction(id, { type: 'check', isCorrect: result.isCorrect });
        set({ result, banner: 'result', isInstrumentFaded: true });
        requestHaptic(result.isCorrect ? 'correct' : 'incorrect');
      },

      showHint(question) {
        const { banner, hintIndex } = get();
        const lastIndex = getSolution(question).steps.length - 1;
        set({
          isInstrumentFaded: false,
          banner: 'hint',
          hintIndex: banner === 'hint' ? Math.min(hintIndex + 1, lastIndex) : hintIndex,
        });
      },

      dismissBanner: () => set({ banner: null, isInstrumentFaded: false }),
    };
  });
}
