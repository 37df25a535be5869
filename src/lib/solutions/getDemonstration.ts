import { compileSolution } from './compileSolution';
import { memoizeByIdentity } from '../collections/memoize';
import { markAttempt } from '../marking/markAttempt';
import { createTimeline } from '../playback/timeline';
import type { Question } from '../questions/questionSchema';

/** Returns the timeline of a question's worked solution, and the marking of its final figure. */
export const getDemonstration = memoizeByIdentity((question: Question) => {
  const timeline = createTimeline(compileSolution(question));
  return { timeline, result: markAttempt(question, timeline.finalFrame.elements) };
});
