import { useEffect } from 'react';

/** A longer gap means that the app was suspended, and must not skip the animation ahead. */
const MAX_FRAME_MS = 100;

/** Calls `onFrame` with the milliseconds since the previous frame, while `isRunning`. */
export function useAnimationFrames(isRunning: boolean, onFrame: (elapsedMs: number) => void): void {
  useEffect(() => {
    if (!isRunning) return undefined;
    let previousTimeMs: number | undefined;
    let frameId = requestAnimationFrame(function handleFrame(timeMs) {
      frameId = requestAnimationFrame(handleFrame);
      onFrame(Math.min(MAX_FRAME_MS, timeMs - (previousTimeMs ?? timeMs)));
      previousTimeMs = timeMs;
    });
    return () => cancelAnimationFrame(frameId);
  }, [isRunning, onFrame]);
}
