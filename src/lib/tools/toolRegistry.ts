import { compassTool, moveCompass, rotateCompass, setRadius } from './compass/compassTool';
import { sweepArc } from './compass/sweepArc';
import { eraserTool } from './eraserTool';
import { pointTool } from './pointTool';
import {
  moveProtractor,
  rotateProtractor,
  twistProtractor,
} from './protractor/protractorPlacement';
import { markAngle, protractorTool } from './protractor/protractorTool';
import { drawAlongEdge, drawWithPencil } from './ruler/drawSegment';
import { moveRuler, rotateRuler, twistRuler } from './ruler/rulerPlacement';
import { rulerTool } from './ruler/rulerTool';
import { moveElement, selectTool } from './selectTool';
import type { DragName, OneFingerGesture, Tool, ToolName, ToolState } from './toolState';
import { panViewport } from './viewportGestures';

type DragReducer = (state: ToolState, gesture: OneFingerGesture) => ToolState;

export const TOOLS: Record<ToolName, Tool> = {
  select: selectTool,
  ruler: rulerTool,
  compass: compassTool,
  protractor: protractorTool,
  point: pointTool,
  eraser: eraserTool,
};

export const DRAG_REDUCERS: Record<DragName, DragReducer> = {
  moveCompass,
  setRadius,
  rotateCompass,
  sweepArc,
  moveRuler,
  rotateRuler,
  drawWithPencil,
  drawAlongEdge,
  moveProtractor,
  rotateProtractor,
  markAngle,
  addPoint: (state, { pointer }) => pointTool.reduceTap(state, pointer.position),
  eraseElement: (state, { pointer }) => eraserTool.reduceTap(state, pointer.position),
  moveElement,
  panViewport,
};

export const TWIST_REDUCERS = { ruler: twistRuler, protractor: twistProtractor };
