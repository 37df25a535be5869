import { getShapes } from '../../../src/lib/diagram/element';
import { getMidpoint, getPolarPoint } from '../../../src/lib/geometry/point';
import { getDistanceToShape } from '../../../src/lib/geometry/projection';
import { getCompassLayout, getPencilTip } from '../../../src/lib/instruments/compassLayout';
import { questions } from '../../../src/lib/questions/questionBank';
import { allowRounding } from '../../support/allowRounding';
import { shape } from '../../support/shapes';
import { A, B, ToolDriver } from '../../support/ToolDriver';

function createDriver({ shapes, ...pose } = {}) {
  return new ToolDriver({
    shapes,
    poses: { compass: { position: A, radius: 120, rotationDeg: 270, isFlipped: true, ...pose } },
  });
}

test.each(questions)('opens clear of the figure of question $number', ({ number, given }) => {
  const { compass } = new ToolDriver({ questionNumber: number }).poses;
  const distances = getShapes(given).flatMap((givenShape) =>
    [compass.position, getPencilTip(compass)].map((tip) => getDistanceToShape(givenShape, tip)),
  );
  expect(Math.min(...distances)).toBeGreaterThan(32);
});

describe('needle', () => {
  test('snaps to a point when dragged near it', () => {
    const driver = createDriver();
    driver.dragHandle('compass-needle-handle', { x: 385, y: 15 });
    expect(driver.poses.compass.position).toEqual(B);
  });

  test('moves to a tapped point', () => {
    const driver = createDriver();
    driver.tap({ x: 690, y: 385 });
    expect(driver.poses.compass.position).toEqual(B);
  });

  test('moves when its leg is dragged', () => {
    const driver = createDriver({ radius: 300 });
    const { needleJoint, hinge } = getCompassLayout(driver.poses.compass, driver.state.viewport);
    driver.dragBy(getMidpoint(needleJoint, hinge), { x: 0, y: 100 });
    expect(driver.poses.compass.position).toEqual(allowRounding({ x: 300, y: 475 }));
  });

  test('keeps the radius to the last digit when moved', () => {
    const driver = createDriver({ radius: 123.456789 });
    driver.dragHandle('compass-needle-handle', { x: 217, y: 133 });
    expect(driver.poses.compass.radius).toBe(123.456789);
  });

  test('stays inside the plane', () => {
    const driver = createDriver();
    driver.dragHandle('compass-needle-handle', { x: 2000, y: 2000 });
    expect(driver.poses.compass.position).toEqual({ x: 1000, y: 750 });
  });
});

describe('pencil leg', () => {
  test('sets a rounded radius without drawing', () => {
    const driver = createDriver();
    driver.dragHandle('compass-radius-handle', { x: 0, y: -83 });
    expect([driver.poses.compass.radius, driver.shapes]).toEqual([200, []]);
  });

  test('opens exactly to a snap point', () => {
    const driver = createDriver({ shapes: [shape.point(300, 141.5)] });
    driver.dragHandle('compass-radius-handle', { x: 15, y: -100 });
    expect(driver.poses.compass).toMatchObject({ radius: 233.5, rotationDeg: 270 });
  });

  test('prefers the radius that it had to that of an earlier arc', () => {
    const driver = createDriver({ radius: 123, shapes: [shape.circle(800, 600, 134)] });
    driver.dragHandle('compass-radius-handle', { x: -133, y: 123 });
    expect(driver.poses.compass.radius).toBe(123);
  });

  test('snaps to the radius of an earlier arc', () => {
    const driver = createDriver({ shapes: [shape.circle(800, 600, 213.7)] });
    driver.dragHandle('compass-radius-handle', { x: 0, y: -83 });
    expect(driver.poses.compass.radius).toBe(213.7);
  });

  test.each([
    [120, 5],
    [-2000, 900],
  ])('dragged by %i stops at radius %i', (y, expected) => {
    const driver = createDriver();
    driver.dragHandle('compass-radius-handle', { x: 0, y });
    expect(driver.poses.compass.radius).toBe(expected);
  });

  test('only turns the compass while the radius is locked', () => {
    const driver = createDriver();
    driver.send({ type: 'toggleRadiusLock' });
    driver.dragHandle('compass-radius-handle', { x: 300, y: 0 });
    expect(driver.poses.compass).toMatchObject({
      radius: 120,
      rotationDeg: expect.not.closeTo(270),
    });
  });

  test('turns to face a tap on a curve', () => {
    const driver = createDriver();
    driver.tap({ x: 500, y: 375 });
    expect(driver.poses.compass).toMatchObject(
      allowRounding({ position: A, radius: 120, rotationDeg: 0 }),
    );
  });
});

describe('sweep', () => {
  test.each([
    [40, 270, 310],
    [-40, 230, 270],
  ])('by %i° draws from %i° to %i°', (sweepDeg, startDeg, endDeg) => {
    const driver = createDriver();
    driver.sweep(sweepDeg);
    expect(driver.shapes).toEqual(allowRounding([shape.arc(300, 375, 120, startDeg, endDeg)]));
  });

  test('past 360° draws one circle', () => {
    const driver = createDriver();
    driver.sweep(400);
    expect(driver.shapes).toEqual([shape.circle(300, 375, 120)]);
  });

  test('is extended to a line that it stops just short of', () => {
    const driver = createDriver();
    driver.sweep(85);
    expect(driver.shapes[0].endDeg).toBeCloseTo(360);
  });

  test('ignores samples on the needle', () => {
    const driver = createDriver();
    const path = driver.createRotationPath('compass-sweep-handle', A, 30);
    driver.dragPaths([...path, getPolarPoint(driver.toScreen(A), 10, 170)]);
    expect(driver.shapes[0].endDeg).toBeCloseTo(300);
  });

  test('commits exactly its preview', () => {
    const driver = createDriver();
    const release = driver.followPaths(driver.createRotationPath('compass-sweep-handle', A, 85));
    const preview = driver.state.draft.edit.shape;
    release();
    expect(driver.shapes).toEqual([preview]);
  });
});

describe('Circle', () => {
  test('draws the full circle', () => {
    const driver = createDriver();
    driver.send({ type: 'drawCircle' });
    expect(driver.shapes).toEqual([shape.circle(300, 375, 120)]);
  });

  test('is refused when none of it would be on the plane', () => {
    const driver = createDriver({ radius: 900 });
    driver.send({ type: 'drawCircle' });
    expect([driver.shapes, driver.rejections]).toEqual([[], ['outsidePlane']]);
  });
});
