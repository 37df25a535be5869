import { EMPTY_DRAFT, type Tool } from './toolState';
import { getUserElements } from '../diagram/element';
import { toPlanePoint } from '../geometry/viewport';
import { findNearestElement } from '../snapping/findNearestElement';
import { getSnapDistance } from '../snapping/snapDistances';

export const eraserTool: Tool = {
  findDrag: () => 'eraseElement',

  reduceTap(state, position) {
    const target = toPlanePoint(state.viewport, position);
    const range = getSnapDistance(state.viewport);
    const element = findNearestElement(getUserElements(state.elements), target, range);
    if (element) return { ...state, draft: { edit: { type: 'remove', elementId: element.id } } };
    const isOnGivenElement = findNearestElement(state.elements, target, range) !== undefined;
    return { ...state, draft: isOnGivenElement ? { rejection: 'givenElement' } : EMPTY_DRAFT };
  },
};
