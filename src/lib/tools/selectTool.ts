import { compassTool } from './compass/compassTool';
import { getDragOffset } from './gestureMotion';
import { protractorTool } from './protractor/protractorTool';
import { rulerTool } from './ruler/rulerTool';
import type { DragName, OneFingerGesture, Tool, ToolState } from './toolState';
import { memoizeLatest } from '../collections/memoize';
import type { ElementList } from '../diagram/diagram';
import { type DiagramElement, getShape, getUserElements } from '../diagram/element';
import { addPoints, isSamePoint, ORIGIN, type Point, subtractPoints } from '../geometry/point';
import { getNearestPoint, isNearShape } from '../geometry/projection';
import { clampPoint, PLANE_BOUNDS } from '../geometry/rectangle';
import { getDefiningPoints, translateShape } from '../geometry/shape';
import { toPlanePoint } from '../geometry/viewport';
import { getHandleHitRadius } from '../instruments/handles';
import { findNearestElement } from '../snapping/findNearestElement';
import { getSnapDistance } from '../snapping/snapDistances';
import { findSnapPoint } from '../snapping/snapPoints';

const INSTRUMENT_TOOLS = { ruler: rulerTool, compass: compassTool, protractor: protractorTool };

/** What each drag that draws, or changes the radius, does in Move/Select instead. */
const DRAG_REPLACEMENTS: Partial<Record<DragName, DragName>> = {
  setRadius: 'rotateCompass',
  sweepArc: 'rotateCompass',
  drawWithPencil: 'moveRuler',
  drawAlongEdge: 'moveRuler',
  markAngle: 'moveProtractor',
};

export function getSelectedElement(state: ToolState): DiagramElement | undefined {
  if (state.selectedElementId === null) return undefined;
  return state.elements.find((element) => element.id === state.selectedElementId);
}

/** Memoised so that every move of one drag reuses the list's cached snap sources. */
const excludeElement = memoizeLatest((elements: ElementList, excluded: DiagramElement) =>
  elements.filter((element) => element !== excluded),
);

/** Adjusts `offset` so that one of the element's defining points lands on a snap point in range. */
function snapOffset(state: ToolState, element: DiagramElement, offset: Point) {
  const otherElements = excludeElement(state.elements, element);
  const range = getSnapDistance(state.viewport);
  for (const point of getDefiningPoints(getShape(element))) {
    const snapPoint = findSnapPoint(otherElements, addPoints(point, offset), range);
    if (snapPoint) return { offset: subtractPoints(snapPoint, point), snapPoints: [snapPoint] };
  }
  return { offset, snapPoints: [] };
}

export function moveElement(state: ToolState, gesture: OneFingerGesture): ToolState {
  const element = getSelectedElement(state);
  if (!element) return state;
  const shape = getShape(element);
  const grabPoint = getNearestPoint(shape, toPlanePoint(state.viewport, gesture.pointer.origin));
  const target = clampPoint(PLANE_BOUNDS, addPoints(grabPoint, getDragOffset(gesture)));
  const { offset, snapPoints } = snapOffset(state, element, subtractPoints(target, grabPoint));
  if (isSamePoint(offset, ORIGIN)) return { ...state, draft: { snapPoints } };
  const edit = {
    type: 'move',
    elementId: element.id,
    shape: translateShape(shape, offset),
  } as const;
  return { ...state, draft: { edit, snapPoints } };
}

export const selectTool: Tool = {
  findDrag(state, origin) {
    const { viewport, lastInstrument } = state;
    const selected = getSelectedElement(state);
    const range = getHandleHitRadius(viewport) / viewport.scale;
    if (selected && isNearShape(getShape(selected), toPlanePoint(viewport, origin), range)) {
      return 'moveElement';
    }
    const dragName = lastInstrument && INSTRUMENT_TOOLS[lastInstrument].findDrag(state, origin);
    return dragName ? (DRAG_REPLACEMENTS[dragName] ?? dragName) : 'panViewport';
  },

  reduceTap(state, position) {
    const target = toPlanePoint(state.viewport, position);
    const range = getSnapDistance(state.viewport);
    const element = findNearestElement(getUserElements(state.elements), target, range);
    return { ...state, selectedElementId: element?.id ?? null };
  },
};
