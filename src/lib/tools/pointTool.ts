import { createPointDraft } from './drafts';
import type { Tool } from './toolState';
import { containsPoint, insetRectangle, PLANE_BOUNDS } from '../geometry/rectangle';
import { toPlanePoint } from '../geometry/viewport';
import { getSnapDistance } from '../snapping/snapDistances';
import { isSnapPoint, snapPosition } from '../snapping/snapPoints';

export const pointTool: Tool = {
  findDrag: () => 'addPoint',

  reduceTap(state, position) {
    const target = toPlanePoint(state.viewport, position);
    const range = getSnapDistance(state.viewport);
    if (!containsPoint(insetRectangle(PLANE_BOUNDS, -range), target)) {
      return { ...state, draft: { rejection: 'outsidePlane' } };
    }
    const point = snapPosition(state.elements, target, range);
    const snapPoints = isSnapPoint(state.elements, point) ? [point] : [];
    return { ...state, draft: { ...createPointDraft(state.elements, point), snapPoints } };
  },
};
