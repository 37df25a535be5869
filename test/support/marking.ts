import { buildQuestionDiagram, getQuestion } from './diagrams';
import type { Shape } from '../../src/lib/geometry/shape';
import { markAttempt } from '../../src/lib/marking/markAttempt';

export function markShapes(questionNumber: number, shapes: readonly Shape[]) {
  return markAttempt(
    getQuestion(questionNumber),
    buildQuestionDiagram(questionNumber, shapes).elements,
  );
}

export function getVerdict(questionNumber: number, shapes: readonly Shape[]) {
  const result = markShapes(questionNumber, shapes);
  return result.isCorrect ? 'correct' : result.reason;
}
