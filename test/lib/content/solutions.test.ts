import { getPairs } from '../../../src/lib/collections/getPairs';
import { getShapes } from '../../../src/lib/diagram/element';
import { getDistance } from '../../../src/lib/geometry/point';
import { getBoundsOnPlane } from '../../../src/lib/geometry/rectangle';
import { isPointShape } from '../../../src/lib/geometry/shape';
import { questions } from '../../../src/lib/questions/questionBank';
import { getDemonstration } from '../../../src/lib/solutions/getDemonstration';
import { splitEmphasis } from '../../../src/lib/text/emphasis';
import { getSolutionShapes } from '../../support/diagrams';
import { getVerdict } from '../../support/marking';

/** About 19 pt on a phone, so a touch that is 6 pt off still picks the right point. */
const MIN_POINT_SPACING = 50;

describe.each(questions)('the solution of question $number', (question) => {
  const { steps, finalFrame } = getDemonstration(question).timeline;
  const finalShapes = getShapes(finalFrame.elements);

  test('is marked Correct', () => {
    expect(getVerdict(question.number, getSolutionShapes(question.number))).toBe('correct');
  });

  test('is not Correct without its last drawing step', () => {
    expect(getVerdict(question.number, getSolutionShapes(question.number).slice(0, -1))).not.toBe(
      'correct',
    );
  });

  test('stays inside the plane', () => {
    const { left, top, right, bottom } = getBoundsOnPlane(finalShapes);
    expect(Math.min(left, top, 1000 - right, 750 - bottom)).toBeGreaterThan(10);
  });

  test('keeps its points well apart', () => {
    const distances = getPairs(finalShapes.filter(isPointShape)).map(([a, b]) =>
      getDistance(a.position, b.position),
    );
    expect(Math.min(...distances)).toBeGreaterThanOrEqual(MIN_POINT_SPACING);
  });

  test('mentions only points that it labels', () => {
    const mentionedNames = steps
      .flatMap(({ caption, reason }) => splitEmphasis(`${caption} ${reason}`))
      .flatMap(({ text, isEmphasized }) => (isEmphasized ? [...text] : []));
    expect(finalFrame.elements.map(({ label }) => label)).toEqual(
      expect.arrayContaining(mentionedNames),
    );
  });
});
