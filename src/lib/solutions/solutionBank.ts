import { type Solution, solutionSchema } from './solutionSchema';
import angle60 from '../../content/solutions/angle60.json';
import angle90 from '../../content/solutions/angle90.json';
import angleBisector from '../../content/solutions/angleBisector.json';
import copyAngle from '../../content/solutions/copyAngle.json';
import locus from '../../content/solutions/locus.json';
import mixed from '../../content/solutions/mixed.json';
import perpBisector from '../../content/solutions/perpBisector.json';
import perpFromPoint from '../../content/solutions/perpFromPoint.json';
import triangle from '../../content/solutions/triangle.json';
import { memoizeByIdentity } from '../collections/memoize';
import type { Question, Topic } from '../questions/questionSchema';

const SOLUTIONS_BY_TOPIC: Record<Topic, readonly { questionId: string }[]> = {
  perpBisector,
  angleBisector,
  perpFromPoint,
  copyAngle,
  angle60,
  angle90,
  triangle,
  locus,
  mixed,
};

export const getSolution = memoizeByIdentity(({ id, topic }: Question): Solution =>
  solutionSchema.parse(SOLUTIONS_BY_TOPIC[topic].find(({ questionId }) => questionId === id)),
);
