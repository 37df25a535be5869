import { containsPoint } from '../../../src/lib/geometry/rectangle';
import { getVisiblePlaneBounds, getZoom } from '../../../src/lib/geometry/viewport';
import { allowRounding } from '../../support/allowRounding';
import { shape } from '../../support/shapes';
import { A, B, ToolDriver } from '../../support/ToolDriver';

test.each([
  [3, 3],
  [20, 6],
  [0.4, 1],
])('a pinch by %d gives a zoom of %d', (factor, expected) => {
  const driver = new ToolDriver();
  driver.pinch(B, factor);
  expect(getZoom(driver.state.viewport)).toBeCloseTo(expected);
});

test('a pinch keeps the point between the fingers in position', () => {
  const driver = new ToolDriver();
  const expected = driver.toScreen(B);
  driver.pinch(B, 3);
  expect(driver.toScreen(B)).toEqual(allowRounding(expected));
});

test('a pinch with the Point tool places no point', () => {
  const driver = new ToolDriver({ tool: 'point' });
  driver.pinch({ x: 500, y: 200 }, 2);
  expect(driver.shapes).toEqual([]);
});

test('dragging empty paper in Move/Select pans', () => {
  const driver = new ToolDriver({ tool: 'select' });
  driver.pinch(B, 4);
  const expected = driver.toScreen({ x: 650, y: 330 });
  driver.drag({ x: 700, y: 300 }, { x: 650, y: 330 });
  expect(driver.toScreen({ x: 700, y: 300 })).toEqual(allowRounding(expected));
});

test('Fit restores the opening view', () => {
  const driver = new ToolDriver();
  const expected = driver.state.viewport;
  driver.pinch(B, 3);
  driver.send({ type: 'fitViewport' });
  expect(driver.state.viewport).toEqual(expected);
});

test('the snap distance keeps its screen size when zoomed', () => {
  const driver = new ToolDriver({ tool: 'point' });
  driver.pinch(A, 6);
  driver.tap({ x: 300, y: 365 });
  expect(driver.shapes).toEqual(allowRounding([shape.point(300, 365)]));
});

test.each(['ruler', 'compass', 'protractor'])(
  'choosing the %s brings it back into view',
  (tool) => {
    const driver = new ToolDriver({ tool: 'point' });
    driver.pinch({ x: 900, y: 100 }, 6);
    driver.selectTool(tool);
    expect(
      containsPoint(getVisiblePlaneBounds(driver.state.viewport), driver.poses[tool].position),
    ).toBe(true);
  },
);

test('a resize cancels the gesture in progress', () => {
  const driver = new ToolDriver({ poses: { compass: { position: A } } });
  const release = driver.followPaths(driver.createRotationPath('compass-sweep-handle', A, 60));
  driver.send({ type: 'resize', size: { width: 540, height: 338 } });
  release();
  expect([driver.shapes, driver.poses.compass.rotationDeg]).toEqual([[], 0]);
});

test.each(['ruler', 'protractor'])('the %s handle is mirrored for a left hand', (tool) => {
  const [right, left] = [false, true].map((isLeftHanded) =>
    new ToolDriver({ tool, isLeftHanded }).getHandlePosition(`${tool}-rotation-handle`),
  );
  expect(left).toEqual(allowRounding({ x: 390 - right.x, y: right.y }));
});

test('a second finger starts a pinch after the first has moved over empty paper', () => {
  const driver = new ToolDriver();
  driver.sendPointer('pointerDown', { x: 250, y: 100 });
  driver.sendPointer('pointerMove', { x: 270, y: 100 });
  driver.sendPointer('pointerDown', { x: 310, y: 100 }, 1);
  driver.sendPointer('pointerUp', { x: 350, y: 100 }, 1);
  expect(getZoom(driver.state.viewport)).toBeCloseTo(2);
});
