import { createStore, type StoreApi } from 'zustand/vanilla';

import { getStepIndex, type Timeline } from '../lib/playback/timeline';

const SPEEDS = [1, 1.5, 2, 0.5] as const;

export interface PlaybackState {
  readonly timeMs: number;
  /** Time advances until it reaches this: the end, the end of one step, or `timeMs` when paused. */
  readonly stopAtMs: number;
  readonly speed: number;
  readonly advanceTime: (elapsedMs: number) => void;
  /** Pauses, resumes, or starts again from the end. */
  readonly togglePlayback: () => void;
  /** Moves by `offset` steps. When paused, it plays that one step and pauses again. */
  readonly skipSteps: (offset: 1 | -1) => void;
  readonly cycleSpeed: () => void;
}

export type PlaybackStore = StoreApi<PlaybackState>;
export type PlaybackStatus = 'playing' | 'paused' | 'ended';

export function getPlaybackStatus(
  { timeMs, stopAtMs }: PlaybackState,
  { durationMs }: Timeline,
): PlaybackStatus {
  if (timeMs === durationMs) return 'ended';
  return stopAtMs === durationMs ? 'playing' : 'paused';
}

export function createPlaybackStore(timeline: Timeline): PlaybackStore {
  const { durationMs, steps } = timeline;

  return createStore<PlaybackState>()((set, get) => ({
    timeMs: 0,
    stopAtMs: durationMs,
    speed: SPEEDS[0],

    advanceTime(elapsedMs) {
      const { timeMs, stopAtMs, speed } = get();
      set({ timeMs: Math.min(stopAtMs, timeMs + elapsedMs * speed) });
    },

    togglePlayback() {
      const { timeMs } = get();
      const status = getPlaybackStatus(get(), timeline);
      if (status === 'playing') set({ stopAtMs: timeMs });
      else set({ timeMs: status === 'ended' ? 0 : timeMs, stopAtMs: durationMs });
    },

    skipSteps(offset) {
      const step = steps[Math.max(0, getStepIndex(timeline, get().timeMs) + offset)];
      const isPlaying = getPlaybackStatus(get(), timeline) === 'playing';
      if (step) set({ timeMs: step.startMs, stopAtMs: isPlaying ? durationMs : step.settledMs });
      else set({ timeMs: durationMs, stopAtMs: durationMs });
    },

    cycleSpeed() {
      const index = SPEEDS.findIndex((speed) => speed === get().speed);
      set({ speed: SPEEDS[index + 1] ?? SPEEDS[0] });
    },
  }));
}
