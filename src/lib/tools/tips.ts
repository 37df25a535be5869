import type { ToolResult } from './finishGesture';
import type { DragName, ToolState } from './toolState';
import type { InstrumentName } from '../instruments/poses';

/** Tip ids are stored on the device, so renaming one shows that tip again. */
export type CalloutId =
  | `compass${'Move' | 'Radius' | 'Draw'}`
  | `ruler${'Move' | 'Rotate' | 'Draw'}`
  | `protractor${'Move' | 'Rotate' | 'Mark'}`;

type TipId = CalloutId | 'compassTap' | 'protractorTap';

const TIPS_BY_DRAG: Partial<Record<DragName, TipId[]>> = {
  moveCompass: ['compassMove'],
  setRadius: ['compassRadius'],
  sweepArc: ['compassDraw'],
  moveRuler: ['rulerMove'],
  rotateRuler: ['rulerRotate'],
  drawWithPencil: ['rulerDraw'],
  drawAlongEdge: ['rulerDraw'],
  moveProtractor: ['protractorMove'],
  rotateProtractor: ['protractorRotate'],
  markAngle: ['protractorMark'],
};

/** A shortcut also completes the tips for the drags that it replaces. */
const TIPS_BY_TAP_SHORTCUT: Record<InstrumentName, TipId[]> = {
  compass: ['compassTap', 'compassMove'],
  ruler: ['rulerMove', 'rulerRotate'],
  protractor: ['protractorTap', 'protractorMove'],
};

/**
 * Returns the tips whose actions `result` has just completed. `previous` is the state before it.
 */
export function getCompletedTips(previous: ToolState, result: ToolResult): TipId[] {
  const { tool, poses } = result.state;
  if (tool === 'select' || tool === 'point' || tool === 'eraser') return [];
  switch (result.completedGesture) {
    case undefined:
      return [];
    case 'twist':
      return tool === 'ruler' ? ['rulerRotate'] : ['protractorRotate'];
    case 'tap':
      // The only tap that draws is on the protractor's scale.
      if (result.edit) return ['protractorMark'];
      return poses[tool].position === previous.poses[tool].position
        ? []
        : TIPS_BY_TAP_SHORTCUT[tool];
    default:
      return TIPS_BY_DRAG[result.completedGesture] ?? [];
  }
}
