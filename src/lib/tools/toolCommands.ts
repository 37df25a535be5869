import { clampRadius } from './compass/compassTool';
import { createShapeDraft } from './drafts';
import { createAngleMarkDraft } from './protractor/protractorTool';
import { type ToolName, type ToolState, updatePose } from './toolState';
import { normalizeDeg } from '../geometry/angle';
import { getRectangleCenter, overlapsShape } from '../geometry/rectangle';
import { createCircle, createPointShape, createSegment } from '../geometry/shape';
import { createFittedViewport, getVisiblePlaneBounds } from '../geometry/viewport';
import { getPencilTip } from '../instruments/compassLayout';
import type { InstrumentName } from '../instruments/poses';
import { getRulerEdge } from '../instruments/rulerLayout';

/** What the tool tray and the options bar ask for. */
export type ToolCommand =
  | { readonly type: 'selectTool'; readonly tool: ToolName }
  | { readonly type: 'hideInstrument' }
  | { readonly type: 'setRadius'; readonly radius: number }
  | { readonly type: 'toggleRadiusLock' }
  | { readonly type: 'drawCircle' }
  | { readonly type: 'flipRuler' }
  | { readonly type: 'flipProtractor' }
  | { readonly type: 'setMarkAngle'; readonly degrees: number }
  | { readonly type: 'addAngleMark' }
  | { readonly type: 'fitViewport' };

function moveInstrumentIntoView(state: ToolState, instrument: InstrumentName): ToolState {
  const { ruler, compass, protractor } = state.poses;
  const extents = {
    ruler: getRulerEdge(ruler),
    compass: createSegment(compass.position, getPencilTip(compass)),
    protractor: createPointShape(protractor.position),
  };
  const visibleBounds = getVisiblePlaneBounds(state.viewport);
  if (overlapsShape(visibleBounds, extents[instrument])) return state;
  const movedState = updatePose(state, instrument, { position: getRectangleCenter(visibleBounds) });
  return instrument === 'ruler' ? { ...movedState, rulerAnchors: [] } : movedState;
}

function activateTool(previousState: ToolState, tool: ToolName): ToolState {
  const state = { ...previousState, tool, selectedElementId: null, pendingRulerAnchor: null };
  if (tool === 'select' || tool === 'point' || tool === 'eraser') return state;
  return moveInstrumentIntoView({ ...state, lastInstrument: tool }, tool);
}

export function reduceCommand(state: ToolState, command: ToolCommand): ToolState {
  const { ruler, compass, protractor } = state.poses;
  switch (command.type) {
    case 'selectTool':
      return activateTool(state, command.tool);
    case 'hideInstrument':
      return { ...state, lastInstrument: null };
    case 'setRadius':
      return updatePose(state, 'compass', { radius: clampRadius(command.radius) });
    case 'toggleRadiusLock':
      return { ...state, isRadiusLocked: !state.isRadiusLocked };
    case 'drawCircle':
      return { ...state, draft: createShapeDraft(createCircle(compass.position, compass.radius)) };
    case 'flipRuler':
      return updatePose(state, 'ruler', { isFlipped: !ruler.isFlipped });
    case 'flipProtractor':
      return updatePose(state, 'protractor', {
        rotationDeg: normalizeDeg(protractor.rotationDeg + 180),
      });
    case 'setMarkAngle':
      return { ...state, markAngleDeg: command.degrees };
    case 'addAngleMark':
      return { ...state, draft: createAngleMarkDraft(state, state.markAngleDeg) };
    case 'fitViewport':
      return { ...state, viewport: createFittedViewport(state.viewport) };
  }
}
