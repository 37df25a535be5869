import type { ToolResult } from './finishGesture';
import type { DragName, ToolState } from './toolState';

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
type TipId = CalloutId | 'compassTap' | 'protractorTap';

/** Returns the tip whose action `result` has just completed. `previous` is the state before it. */
export function findCompletedTip(previous: ToolState, result: ToolResult): TipId | undefined {
  const { state, completedGesture, edit } = result;
  const { tool } = state;
  if (!completedGesture || tool === 'select' || tool === 'point' || tool === 'eraser') {
    return undefined;
  }
  if (completedGesture === 'twist') return tool === 'compass' ? undefined : `${tool}Rotate`;
  if (completedGesture === 'tap') {
    if (edit) return 'protractorMark';
    const hasMoved = state.poses[tool].position !== previous.poses[tool].position;
    return hasMoved && tool !== 'ruler' ? `${tool}Tap` : undefined;
  }
  const tipByDrag: Partial<Record<DragName, CalloutId>> = TIP_BY_DRAG;
  return tipByDrag[completedGesture];
}
