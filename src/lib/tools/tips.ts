import type { ToolResult } from './finishGesture';
import type { DragName, ToolState } from './toolState';
import type { InstrumentName } from '../instruments/poses';

/** Tip ids are stored on the device, so renaming one shows that tip again. */
const TIP_BY_DRAG = {
  moveCompass: 'compassMove',
  setRadius: 'compassRadius',
  sweepArc: 'compassDraw',
  moveRuler: 'rulerMove',
  rotateRuler: 'rulerRotate',
  drawWithPencil: 'rulerDraw',
  drawAlongEdge: 'rulerDraw',
  moveProtractor: 'protractorMove',
  rotateProtractor: 'protractorRotate',
  markAngle: 'protractorMark',
} as const;

export type CalloutId = (typeof TIP_BY_DRAG)[keyof typeof TIP_BY_DRAG];
type TipId = CalloutId | `${InstrumentName}Tap`;

/** Returns the tip whose action `result` has just completed. `previous` is the state before it. */
export function findCompletedTip(previous: ToolState, result: ToolResult): TipId | undefined {
  const { state, completedGesture, edit } = result;
  const { tool } = state;
  if (!completedGesture || tool === 'select' || tool === 'point' || tool === 'eraser')
    return undefined;
  if (completedGesture === 'twist') return tool === 'compass' ? undefined : `${tool}Rotate`;
  if (completedGesture === 'tap') {
    if (edit) return 'protractorMark';
    return state.poses[tool].position === previous.poses[tool].position ? undefined : `${tool}Tap`;
  }
  const tipByDrag: Partial<Record<DragName, CalloutId>> = TIP_BY_DRAG;
  return tipByDrag[completedGesture];
}
