import { questions } from './questionBank';
import type { Question } from './questionSchema';
import { findMinimum } from '../collections/findMinimum';
import type { Diagram, DiagramStatus } from '../diagram/diagram';

/** The state of each question that has a diagram, by question id. */
type Progress = Readonly<Partial<Record<string, Pick<Diagram, 'status' | 'updatedAt'> | null>>>;

export function getQuestionStatus(progress: Progress, question: Question): DiagramStatus {
  return progress[question.id]?.status ?? 'notStarted';
}

function getUnsolvedQuestions(progress: Progress): Question[] {
  return questions.filter((question) => getQuestionStatus(progress, question) !== 'correct');
}

export function countCorrectQuestions(progress: Progress): number {
  return questions.length - getUnsolvedQuestions(progress).length;
}

/** Returns the first unsolved question after `current`, wrapping round to the start. */
export function findNextQuestion(progress: Progress, current: Question): Question | undefined {
  const others = getUnsolvedQuestions(progress).filter((question) => question !== current);
  return others.find((question) => question.number > current.number) ?? others[0];
}

/** Returns the question worked on last if it is unsolved, or else the next unsolved one. */
export function findQuestionToContinue(progress: Progress): Question | undefined {
  const started = questions.filter(
    (question) => getQuestionStatus(progress, question) !== 'notStarted',
  );
  const latest = findMinimum(started, ({ id }) => -Date.parse(progress[id]?.updatedAt ?? ''));
  if (!latest) return questions[0];
  return getQuestionStatus(progress, latest) === 'correct'
    ? findNextQuestion(progress, latest)
    : latest;
}
