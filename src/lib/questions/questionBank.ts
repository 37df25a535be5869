import { type Question, questionSchema } from './questionSchema';
import questionData from '../../content/questions.json';

export const questions: readonly Question[] = questionSchema.array().parse(questionData);

export const questionIds: readonly string[] = questions.map((question) => question.id);

export function findQuestion(questionId: string): Question | undefined {
  return questions.find((question) => question.id === questionId);
}
