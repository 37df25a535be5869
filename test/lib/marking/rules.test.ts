import { getSolutionShapes } from '../../support/diagrams';
import { getVerdict, markShapes } from '../../support/marking';
import { shape } from '../../support/shapes';

const { arc, circle, point, segment } = shape;

const BISECTOR = segment(500, 100, 500, 650);
const BISECTOR_ARCS = [circle(300, 375, 250), circle(700, 375, 250)];

describe('a line target', () => {
  test.each([
    ['a short piece of the line', segment(500, 200, 500, 240), 'correct'],
    ['a line 1.9 units off', segment(501.9, 100, 501.9, 650), 'correct'],
    ['a line 2.1 units off', segment(502.1, 100, 502.1, 650), 'notInPosition'],
    [
      'a line through the midpoint that leans by half a degree',
      segment(497.5, 100, 502.5, 650),
      'notInPosition',
    ],
  ])('given %s', (_, line, expected) => {
    expect(getVerdict(1, [...BISECTOR_ARCS, line])).toBe(expected);
  });
});

describe('a ray target', () => {
  const arcs = getSolutionShapes(17).slice(0, -1);

  test.each([
    [21, 'correct'],
    [19, 'notInPosition'],
  ])('reached by %i units is %s', (reach, expected) => {
    expect(getVerdict(17, [...arcs, segment(380, 530, 380, 520 - reach)])).toBe(expected);
  });
});

describe('a segment target', () => {
  const [upperSide, lowerSide] = getSolutionShapes(25).slice(-2);
  const otherParts = [...getSolutionShapes(25).slice(0, -2), lowerSide];

  test.each([
    ['drawn in one stroke', [upperSide], 'correct'],
    ['drawn in two pieces', [segment(320, 225, 500, 225), segment(680, 225, 520, 225)], 'correct'],
    ['measured 7 units off', [segment(320, 232, 680, 232)], 'correct'],
    [
      'half drawn twice',
      [segment(320, 225, 500, 225), segment(321, 225, 501, 225)],
      'notInPosition',
    ],
  ])('%s', (_, pieces, expected) => {
    expect(getVerdict(25, [...otherParts, ...pieces])).toBe(expected);
  });
});

describe('a point target', () => {
  test.each([
    [1.9, 'correct'],
    [2.1, 'notInPosition'],
  ])('missed by %d units is %s', (error, expected) => {
    expect(getVerdict(3, [...getSolutionShapes(3).slice(0, -1), point(500 + error, 376.5)])).toBe(
      expected,
    );
  });
});

describe('a circle target', () => {
  const steps = getSolutionShapes(30).slice(0, -1);
  const { center, radius } = getSolutionShapes(30).at(-1);

  test.each([
    ['an arc of it', arc(center.x, center.y, radius, 0, 90), 'correct'],
    ['a radius 3 units long', circle(center.x, center.y, radius + 3), 'notInPosition'],
    ['a centre 3 units off', circle(center.x + 3, center.y, radius), 'notInPosition'],
  ])('given %s', (_, answer, expected) => {
    expect(getVerdict(30, [...steps, answer])).toBe(expected);
  });
});

describe('an arc target', () => {
  test.each([
    [
      'two arcs that overlap across 0°',
      [arc(470, 380, 250, 200, 380), arc(470, 380, 250, 10, 190)],
      'correct',
    ],
    ['five sixths of it', [arc(470, 380, 250, 0, 300)], 'notInPosition'],
  ])('given %s', (_, arcs, expected) => {
    expect(getVerdict(23, arcs)).toBe(expected);
  });
});

describe('an angle value target', () => {
  test.each([
    ['an arm above the base', segment(520, 680, 720, 480), 'correct'],
    ['an arm below the base', segment(570, 730, 520, 680), 'correct'],
    ['an arm 1.5° off', segment(520, 680, 720, 490), 'notInPosition'],
    ['a segment that starts away from the vertex', segment(620, 580, 720, 480), 'notInPosition'],
    ['the opposite ray', segment(520, 680, 470, 730), 'notInPosition'],
  ])('given %s', (_, arm, expected) => {
    expect(getVerdict(10, [arm])).toBe(expected);
  });
});

describe('the construction-point rule', () => {
  test.each([
    ['no arcs', []],
    ['arcs from centres on nothing', [circle(400, 150, 150), circle(600, 150, 150)]],
    [
      'arcs that cross the line but not each other',
      [arc(300, 375, 250, 300, 340), arc(700, 375, 250, 120, 160)],
    ],
    ['a single crossing', [arc(300, 375, 250, 300, 340), arc(700, 375, 250, 200, 240)]],
  ])('rejects the exact bisector with %s', (_, arcs) => {
    expect(getVerdict(1, [...arcs, BISECTOR])).toBe('missingArcs');
  });

  test('asks for arcs before position when a line was drawn by eye', () => {
    expect(getVerdict(1, [segment(504, 100, 504, 650)])).toBe('missingArcs');
  });

  test('accepts arcs that were drawn after the line', () => {
    expect(getVerdict(1, [BISECTOR, ...BISECTOR_ARCS])).toBe('correct');
  });

  test('rejects arcs that were opened to a protractor mark', () => {
    const arcs = [arc(380, 520, 345, 250, 290), arc(840, 520, 575, 200, 230)];
    expect(getVerdict(17, [point(380, 175), ...arcs, segment(380, 520, 380, 100)])).toBe(
      'missingArcs',
    );
  });

  test('counts two pieces of one circle as one arc', () => {
    const arcs = [arc(500, 430, 150, 20, 160), arc(500, 430, 150, 200, 230)];
    expect(
      getVerdict(17, [...arcs, segment(620, 520, 380, 340), segment(380, 520, 380, 300)]),
    ).toBe('missingArcs');
  });
});

describe('a failure', () => {
  test('names the first target that failed', () => {
    expect(markShapes(6, getSolutionShapes(6).slice(0, -1)).target.name).toBe('The point on *AC*');
  });

  test('comes from the target set that got furthest', () => {
    const lowerSideAC = segment(250, 430, 557.6, 685.7);
    expect(
      markShapes(20, [circle(250, 430, 400), circle(750, 430, 320), lowerSideAC]).target.name,
    ).toBe('Side *BC*');
  });

  test('points to the nearest attempt', () => {
    const nearMiss = segment(520, 100, 520, 650);
    expect(markShapes(1, [nearMiss, segment(0, 0, 900, 50)]).nearestAttempt).toEqual(nearMiss);
  });

  test('never points to the answer of another target', () => {
    expect(markShapes(19, getSolutionShapes(19).slice(0, -1)).nearestAttempt).toBeUndefined();
  });
});
