import { expect, test } from './support/fixtures';
import { subtractPoints } from '../src/lib/geometry/point';
import { A, B } from '../test/support/ToolDriver';
import { createArcPath, createPinchPaths } from '../test/support/touchPaths';

test('the compass keeps its radius when it is moved', async ({ app }) => {
  await app.openQuestion(1);
  await app.tapPlane(A);
  await app.typeNumber('radius', 120);
  await app.dragHandle('compass-needle-handle', subtractPoints(B, A));
  await app.rotateHandle('compass-sweep-handle', B, 60);
  await expect
    .poll(async () => (await app.readUserElements('q1'))[0]?.data.slice(0, 3))
    .toEqual([700, 375, 120]);
});

for (const [arm, rotationDeg] of [
  ['BC', 18],
  ['BA', -23],
] as const) {
  test(`the protractor reads 45° from arm ${arm}`, async ({ app }) => {
    const vertex = { x: 360, y: 380 };
    const instrument = app.getByTestId('instrument');
    await app.openQuestion(10);
    await app.tapButton('Protractor');
    await app.rotateHandle('protractor-rotation-handle', { x: 500, y: 610 }, -20);
    await app.dragPlane({ x: 500, y: 510 }, { x: 365, y: 285 });
    await expect(instrument.getByText('20°')).toBeVisible();

    await app.rotateHandle('protractor-rotation-handle', vertex, rotationDeg);

    await expect(instrument.getByText('45°')).toBeVisible();
  });
}

test('two fingers twist the ruler', async ({ app }) => {
  await app.openQuestion(1);
  await app.tapButton('Ruler');
  const center = await app.toPagePoint({ x: 500, y: 640 });
  await app.touch.drag(
    ...[-60, 60].map((x) => createArcPath({ ...center, x: center.x + x }, center, 20, 4)),
  );
  await expect
    .poll(async () => (await app.readPoses('q1'))?.ruler.rotationDeg ?? 0)
    .toBeCloseTo(20, 1);
});

test('a pinch zooms and Fit undoes it', async ({ app }) => {
  await app.openQuestion(1);
  const fittedViewport = await app.getViewport();
  await app.touch.drag(...createPinchPaths(await app.toPagePoint(B), 3));
  await expect
    .poll(async () => (await app.getViewport()).scale)
    .toBeCloseTo(3 * fittedViewport.scale);
  await app.tapButton('Fit');
  await expect.poll(() => app.getViewport()).toEqual(fittedViewport);
});

test('a cancelled touch draws nothing', async ({ app }) => {
  await app.openQuestion(1);
  await app.tapPlane(A);
  await app.touch.followPaths(
    createArcPath(
      await app.getHandlePosition('compass-sweep-handle'),
      await app.toPagePoint(A),
      90,
    ),
  );
  await app.touch.cancel();
  await app.rotateHandle('compass-sweep-handle', A, -30);
  await app.expectDrawn('1 arc');
});

test('the Point tool shows a magnifier while the finger is down', async ({ app }) => {
  await app.openQuestion(1);
  await app.tapButton('Point');
  await app.touch.press(await app.toPagePoint({ x: 500, y: 500 }));
  await expect(app.getByTestId('magnifier')).toBeVisible();
  await app.touch.release();
  await expect(app.getByTestId('magnifier')).toBeHidden();
});

test('a tap still hits its point after the device is rotated', async ({ app, page }) => {
  await app.openQuestion(1);
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => (await app.getViewport()).width).toBeGreaterThan(400);
  await app.tapPlane(A);
  await app.tapButton('Circle');
  await expect
    .poll(async () => (await app.readUserElements('q1'))[0]?.data)
    .toEqual([300, 375, 150]);
});

test('a half-typed radius survives rotating the device', async ({ app, page }) => {
  await app.openQuestion(1);
  await app.tapButton('Type radius');
  await page.getByRole('textbox').fill('27');
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => (await app.drawingArea.boundingBox())?.width).toBeGreaterThan(400);
  await expect(page.getByRole('textbox')).toHaveValue('27');
});
