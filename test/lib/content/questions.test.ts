import { isOnPlane } from '../../../src/lib/geometry/rectangle';
import { getDefiningPoints } from '../../../src/lib/geometry/shape';
import { getTargetFigures } from '../../../src/lib/marking/targetFigures';
import { questions } from '../../../src/lib/questions/questionBank';
import {
  findNextQuestion,
  findQuestionToContinue,
} from '../../../src/lib/questions/questionProgress';
import { getQuestion } from '../../support/diagrams';

/** Later entries of `statuses` were worked on later. */
function createProgress(statuses) {
  return Object.fromEntries(
    Object.entries(statuses).map(([id, status], index) => [
      id,
      { status, updatedAt: new Date(index).toISOString() },
    ]),
  );
}

test('the bank holds q1 to q32 in order', () => {
  expect(questions.map(({ id, number }) => [id, number])).toEqual(
    Array.from({ length: 32 }, (_, index) => [`q${index + 1}`, index + 1]),
  );
});

test('every target lies inside the plane', () => {
  const targets = questions.flatMap((question) =>
    [question.targets, ...question.alternativeTargets].flat(),
  );
  expect(
    targets.filter((target) => !getDefiningPoints(getTargetFigures(target)[0]).every(isOnPlane)),
  ).toEqual([]);
});

test('Next skips solved questions and wraps round', () => {
  expect(
    findNextQuestion(createProgress({ q32: 'correct', q1: 'correct' }), getQuestion(31)).id,
  ).toBe('q2');
});

test.each([
  ['the first question on a fresh install', {}, 'q1'],
  ['the unsolved question worked on last', { q9: 'inProgress', q4: 'incorrect' }, 'q4'],
  ['the question after the one just solved', { q2: 'inProgress', q7: 'correct' }, 'q8'],
])('Continue offers %s', (_, statuses, expectedId) => {
  expect(findQuestionToContinue(createProgress(statuses)).id).toBe(expectedId);
});
