import { type DragName, EMPTY_DRAFT, type ToolRejection, type ToolState } from './toolState';
import type { ElementEdit } from '../diagram/elementEdit';
import { flipCompassIntoView } from '../instruments/compassLayout';
import { flipRulerIntoView } from '../instruments/rulerLayout';

export interface ToolResult {
  readonly state: ToolState;
  /** The change to make to the diagram. */
  readonly edit?: ElementEdit;
  readonly rejection?: ToolRejection;
  readonly completedGesture?: DragName | 'tap' | 'twist';
}

/** Flips the instrument in use if it is out of reach. `poses` keeps its identity otherwise. */
function flipInstrumentIntoView(state: ToolState): ToolState {
  const { poses, viewport, lastInstrument } = state;
  const compass =
    lastInstrument === 'compass' ? flipCompassIntoView(poses.compass, viewport) : poses.compass;
  const ruler = lastInstrument === 'ruler' ? flipRulerIntoView(poses.ruler, viewport) : poses.ruler;
  if (compass === poses.compass && ruler === poses.ruler) return state;
  return { ...state, poses: { ...poses, compass, ruler } };
}

/** Commits the draft and returns to idle. */
export function finishGesture(state: ToolState): ToolResult {
  const idleState: ToolState = { ...state, interaction: { type: 'idle' }, draft: EMPTY_DRAFT };
  const { edit, rejection } = state.draft;
  return { state: flipInstrumentIntoView(idleState), edit, rejection };
}
