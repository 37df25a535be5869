import { finishGesture, type ToolResult } from './finishGesture';
import { type PointerInput, reducePointerInput } from './pointerEvents';
import { findRulerAnchors } from './ruler/rulerPlacement';
import { reduceCommand, type ToolCommand } from './toolCommands';
import {
  EMPTY_DRAFT,
  getIdleState,
  isGestureActive,
  type ToolState,
  updatePose,
} from './toolState';
import type { ElementList } from '../diagram/diagram';
import { getShape } from '../diagram/element';
import type { Size } from '../geometry/rectangle';
import { createFittedViewport } from '../geometry/viewport';
import type { DisplayOptions } from '../instruments/display';
import { findClearCompassPose } from '../instruments/findClearCompassPose';
import { DEFAULT_POSES, type InstrumentPoses } from '../instruments/poses';
import { isSnapPoint } from '../snapping/snapPoints';

const DEFAULT_MARK_ANGLE_DEG = 90;
const MAX_AVOIDED_ELEMENT_COUNT = 20;

export type ToolEvent =
  | PointerInput
  | ToolCommand
  | { readonly type: 'restoreDefaults' }
  | { readonly type: 'resize'; readonly size: Size }
  | { readonly type: 'setElements'; readonly elements: ElementList };

/** The viewport has no size until the first `resize` event. */
export function createToolState(
  elements: ElementList,
  poses: InstrumentPoses,
  { isLeftHanded, isProjectorMode }: DisplayOptions,
): ToolState {
  return {
    elements,
    poses,
    isLeftHanded,
    isProjectorMode,
    viewport: createFittedViewport({ width: 0, height: 0 }),
    tool: 'compass',
    lastInstrument: 'compass',
    rulerAnchors: findRulerAnchors(elements, poses.ruler),
    pendingRulerAnchor: null,
    isRadiusLocked: false,
    markAngleDeg: DEFAULT_MARK_ANGLE_DEG,
    selectedElementId: null,
    interaction: { type: 'idle' },
    draft: EMPTY_DRAFT,
  };
}

/** Where the compass is clear of the figure depends on the area, so it waits for the first size. */
function positionUnusedCompass(state: ToolState): ToolState {
  if (state.poses.compass !== DEFAULT_POSES.compass) return state;
  const figure = state.elements.slice(0, MAX_AVOIDED_ELEMENT_COUNT).map(getShape);
  return updatePose(state, 'compass', findClearCompassPose(figure, state));
}

/** Cancels any gesture, whose screen positions no longer mean what they did, and fits the plane. */
function resizeViewport(state: ToolState, size: Size): ToolResult {
  const viewport = createFittedViewport(size);
  const { width, height } = state.viewport;
  if (viewport.width === width && viewport.height === height) return { state };
  return finishGesture(positionUnusedCompass({ ...getIdleState(state), viewport }));
}

/** Cancels any gesture and drops the anchors whose points no longer exist. */
function replaceElements(state: ToolState, elements: ElementList): ToolState {
  if (elements === state.elements) return state;
  const idleState = getIdleState(state);
  const rulerAnchors = idleState.rulerAnchors.filter((anchor) => isSnapPoint(elements, anchor));
  return { ...idleState, elements, rulerAnchors, pendingRulerAnchor: null };
}

export function reduceToolEvent(state: ToolState, event: ToolEvent): ToolResult {
  if ('pointerId' in event) return reducePointerInput(state, event);
  if (event.type === 'resize') return resizeViewport(state, event.size);
  if (event.type === 'setElements') return { state: replaceElements(state, event.elements) };
  if (isGestureActive(state)) return { state };
  if (event.type === 'restoreDefaults') {
    return resizeViewport(createToolState(state.elements, DEFAULT_POSES, state), state.viewport);
  }
  return finishGesture(reduceCommand(getIdleState(state), event));
}
