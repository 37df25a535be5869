import type { ElementList } from '../diagram/diagram';
import type { ElementEdit } from '../diagram/elementEdit';
import type { Point } from '../geometry/point';
import type { Segment } from '../geometry/shape';
import type { Display } from '../instruments/display';
import type { InstrumentName, InstrumentPoses } from '../instruments/poses';
import type { AngleReading } from '../instruments/protractorReading';

export const TOOL_NAMES = ['select', 'ruler', 'compass', 'protractor', 'point', 'eraser'] as const;

export type ToolName = (typeof TOOL_NAMES)[number];

export type DragName =
  | 'moveCompass'
  | 'setRadius'
  | 'rotateCompass'
  | 'sweepArc'
  | 'moveRuler'
  | 'rotateRuler'
  | 'drawWithPencil'
  | 'drawAlongEdge'
  | 'moveProtractor'
  | 'rotateProtractor'
  | 'markAngle'
  | 'addPoint'
  | 'eraseElement'
  | 'moveElement'
  | 'panViewport';

/** Why a gesture changed nothing. */
export type ToolRejection = 'givenElement' | 'outsidePlane';

/** Rotation of the compass since a sweep began, and the extremes that it has reached. */
export interface SweepRange {
  readonly offsetDeg: number;
  readonly minDeg: number;
  readonly maxDeg: number;
}

/** The preview of the gesture in progress. */
export interface Draft {
  /** Drawn as the preview, and committed unchanged on release. */
  readonly edit?: ElementEdit;
  readonly rejection?: ToolRejection;
  readonly snapPoints?: readonly Point[];
  /** A radius, degree or scale mark that the gesture has snapped to. */
  readonly snappedValue?: number;
  readonly magnifiedPoint?: Point;
  /** The path of the ruler's pencil, before it is clipped to the plane. */
  readonly stroke?: Segment;
  readonly markedAngle?: AngleReading;
  readonly sweep?: SweepRange;
}

/** A finger on the drawing area, in screen points. */
export interface Pointer {
  readonly id: number;
  readonly origin: Point;
  readonly position: Point;
}

/** `snapshot` is the idle state before the first finger landed, which a cancel restores. */
export interface OneFingerGesture {
  readonly pointer: Pointer;
  readonly snapshot: ToolState;
}

export interface TwoFingerGesture {
  readonly pointers: readonly [Pointer, Pointer];
  readonly snapshot: ToolState;
}

export type Interaction =
  | { readonly type: 'idle' }
  | ({ readonly type: 'pressing' } & OneFingerGesture)
  | ({ readonly type: 'dragging'; readonly dragName: DragName | undefined } & OneFingerGesture)
  | ({ readonly type: 'twisting'; readonly instrument: 'ruler' | 'protractor' } & TwoFingerGesture)
  | ({ readonly type: 'pinching' } & TwoFingerGesture);

export interface ToolState extends Display {
  readonly elements: ElementList;
  readonly tool: ToolName;
  /** The instrument that Move/Select shows, or null once it has been put away. */
  readonly lastInstrument: InstrumentName | null;
  readonly poses: InstrumentPoses;
  /** Snap points on the ruler's edge. The first is its pivot; with two it is aligned. */
  readonly rulerAnchors: readonly Point[];
  /** The first of the two taps that align the ruler. */
  readonly pendingRulerAnchor: Point | null;
  readonly isRadiusLocked: boolean;
  readonly markAngleDeg: number;
  readonly selectedElementId: string | null;
  readonly interaction: Interaction;
  readonly draft: Draft;
}

export const EMPTY_DRAFT: Draft = {};

/** How one tool interprets a finger. Positions are in screen points. */
export interface Tool {
  readonly findDrag: (state: ToolState, origin: Point) => DragName | undefined;
  /** Returns the state after a tap. While the finger is down, its draft is the preview. */
  readonly reduceTap: (state: ToolState, position: Point) => ToolState;
}

export function getVisibleInstrument({ tool, lastInstrument }: ToolState): InstrumentName | null {
  return tool === 'point' || tool === 'eraser' ? null : lastInstrument;
}

/** Tests whether a gesture has passed the point where it could still be a tap. */
export function isGestureActive({ interaction }: ToolState): boolean {
  return interaction.type !== 'idle' && interaction.type !== 'pressing';
}

export function getPointers({ interaction }: ToolState): readonly Pointer[] {
  if (interaction.type === 'idle') return [];
  return 'pointer' in interaction ? [interaction.pointer] : interaction.pointers;
}

/** Returns the state as it was before the gesture in progress, if there is one. */
export function getIdleState(state: ToolState): ToolState {
  return state.interaction.type === 'idle' ? state : state.interaction.snapshot;
}

export function updatePose<Name extends InstrumentName>(
  state: ToolState,
  instrument: Name,
  changes: Partial<InstrumentPoses[Name]>,
): ToolState {
  const pose = { ...state.poses[instrument], ...changes };
  return { ...state, poses: { ...state.poses, [instrument]: pose } };
}
