import { getHandles } from '../../../src/lib/tools/getHandles';
import { getSelectedElement } from '../../../src/lib/tools/selectTool';
import { allowRounding } from '../../support/allowRounding';
import { shape } from '../../support/shapes';
import { A, ToolDriver } from '../../support/ToolDriver';

const VERTICAL = shape.segment(500, 100, 500, 500);

describe('Point', () => {
  test('places a free point where the finger lifts', () => {
    const driver = new ToolDriver({ tool: 'point' });
    driver.drag({ x: 100, y: 100 }, { x: 203, y: 151 });
    expect(driver.shapes).toEqual(allowRounding([shape.point(203, 151)]));
  });

  test('places the point on a crossing in range', () => {
    const driver = new ToolDriver({ tool: 'point', shapes: [VERTICAL] });
    driver.tap({ x: 515, y: 390 });
    expect(driver.shapes[1]).toEqual(shape.point(500, 375));
  });

  test('does not duplicate a point', () => {
    const driver = new ToolDriver({ tool: 'point' });
    driver.tap(A);
    expect(driver.shapes).toEqual([]);
  });

  test('places nothing far outside the plane', () => {
    const driver = new ToolDriver({ tool: 'point' });
    driver.tap({ x: 500, y: -100 });
    expect([driver.shapes, driver.rejections]).toEqual([[], ['outsidePlane']]);
  });
});

describe('Eraser', () => {
  test('only highlights on press', () => {
    const driver = new ToolDriver({ tool: 'eraser', shapes: [VERTICAL] });
    driver.sendPointer('pointerDown', driver.toScreen({ x: 510, y: 200 }));
    expect([driver.state.draft.edit.type, driver.shapes]).toEqual(['remove', [VERTICAL]]);
  });

  test('removes the nearest element on release', () => {
    const driver = new ToolDriver({
      tool: 'eraser',
      shapes: [VERTICAL, shape.segment(520, 100, 520, 500)],
    });
    driver.tap({ x: 515, y: 200 });
    expect(driver.shapes).toEqual([VERTICAL]);
  });

  test('prefers a point to a nearer curve', () => {
    const driver = new ToolDriver({ tool: 'eraser', shapes: [VERTICAL, shape.point(520, 200)] });
    driver.tap({ x: 501, y: 200 });
    expect(driver.shapes).toEqual([VERTICAL]);
  });

  test('refuses a given element', () => {
    const driver = new ToolDriver({ tool: 'eraser' });
    driver.tap(A);
    expect(driver.rejections).toEqual(['givenElement']);
  });
});

describe('Move/Select', () => {
  test('a tap selects a user element', () => {
    const driver = new ToolDriver({ tool: 'select', shapes: [VERTICAL] });
    driver.tap({ x: 510, y: 200 });
    expect(getSelectedElement(driver.state).data).toEqual([500, 100, 500, 500]);
  });

  test('dragging the selection moves it as one undo step', () => {
    const driver = new ToolDriver({ tool: 'select', shapes: [VERTICAL] });
    driver.tap({ x: 500, y: 200 });
    driver.drag({ x: 500, y: 200 }, { x: 600, y: 250 });
    expect([driver.shapes, driver.diagram.undoStack.length]).toEqual(
      allowRounding([[shape.segment(600, 150, 600, 550)], 2]),
    );
  });

  test('a dragged circle snaps by its centre', () => {
    const driver = new ToolDriver({ tool: 'select', shapes: [shape.circle(500, 200, 100)] });
    driver.tap({ x: 600, y: 200 });
    driver.drag({ x: 600, y: 200 }, { x: 410, y: 365 });
    expect(driver.shapes).toEqual([shape.circle(300, 375, 100)]);
  });

  test('a given element never moves', () => {
    const driver = new ToolDriver({ tool: 'select' });
    const { elements } = driver.diagram;
    driver.tap({ x: 600, y: 375 });
    driver.drag({ x: 600, y: 375 }, { x: 600, y: 200 });
    expect(driver.diagram.elements).toBe(elements);
  });

  test('turns the compass without drawing', () => {
    const driver = new ToolDriver({ tool: 'select', poses: { compass: { position: A } } });
    driver.sweep(50);
    expect([driver.poses.compass.rotationDeg, driver.shapes]).toEqual(allowRounding([50, []]));
  });

  test('moves the ruler by its edge without drawing', () => {
    const driver = new ToolDriver({ tool: 'ruler' });
    driver.selectTool('select');
    driver.drag({ x: 400, y: 560 }, { x: 450, y: 560 });
    expect([driver.poses.ruler.position.x, driver.shapes]).toEqual(allowRounding([550, []]));
  });

  test('can put the instrument away', () => {
    const driver = new ToolDriver({ tool: 'select' });
    driver.send({ type: 'hideInstrument' });
    expect(getHandles(driver.state)).toEqual([]);
  });
});
