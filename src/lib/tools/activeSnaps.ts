import { getVisibleInstrument, type ToolState } from './toolState';
import { memoizeByIdentity } from '../collections/memoize';
import { isSamePoint, type Point } from '../geometry/point';
import { isSnapPoint } from '../snapping/snapPoints';

function getInstrumentSnapPoints(state: ToolState): readonly Point[] {
  const instrument = getVisibleInstrument(state);
  if (instrument === null) return [];
  if (instrument === 'ruler') {
    return state.pendingRulerAnchor ? [state.pendingRulerAnchor] : state.rulerAnchors;
  }
  const { position } = state.poses[instrument];
  return isSnapPoint(state.elements, position) ? [position] : [];
}

/** Returns the points that the instrument and the draft are snapped to. */
export const getActiveSnapPoints = memoizeByIdentity((state: ToolState): readonly Point[] => [
  ...getInstrumentSnapPoints(state),
  ...(state.draft.snapPoints ?? []),
]);

/** Tests whether `next` is snapped to a point or a value that `previous` was not. */
export function hasNewSnap(previous: ToolState, next: ToolState): boolean {
  const { snappedValue } = next.draft;
  if (snappedValue !== undefined && snappedValue !== previous.draft.snappedValue) return true;
  const previousPoints = getActiveSnapPoints(previous);
  return getActiveSnapPoints(next).some(
    (point) => !previousPoints.some((previousPoint) => isSamePoint(point, previousPoint)),
  );
}
