import { getPolarPoint } from '../../../src/lib/geometry/point';
import { getDistanceToLine } from '../../../src/lib/geometry/projection';
import { getRulerEdge, getRulerPencilPose } from '../../../src/lib/instruments/rulerLayout';
import { allowRounding } from '../../support/allowRounding';
import { shape } from '../../support/shapes';
import { A, B, ToolDriver } from '../../support/ToolDriver';
import { createArcPath } from '../../support/touchPaths';

const C = { x: 600, y: 75 };

/** Starts with a free horizontal edge at y = 560, from x = 100 to x = 900. */
function createDriver(shapes = [], ruler = {}) {
  return new ToolDriver({ tool: 'ruler', shapes, poses: { ruler } });
}

/** Starts with the edge on A only, 30° below horizontal. */
function createAttachedDriver(shapes = []) {
  return createDriver(shapes, { position: getPolarPoint(A, 200, 30), rotationDeg: 30 });
}

describe('dragging the body', () => {
  test('moves the ruler without drawing', () => {
    const driver = createDriver();
    driver.dragBy(driver.getRulerBodyCenter(), { x: 30, y: -60 });
    expect([driver.poses.ruler.position, driver.shapes]).toEqual(
      allowRounding([{ x: 530, y: 500 }, []]),
    );
  });

  test('attaches the edge to a point in range', () => {
    const driver = createDriver([shape.point(400, 480)]);
    driver.dragBy(driver.getRulerBodyCenter(), { x: 0, y: -60 });
    expect(driver.poses.ruler.position.y).toBeCloseTo(480);
  });

  test('along the edge keeps the alignment', () => {
    const driver = createDriver([], { position: { x: 500, y: 375 } });
    driver.dragBy(driver.getRulerBodyCenter(), { x: -300, y: 25 });
    expect([driver.poses.ruler.position, driver.state.rulerAnchors]).toEqual(
      allowRounding([{ x: 200, y: 375 }, [A, B]]),
    );
  });

  test('along the edge snaps the zero mark to the attached point', () => {
    const driver = createDriver([], { position: { x: 500, y: 375 } });
    driver.dragBy(driver.getRulerBodyCenter(), { x: 185, y: 0 });
    expect(getRulerEdge(driver.poses.ruler).start).toEqual(allowRounding(A));
  });

  test('more than 12 pt sideways releases the point', () => {
    const driver = createDriver([], { position: { x: 500, y: 375 } });
    driver.dragBy(driver.getRulerBodyCenter(), { x: 0, y: 40 });
    expect(driver.state.rulerAnchors).toEqual([]);
  });

  test('flips it when it would be out of the drawing area', () => {
    const driver = new ToolDriver({ tool: 'ruler', area: { width: 540, height: 338 } });
    driver.dragBy(driver.getRulerBodyCenter(), { x: 0, y: 400 });
    expect(driver.poses.ruler.isFlipped).toBe(true);
  });
});

describe('turning', () => {
  test('a free ruler turns about its centre', () => {
    const driver = createDriver();
    driver.rotateHandle('ruler-rotation-handle', { x: 500, y: 560 }, 17);
    expect(driver.poses.ruler).toMatchObject(
      allowRounding({ position: { x: 500, y: 560 }, rotationDeg: 17 }),
    );
  });

  test('the edge snaps to a second point within 4°', () => {
    const driver = createAttachedDriver([shape.point(C.x, C.y)]);
    driver.rotateHandle('ruler-rotation-handle', A, -72);
    expect([driver.poses.ruler.rotationDeg, driver.state.rulerAnchors]).toEqual(
      allowRounding([315, [A, C]]),
    );
  });

  test('the edge does not snap to a near point that is more than 4° away', () => {
    const driver = createAttachedDriver([shape.point(400, 275)]);
    driver.rotateHandle('ruler-rotation-handle', A, -69);
    expect(driver.poses.ruler.rotationDeg).toBeCloseTo(321);
  });

  test('a twist turns a free ruler', () => {
    const driver = createDriver();
    driver.twist(driver.getRulerBodyCenter(), 17);
    expect(driver.poses.ruler.rotationDeg).toBeCloseTo(17);
  });

  test('a twist keeps the attached point on the edge', () => {
    const driver = createAttachedDriver();
    const fingers = [100, 350].map((distance) => driver.toScreen(getPolarPoint(A, distance, 38)));
    driver.dragPaths(...fingers.map((finger) => createArcPath(finger, driver.toScreen(A), 40)));
    expect([
      driver.poses.ruler.rotationDeg,
      getDistanceToLine(getRulerEdge(driver.poses.ruler), A),
    ]).toEqual(allowRounding([70, 0]));
  });

  test('Flip keeps the edge where it is', () => {
    const driver = createAttachedDriver();
    const pose = driver.poses.ruler;
    driver.send({ type: 'flipRuler' });
    expect(driver.poses.ruler).toEqual({ ...pose, isFlipped: true });
  });
});

