import { getDemonstration } from '../../src/lib/solutions/getDemonstration';
import { createPlaybackStore } from '../../src/stores/playbackStore';
import { getQuestion } from '../support/diagrams';

const { timeline } = getDemonstration(getQuestion(1));

function startPlayback() {
  const store = createPlaybackStore(timeline);
  return { ...store.getState(), getTimeMs: () => store.getState().timeMs };
}

test('time advances at the chosen speed', () => {
  const playback = startPlayback();
  playback.cycleSpeed();
  playback.advanceTime(100);
  expect(playback.getTimeMs()).toBe(150);
});

test('time stands still while paused', () => {
  const playback = startPlayback();
  playback.togglePlayback();
  playback.advanceTime(100);
  expect(playback.getTimeMs()).toBe(0);
});

test('Next while paused plays one step and stops', () => {
  const playback = startPlayback();
  playback.togglePlayback();
  playback.skipSteps(1);
  playback.advanceTime(timeline.durationMs);
  expect(playback.getTimeMs()).toBe(timeline.steps[1].settledMs);
});

test('Previous in the first step goes to the start', () => {
  const playback = startPlayback();
  playback.advanceTime(500);
  playback.skipSteps(-1);
  expect(playback.getTimeMs()).toBe(0);
});

test('playing at the end starts again', () => {
  const playback = startPlayback();
  playback.advanceTime(timeline.durationMs);
  playback.togglePlayback();
  playback.advanceTime(100);
  expect(playback.getTimeMs()).toBe(100);
});
