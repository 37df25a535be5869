import { finishGesture, type ToolResult } from './finishGesture';
import { DRAG_REDUCERS, TOOLS, TWIST_REDUCERS } from './toolRegistry';
import {
  EMPTY_DRAFT,
  getIdleState,
  getPointers,
  getVisibleInstrument,
  type Interaction,
  type Pointer,
  type ToolState,
} from './toolState';
import { pinchViewport } from './viewportGestures';
import { getDistance, type Point } from '../geometry/point';

/** A touch that moves less than this is a tap. */
const TAP_SLOP_PT = 8;

/** `position` is in the drawing area's screen points. */
export interface PointerInput {
  readonly type: 'pointerDown' | 'pointerMove' | 'pointerUp' | 'pointerCancel';
  readonly pointerId: number;
  readonly position: Point;
}

/** Stores `interaction` and updates the poses, viewport and draft to match it. */
function applyInteraction(previousState: ToolState, interaction: Interaction): ToolState {
  const state = { ...previousState, interaction };
  switch (interaction.type) {
    case 'idle':
      return state;
    case 'pressing': {
      const { snapshot, pointer } = interaction;
      return { ...state, draft: TOOLS[state.tool].reduceTap(snapshot, pointer.position).draft };
    }
    case 'dragging':
      return interaction.dragName ? DRAG_REDUCERS[interaction.dragName](state, interaction) : state;
    case 'twisting':
      return TWIST_REDUCERS[interaction.instrument](state, interaction);
    case 'pinching':
      return pinchViewport(state, interaction);
  }
}

function createTwoFingerInteraction(
  snapshot: ToolState,
  pointers: [Pointer, Pointer],
): Interaction {
  const instrument = getVisibleInstrument(snapshot);
  const canTwist = instrument === 'ruler' || instrument === 'protractor';
  return canTwist && pointers.every(({ origin }) => TOOLS[instrument].findDrag(snapshot, origin))
    ? { type: 'twisting', instrument, pointers, snapshot }
    : { type: 'pinching', pointers, snapshot };
}

function pressPointer(state: ToolState, { pointerId, position }: PointerInput): ToolState {
  const pointer = { id: pointerId, origin: position, position };
  const { interaction } = state;
  if (interaction.type === 'idle') {
    return applyInteraction(state, { type: 'pressing', pointer, snapshot: state });
  }
  // A first finger that has only moved over empty paper can still become half of a pinch.
  if ('pointers' in interaction || (interaction.type === 'dragging' && interaction.dragName)) {
    return state;
  }
  const { snapshot } = interaction;
  const firstPointer = { ...interaction.pointer, origin: interaction.pointer.position };
  return {
    ...snapshot,
    interaction: createTwoFingerInteraction(snapshot, [firstPointer, pointer]),
  };
}

function movePointer(state: ToolState, { pointerId, position }: PointerInput): ToolState {
  const { interaction } = state;
  if (interaction.type === 'idle') return state;

  const updatePointer = (pointer: Pointer) =>
    pointer.id === pointerId ? { ...pointer, position } : pointer;
  if ('pointers' in interaction) {
    const [first, second] = interaction.pointers;
    return applyInteraction(state, {
      ...interaction,
      pointers: [updatePointer(first), updatePointer(second)],
    });
  }

  const pointer = updatePointer(interaction.pointer);
  if (interaction.type === 'pressing' && getDistance(pointer.origin, position) >= TAP_SLOP_PT) {
    const { snapshot } = interaction;
    const dragName = TOOLS[state.tool].findDrag(snapshot, pointer.origin);
    return applyInteraction(
      { ...state, draft: EMPTY_DRAFT },
      { type: 'dragging', dragName, pointer, snapshot },
    );
  }
  return applyInteraction(state, { ...interaction, pointer });
}

function releasePointer(state: ToolState, input: PointerInput): ToolResult {
  // A release can carry a newer position than the last move.
  const movedState = movePointer(state, input);
  const { interaction } = movedState;
  switch (interaction.type) {
    case 'pressing': {
      const tappedState = TOOLS[state.tool].reduceTap(interaction.snapshot, input.position);
      return { ...finishGesture(tappedState), completedGesture: 'tap' };
    }
    case 'dragging':
      return { ...finishGesture(movedState), completedGesture: interaction.dragName };
    case 'twisting':
      return { ...finishGesture(movedState), completedGesture: 'twist' };
    default:
      return finishGesture(movedState);
  }
}

/** A gesture belongs to the fingers that began it; events from any other finger are ignored. */
export function reducePointerInput(state: ToolState, input: PointerInput): ToolResult {
  const isTracked = getPointers(state).some((pointer) => pointer.id === input.pointerId);
  if (input.type === 'pointerDown') {
    // A second press with a tracked id means that the platform dropped that pointer's release.
    return { state: pressPointer(isTracked ? getIdleState(state) : state, input) };
  }
  if (!isTracked) return { state };
  if (input.type === 'pointerCancel') return { state: getIdleState(state) };
  return input.type === 'pointerMove'
    ? { state: movePointer(state, input) }
    : releasePointer(state, input);
}
