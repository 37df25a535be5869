import { createRange } from '../../../src/lib/collections/createRange';
import { getPolarPoint } from '../../../src/lib/geometry/point';
import { markAttempt } from '../../../src/lib/marking/markAttempt';
import { questions } from '../../../src/lib/questions/questionBank';
import { followSolution } from '../../support/followSolution';
import { createRandom } from '../../support/random';
import { ToolDriver } from '../../support/ToolDriver';

const MAX_TOUCH_ERROR_PT = 6;
const SEEDS = createRange(1, 20);

function isSolvedWithTouchError(question, seed) {
  const random = createRandom(1000 * question.number + seed);
  const driver = new ToolDriver({
    questionNumber: question.number,
    // The square root spreads the errors evenly over the disc instead of towards its centre.
    addTouchError: (position) =>
      getPolarPoint(position, MAX_TOUCH_ERROR_PT * Math.sqrt(random(0, 1)), random(0, 360)),
  });
  followSolution(driver, question.number);
  return markAttempt(question, driver.diagram.elements).isCorrect;
}

test.each(questions)(
  'question $number is Correct on a phone with every touch up to 6 pt off',
  (question) => {
    expect(SEEDS.filter((seed) => !isSolvedWithTouchError(question, seed))).toEqual([]);
  },
);
