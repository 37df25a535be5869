import { applyPlacement, MIN_ANCHOR_SPACING } from './rulerPlacement';
import { getDistance } from '../../geometry/point';
import { toPlanePoint } from '../../geometry/viewport';
import { findRulerPart, getRulerPoseThrough } from '../../instruments/rulerLayout';
import { getSnapDistance } from '../../snapping/snapDistances';
import { findSnapPoint } from '../../snapping/snapPoints';
import type { Tool } from '../toolState';

const DRAG_BY_PART = {
  handle: 'rotateRuler',
  pencil: 'drawWithPencil',
  edge: 'drawAlongEdge',
  body: 'moveRuler',
} as const;

export const rulerTool: Tool = {
  findDrag(state, origin) {
    const part = findRulerPart(state.poses.ruler, state, state.rulerAnchors[0], origin);
    return part && DRAG_BY_PART[part];
  },

  reduceTap(state, position) {
    const target = toPlanePoint(state.viewport, position);
    const tapped = findSnapPoint(state.elements, target, getSnapDistance(state.viewport));
    const first = state.pendingRulerAnchor;
    if (!tapped || !first || getDistance(first, tapped) < MIN_ANCHOR_SPACING) {
      return { ...state, pendingRulerAnchor: tapped ?? null };
    }
    return applyPlacement(state, {
      pose: getRulerPoseThrough(first, tapped),
      anchors: [first, tapped],
    });
  },
};
