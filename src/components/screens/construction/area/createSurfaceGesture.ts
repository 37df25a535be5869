import { Gesture, type GestureTouchEvent } from 'react-native-gesture-handler';

import type { PointerInput } from '../../../../lib/tools/pointerEvents';

/**
 * Forwards raw touches to the tool reducers. The library's own pan, pinch and rotation values are
 * not used, because they drop the start of a movement differently on each platform.
 */
export function createSurfaceGesture(sendInput: (input: PointerInput) => void) {
  const createHandler = (type: PointerInput['type']) => (event: GestureTouchEvent) => {
    for (const { id, x, y } of event.changedTouches) {
      sendInput({ type, pointerId: id, position: { x, y } });
    }
  };
  return Gesture.Pan()
    .withTestId('drawing-surface')
    .minDistance(0)
    .runOnJS(true)
    .onTouchesDown(createHandler('pointerDown'))
    .onTouchesMove(createHandler('pointerMove'))
    .onTouchesUp(createHandler('pointerUp'))
    .onTouchesCancelled(createHandler('pointerCancel'));
}
