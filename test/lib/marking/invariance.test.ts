import { createCircle, createSegment, isCircularCurve } from '../../../src/lib/geometry/shape';
import { getTargetFigures } from '../../../src/lib/marking/targetFigures';
import { questions } from '../../../src/lib/questions/questionBank';
import { getSolutionShapes } from '../../support/diagrams';
import { getVerdict } from '../../support/marking';
import { createRandomShapes } from '../../support/random';

const reverseSegment = (shape) =>
  shape.type === 'segment' ? createSegment(shape.end, shape.start) : shape;
const completeCircle = (shape) =>
  isCircularCurve(shape) ? createCircle(shape.center, shape.radius) : shape;

describe.each(questions)('question $number stays correct', ({ number }) => {
  const shapes = getSolutionShapes(number);

  test('with its segments reversed', () => {
    expect(getVerdict(number, shapes.map(reverseSegment))).toBe('correct');
  });

  test('with full circles for its arcs', () => {
    expect(getVerdict(number, shapes.map(completeCircle))).toBe('correct');
  });

  test.each([20, 470])('among %i leftovers', (leftoverCount) => {
    const leftovers = createRandomShapes(leftoverCount, number);
    expect(getVerdict(number, leftovers.toSpliced(leftoverCount / 2, 0, ...shapes))).toBe(
      'correct',
    );
  });
});

test.each(questions.filter(({ targets }) => targets.some((target) => target.requiresArcs)))(
  'the exact answer to question $number lacks arcs without its construction',
  ({ number, targets }) => {
    expect(getVerdict(number, targets.flatMap(getTargetFigures))).toBe('missingArcs');
  },
);
