import { captureStates } from './captureStates';
import { getPolarPoint } from '../../src/lib/geometry/point';
import { getProtractorRadius } from '../../src/lib/instruments/protractorLayout';
import {
  buildQuestionDiagram,
  getSolutionShapes,
  toStoredValues,
} from '../../test/support/diagrams';
import { toStoredSettings, WITHOUT_TIPS } from '../../test/support/settings';
import { A } from '../../test/support/ToolDriver';
import {
  createArcPath,
  createLinePath,
  createOffsetPath,
  createPinchPaths,
} from '../../test/support/touchPaths';

captureStates('first use', async (app, capture) => {
  await app.openQuestion(1);
  for (const tool of ['Compass', 'Ruler', 'Protractor']) {
    await app.tapButton(tool);
    await capture(`tips-${tool.toLowerCase()}`);
  }
});

captureStates('compass, point, eraser and select', async (app, capture) => {
  await app.openQuestion(1, {
    ...toStoredValues(buildQuestionDiagram(1, getSolutionShapes(1).slice(1, 2))),
    ...toStoredSettings(WITHOUT_TIPS),
  });
  await app.tapPlane(A);
  await app.touch.followPaths(
    createOffsetPath(await app.getHandlePosition('compass-radius-handle'), { x: 60, y: -20 }),
  );
  await capture('compass-radius');
  await app.touch.release();
  await app.typeNumber('radius', 300);
  await app.tapPlane(getPolarPoint(A, 200, 60));
  await app.touch.followPaths(
    createArcPath(
      await app.getHandlePosition('compass-sweep-handle'),
      await app.toPagePoint(A),
      -85,
    ),
  );
  await capture('compass-sweep');
  await app.touch.release();

  await app.tapButton('Point');
  await app.touch.press(await app.toPagePoint({ x: 505, y: 595 }));
  await capture('point');
  await app.touch.release();
  await app.tapButton('Eraser');
  await app.touch.press(await app.toPagePoint({ x: 410, y: 300 }));
  await capture('eraser');
  await app.touch.cancel();
  await app.tapButton('Move/Select');
  await app.tapPlane({ x: 410, y: 450 });
  await capture('select');
  await app.touch.drag(...createPinchPaths(await app.toPagePoint({ x: 300, y: 450 }), 2.5));
  await capture('zoomed');
});

captureStates('ruler', async (app, capture) => {
  const vertex = { x: 200, y: 600 };
  await app.openQuestion(4, {
    ...toStoredValues(buildQuestionDiagram(4, getSolutionShapes(4).slice(0, 3))),
    ...toStoredSettings(WITHOUT_TIPS),
  });
  await app.tapButton('Ruler');
  await app.tapPlane(vertex);
  await app.tapPlane(getPolarPoint(vertex, 463, -31.5));
  await capture('ruler-aligned');
  await app.touch.followPaths(
    createLinePath(
      await app.toPagePoint(vertex),
      await app.toPagePoint(getPolarPoint(vertex, 580, -31.5)),
    ),
  );
  await capture('ruler-drawing');
});

captureStates('protractor', async (app, capture) => {
  await app.openQuestion(10, toStoredSettings(WITHOUT_TIPS));
  await app.tapButton('Protractor');
  await app.tapPlane({ x: 360, y: 380 });
  await capture('protractor-reading');
  await app.tapPlane({ x: 520, y: 680 });
  const center = await app.toPagePoint({ x: 520, y: 680 });
  const radius = getProtractorRadius((await app.drawingArea.boundingBox())!);
  await app.touch.followPaths(createArcPath(getPolarPoint(center, radius - 20, -95), center, 50));
  await capture('protractor-marking');
});

captureStates('projector and left-handed', async (app, capture) => {
  await app.openQuestion(2, {
    ...toStoredValues(buildQuestionDiagram(2, getSolutionShapes(2))),
    ...toStoredSettings({ ...WITHOUT_TIPS, isProjectorMode: true, isLeftHanded: true }),
  });
  await app.tapButton('Ruler');
  await app.touch.followPaths(
    createLinePath(
      await app.toPagePoint({ x: 150, y: 560 }),
      await app.toPagePoint({ x: 400, y: 560 }),
    ),
  );
  await capture('projector-left-handed');
});
