import { getVisibleInstrument, type ToolState } from './toolState';
import type { Point } from '../geometry/point';
import { getCompassLayout } from '../instruments/compassLayout';
import { getProtractorHandle } from '../instruments/protractorLayout';
import { getRulerLayout } from '../instruments/rulerLayout';

export type HandleId =
  | 'compass-needle-handle'
  | 'compass-radius-handle'
  | 'compass-sweep-handle'
  | 'ruler-rotation-handle'
  | 'protractor-rotation-handle';

export interface Handle {
  readonly id: HandleId;
  readonly position: Point;
  /** The direction that the handle moves in, if it has one. */
  readonly directionDeg?: number;
}

/** Returns the handles of the visible instrument, in screen points. */
export function getHandles(state: ToolState): Handle[] {
  const { ruler, compass, protractor } = state.poses;
  switch (getVisibleInstrument(state)) {
    case 'compass': {
      const { handles } = getCompassLayout(compass, state.viewport);
      return [
        { id: 'compass-needle-handle', position: handles.needleLeg },
        {
          id: 'compass-radius-handle',
          position: handles.pencilLeg,
          directionDeg: compass.rotationDeg,
        },
        { id: 'compass-sweep-handle', position: handles.grip },
      ];
    }
    case 'ruler': {
      const { handle } = getRulerLayout(ruler, state, state.rulerAnchors[0]);
      return [{ id: 'ruler-rotation-handle', position: handle }];
    }
    case 'protractor':
      return [
        { id: 'protractor-rotation-handle', position: getProtractorHandle(protractor, state) },
      ];
    case null:
      return [];
  }
}
