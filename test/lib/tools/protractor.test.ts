import { getDirectionDeg, getPolarPoint } from '../../../src/lib/geometry/point';
import { isOnPlane } from '../../../src/lib/geometry/rectangle';
import { getAngleReading } from '../../../src/lib/instruments/protractorReading';
import { allowRounding } from '../../support/allowRounding';
import { shape } from '../../support/shapes';
import { ToolDriver } from '../../support/ToolDriver';

// Question 10 gives a 45° angle at VERTEX, with arms at 0° and 315°, and the arm from P to Q.
const VERTEX = { x: 360, y: 380 };
const P = { x: 520, y: 680 };
const Q = { x: 920, y: 680 };
const SCALE_RADIUS = 330;

function createDriver(position, rotationDeg = 0, shapes = []) {
  return new ToolDriver({
    tool: 'protractor',
    questionNumber: 10,
    shapes,
    poses: { protractor: { position, rotationDeg } },
  });
}

function getReadingDeg({ poses, state }) {
  const reading = getAngleReading(poses.protractor, state.elements);
  return reading && Math.abs(reading.sweepDeg);
}

function getMarkDirections({ poses, shapes }) {
  return shapes.map(({ position }) => getDirectionDeg(poses.protractor.position, position));
}

describe('placing', () => {
  test('the centre snaps when the body is dragged', () => {
    const driver = createDriver(P);
    driver.drag({ x: 520, y: 600 }, { x: 370, y: 310 });
    expect(driver.poses.protractor.position).toEqual(VERTEX);
  });

  test('a tap on a given point under the scale moves the centre', () => {
    const driver = createDriver(P);
    driver.tap(VERTEX);
    expect([driver.poses.protractor.position, driver.shapes]).toEqual([VERTEX, []]);
  });

  test('a tap on a user point off the scale moves the centre', () => {
    const driver = createDriver(P, 0, [shape.point(100, 100)]);
    driver.tap({ x: 105, y: 95 });
    expect(driver.poses.protractor.position).toEqual({ x: 100, y: 100 });
  });

  test('the baseline snaps to an arm within 4°', () => {
    const driver = createDriver(VERTEX);
    driver.rotateHandle('protractor-rotation-handle', VERTEX, -42);
    expect(driver.poses.protractor.rotationDeg).toBeCloseTo(315);
  });

  test('a twist turns it about the vertex', () => {
    const driver = createDriver(VERTEX);
    driver.twist(driver.toScreen({ x: 360, y: 250 }), 20);
    expect(driver.poses.protractor).toEqual(allowRounding({ position: VERTEX, rotationDeg: 20 }));
  });

  test('Flip turns it by 180°', () => {
    const driver = createDriver(VERTEX, 20);
    driver.send({ type: 'flipProtractor' });
    expect(driver.poses.protractor.rotationDeg).toBe(200);
  });
});

describe('reading', () => {
  test.each([0, 135, 180, 315])('is 45° with the baseline on an arm at %i°', (rotationDeg) => {
    expect(getReadingDeg(createDriver(VERTEX, rotationDeg))).toBeCloseTo(45);
  });

  test('is the angle to the nearest arm when the baseline is on none', () => {
    expect(getReadingDeg(createDriver(VERTEX, 12))).toBeCloseTo(12);
  });

  test('is absent away from a vertex', () => {
    expect(getReadingDeg(createDriver({ x: 500, y: 380 }))).toBeUndefined();
  });
});

describe('marking', () => {
  test('a tap on the scale places a point at the whole degree', () => {
    const driver = createDriver(P);
    driver.tap(getPolarPoint(P, SCALE_RADIUS, -30.3));
    expect(getMarkDirections(driver)).toEqual(allowRounding([330]));
  });

  test('a slide along the scale places one point where it ends', () => {
    const driver = createDriver(P);
    driver.drag(getPolarPoint(P, SCALE_RADIUS, -80), getPolarPoint(P, SCALE_RADIUS, -44.8));
    expect(getMarkDirections(driver)).toEqual(allowRounding([315]));
  });

  test('a press on the scale shows the magnifier', () => {
    const driver = createDriver(P);
    driver.sendPointer('pointerDown', driver.toScreen(getPolarPoint(P, SCALE_RADIUS, -30)));
    expect(getDirectionDeg(P, driver.state.draft.magnifiedPoint)).toBeCloseTo(330);
  });

  test.each([
    ['right', P, 310],
    ['left', Q, 230],
  ])('a number counts from an arm on the %s', (_, vertex, expectedDeg) => {
    const driver = createDriver(vertex);
    driver.send({ type: 'setMarkAngle', degrees: 50 });
    driver.send({ type: 'addAngleMark' });
    expect(getMarkDirections(driver)).toEqual(allowRounding([expectedDeg]));
  });

  test('a mark off the plane goes on the same ray inside it', () => {
    const driver = createDriver(P, 180);
    driver.send({ type: 'setMarkAngle', degrees: 45 });
    driver.send({ type: 'addAngleMark' });
    expect([getMarkDirections(driver), isOnPlane(driver.shapes[0].position)]).toEqual(
      allowRounding([[45], true]),
    );
  });
});