describe('tapping', () => {
  test('two points centres the edge between them', () => {
    const driver = createDriver([shape.point(C.x, C.y)]);
    driver.tap(C);
    driver.tap(A);
    expect(driver.poses.ruler).toMatchObject({ position: { x: 450, y: 225 }, rotationDeg: 315 });
  });

  test('empty paper forgets the first point', () => {
    const driver = createDriver();
    [A, { x: 500, y: 100 }, B].forEach((point) => driver.tap(point));
    expect(driver.state.rulerAnchors).toEqual([]);
  });
});

test('an anchor goes when its point is undone', () => {
  const driver = createDriver([shape.point(400, 560)]);
  driver.editDiagram({ type: 'undo' });
  expect(driver.state.rulerAnchors).toEqual([]);
});

describe('drawing', () => {
  test('follows the edge with a rounded length, wherever the finger strays', () => {
    const driver = createDriver();
    driver.drag({ x: 400, y: 520 }, { x: 653, y: 460 });
    expect(driver.shapes).toEqual(allowRounding([shape.segment(400, 560, 650, 560)]));
  });

  test('with the pencil starts at its tip', () => {
    const driver = createDriver([], { position: { x: 500, y: 375 } });
    const pencil = getRulerPencilPose(driver.poses.ruler, driver.state, driver.toScreen(A));
    driver.dragBy(getPolarPoint(pencil.position, 50, pencil.rotationDeg), { x: 200, y: 0 });
    expect(driver.shapes).toEqual(allowRounding([shape.segment(300, 375, 500, 375)]));
  });

  test('stops at the end of the ruler', () => {
    const driver = createDriver();
    driver.drag({ x: 400, y: 550 }, { x: 990, y: 550 });
    expect(driver.shapes[0].end).toEqual(allowRounding({ x: 900, y: 560 }));
  });

  test('snaps an end to a point beside a free edge', () => {
    const driver = createDriver([shape.point(650, 540)]);
    driver.drag({ x: 400, y: 550 }, { x: 645, y: 550 });
    expect(driver.shapes[1].end).toEqual({ x: 650, y: 540 });
  });

  test('prefers a point on the edge to a nearer one beside it', () => {
    const driver = createDriver([shape.point(650, 555), shape.point(675, 560)]);
    driver.drag({ x: 400, y: 550 }, { x: 650, y: 550 });
    expect(driver.shapes[2].end).toEqual({ x: 675, y: 560 });
  });

  test('never leaves an aligned edge', () => {
    const driver = createDriver([shape.point(800, 365)], { position: { x: 500, y: 375 } });
    driver.drag(A, { x: 800, y: 370 });
    expect(driver.shapes[1]).toEqual(allowRounding(shape.segment(300, 375, 800, 375)));
  });

  test('stops exactly on a line that it almost reaches', () => {
    const driver = createDriver([shape.segment(653, 420, 653, 700)]);
    driver.drag({ x: 400, y: 550 }, { x: 642, y: 550 });
    expect(driver.shapes[1].end).toEqual(allowRounding({ x: 653, y: 560 }));
  });

  test('discards a stroke of zero length', () => {
    const driver = createDriver();
    driver.drag({ x: 400, y: 560 }, { x: 400, y: 460 });
    expect(driver.shapes).toEqual([]);
  });
});
