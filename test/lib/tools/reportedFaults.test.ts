import { addPoints, getPolarPoint } from '../../../src/lib/geometry/point';
import { getDistanceToLine } from '../../../src/lib/geometry/projection';
import { createPointShape, getSegmentDirectionDeg } from '../../../src/lib/geometry/shape';
import { getRulerEdge } from '../../../src/lib/instruments/rulerLayout';
import { allowRounding } from '../../support/allowRounding';
import { shape } from '../../support/shapes';
import { A, B, PHONE_AREA, ToolDriver } from '../../support/ToolDriver';
import { createOffsetPath } from '../../support/touchPaths';

const FREE_CENTER = { x: 400, y: 600 };

function createCompassDriver(rotationDeg = 0) {
  return new ToolDriver({
    poses: { compass: { position: FREE_CENTER, radius: 100, rotationDeg } },
  });
}

test('sweeping from 350° to 20° and back to 340° draws one arc of 40°', () => {
  const driver = createCompassDriver(350);
  driver.sweep(30, -40);
  expect(driver.shapes).toEqual(allowRounding([shape.arc(400, 600, 100, 340, 380)]));
});

describe.each([5, 900])('at radius %i on a 320 × 568 phone', (radius) => {
  test.each([
    ['compass-needle-handle', 'moveCompass'],
    ['compass-radius-handle', 'setRadius'],
    ['compass-sweep-handle', 'sweepArc'],
  ])('%s can be grabbed', (handleId, dragName) => {
    const driver = new ToolDriver({ area: { width: 320, height: 260 } });
    driver.tap(A);
    driver.send({ type: 'setRadius', radius });
    driver.followPaths(createOffsetPath(driver.getHandlePosition(handleId), { x: 10, y: 10 }));
    expect(driver.state.interaction.dragName).toBe(dragName);
  });
});

test('arcs drawn only above AB give no snap below it', () => {
  const driver = new ToolDriver({
    shapes: [shape.arc(300, 375, 250, 290, 350), shape.arc(700, 375, 250, 190, 250)],
  });
  const { position } = driver.poses.compass;
  driver.tap({ x: 500, y: 525 });
  expect(driver.poses.compass.position).toEqual(position);
});

test('a crossing on a line that was drawn twice takes exactly one point', () => {
  const driver = new ToolDriver({
    tool: 'point',
    shapes: [shape.segment(300, 375, 700, 375), shape.circle(300, 375, 100)],
  });
  driver.tap({ x: 400, y: 375 });
  driver.tap({ x: 400, y: 375 });
  expect(driver.shapes.slice(2)).toEqual([shape.point(400, 375)]);
});

test.each([44, 89])('a ruler aligned at %i° keeps that direction', (directionDeg) => {
  const second = getPolarPoint(A, 200, directionDeg);
  const driver = new ToolDriver({ tool: 'ruler', shapes: [createPointShape(second)] });
  driver.tap(A);
  driver.tap(second);
  driver.drag(getPolarPoint(A, -100, directionDeg), getPolarPoint(A, 300, directionDeg + 3));
  expect(getSegmentDirectionDeg(driver.shapes[1])).toBeCloseTo(directionDeg, 6);
});

test('A stays on the edge when the attached ruler turns by 70°', () => {
  const driver = new ToolDriver({ tool: 'ruler' });
  driver.dragBy(driver.getRulerBodyCenter(), { x: -250, y: -175 });
  driver.rotateHandle('ruler-rotation-handle', A, 70);
  const { ruler } = driver.poses;
  expect([ruler.rotationDeg, getDistanceToLine(getRulerEdge(ruler), A)]).toEqual(
    allowRounding([70, 0]),
  );
});

test('a point is not pulled to where the ruler was', () => {
  const driver = new ToolDriver({ tool: 'ruler' });
  driver.drag({ x: 200, y: 560 }, { x: 300, y: 560 });
  driver.selectTool('point');
  driver.tap({ x: 600, y: 555 });
  expect(driver.shapes[1]).toEqual(allowRounding(shape.point(600, 555)));
});

test('after a zoom and ten rotations of the device, a tap hits A and nothing has moved', () => {
  const driver = new ToolDriver({ shapes: [shape.circle(B.x, B.y, 123.456)] });
  driver.pinch(B, 3);
  for (let index = 0; index < 10; index += 1) {
    driver.send({
      type: 'resize',
      size: index % 2 === 0 ? { width: 540.5, height: 337.3 } : PHONE_AREA,
    });
  }
  driver.tap(A);
  expect([driver.poses.compass.position, driver.shapes]).toEqual([
    A,
    [shape.circle(700, 375, 123.456)],
  ]);
});

test('a cancelled sweep leaves no trace in the next one', () => {
  const driver = createCompassDriver();
  driver.followPaths(driver.createRotationPath('compass-sweep-handle', FREE_CENTER, -90));
  driver.sendPointer('pointerCancel', A);
  driver.sendPointer('pointerCancel', A);
  driver.sweep(30);
  expect(driver.shapes).toEqual(allowRounding([shape.arc(400, 600, 100, 0, 30)]));
});

test('a sweep continues when another finger chooses the Eraser and taps an element', () => {
  const driver = createCompassDriver();
  driver.editDiagram({ type: 'add', shape: shape.point(800, 100) });
  const release = driver.followPaths(
    driver.createRotationPath('compass-sweep-handle', FREE_CENTER, 30),
  );
  driver.selectTool('eraser');
  driver.sendPointer('pointerDown', driver.toScreen({ x: 800, y: 100 }), 1);
  driver.sendPointer('pointerUp', driver.toScreen({ x: 800, y: 100 }), 1);
  release();
  expect(driver.shapes).toEqual(
    allowRounding([shape.point(800, 100), shape.arc(400, 600, 100, 0, 30)]),
  );
});

test('the compass does not jump when the needle is grabbed 20 pt off its tip', () => {
  const driver = createCompassDriver();
  driver.dragBy(addPoints(driver.toScreen(FREE_CENTER), { x: -20, y: 0 }), { x: 30, y: 0 });
  expect(driver.poses.compass.position).toEqual(allowRounding({ x: 430, y: 600 }));
});
