import { getFocalPoints } from './gestureMotion';
import type { OneFingerGesture, ToolState, TwoFingerGesture } from './toolState';
import { getDistance } from '../geometry/point';
import { anchorViewport, getZoom, toPlanePoint } from '../geometry/viewport';

export function panViewport(state: ToolState, { pointer, snapshot }: OneFingerGesture): ToolState {
  const grabPoint = toPlanePoint(snapshot.viewport, pointer.origin);
  return { ...state, viewport: anchorViewport(snapshot.viewport, grabPoint, pointer.position) };
}

export function pinchViewport(state: ToolState, gesture: TwoFingerGesture): ToolState {
  const { viewport } = gesture.snapshot;
  const [first, second] = gesture.pointers;
  const startSpan = Math.max(1, getDistance(first.origin, second.origin));
  const zoom = (getZoom(viewport) * getDistance(first.position, second.position)) / startSpan;
  const { origin, position } = getFocalPoints(gesture);
  return {
    ...state,
    viewport: anchorViewport(viewport, toPlanePoint(viewport, origin), position, zoom),
  };
}
