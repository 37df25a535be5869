import type { ToolResult } from './finishGesture';
import type { DragName, ToolState } from './toolState';
import type { Point } from '../geometry/point';
import { fromLocalPoint } from '../geometry/pose';
import { toScreenPose } from '../geometry/viewport';
import { getCompassLayout } from '../instruments/compassLayout';
import { getSizeScale } from '../instruments/display';
import { getPencilAxis } from '../instruments/pencil';
import type { InstrumentName } from '../instruments/poses';
import { getProtractorHandle, getProtractorRadius } from '../instruments/protractorLayout';
import { getRulerLayout, getRulerPencilPose } from '../instruments/rulerLayout';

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

/** A first-use label for the control at `anchor`, set on the side that faces away from `avoid`. */
export interface Callout {
  readonly id: CalloutId;
  readonly anchor: Point;
  readonly avoid: Point;
}

export function getCallouts(state: ToolState): Callout[] {
  const {
    viewport,
    poses: { ruler, compass, protractor },
  } = state;
  switch (state.tool) {
    case 'compass': {
      const { handles, hinge } = getCompassLayout(compass, viewport);
      return [
        { id: 'compassMove', anchor: handles.needleLeg, avoid: hinge },
        { id: 'compassRadius', anchor: handles.pencilLeg, avoid: handles.needleLeg },
        { id: 'compassDraw', anchor: handles.grip, avoid: hinge },
      ];
    }
    case 'ruler': {
      const { handle, bodyCenter, pencilTip } = getRulerLayout(ruler, state, state.rulerAnchors[0]);
      const pencil = getPencilAxis(
        getRulerPencilPose(ruler, state, pencilTip),
        getSizeScale(viewport),
      );
      const getEdgeSide = (position: Point) =>
        fromLocalPoint({ ...ruler, position }, { x: 0, y: ruler.isFlipped ? 1 : -1 });
      return [
        { id: 'rulerMove', anchor: bodyCenter, avoid: getEdgeSide(bodyCenter) },
        { id: 'rulerRotate', anchor: handle, avoid: getEdgeSide(handle) },
        { id: 'rulerDraw', anchor: pencil.end, avoid: pencil.start },
      ];
    }
    case 'protractor': {
      const screenPose = toScreenPose(viewport, protractor);
      const center = screenPose.position;
      const top = fromLocalPoint(screenPose, { x: 0, y: -0.9 * getProtractorRadius(viewport) });
      return [
        { id: 'protractorMove', anchor: center, avoid: top },
        { id: 'protractorRotate', anchor: getProtractorHandle(protractor, state), avoid: top },
        { id: 'protractorMark', anchor: top, avoid: center },
      ];
    }
    default:
      return [];
  }
}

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
