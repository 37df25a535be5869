import { DEFAULT_POSES } from '../../src/lib/instruments/poses';
import { buildCanvasDiagram, toStoredValues } from '../support/diagrams';
import { FakeStorage } from '../support/FakeStorage';
import { buildManyCanvases } from '../support/sampleData';
import { shape } from '../support/shapes';
import { startStores } from '../support/startStores';

jest.useFakeTimers();

const OLDER = buildCanvasDiagram('Older', [shape.circle(500, 375, 100)]);
const NEWER = buildCanvasDiagram('Newer');

async function startWithCanvases(storedValues = toStoredValues(OLDER, NEWER)) {
  const app = startStores(new FakeStorage(storedValues));
  await app.loadCanvases();
  return app;
}

async function getNamesAfterRestart(app) {
  const restartedApp = app.restart();
  await restartedApp.loadCanvases();
  return restartedApp.getCanvasNames();
}

test('an edit moves a canvas to the top', async () => {
  const app = await startWithCanvases();
  await app.openCanvas(OLDER.id);
  expect(app.getCanvasNames()).toEqual(['Newer', 'Older']);
  app.addPoint(OLDER.id);
  expect(app.getCanvasNames()).toEqual(['Older', 'Newer']);
});

test('a new canvas takes a default name that is not in use', async () => {
  const app = await startWithCanvases(toStoredValues(buildCanvasDiagram('Canvas 2')));
  app.createCanvas();
  expect(app.getCanvasNames()).toEqual(['Canvas 3', 'Canvas 2']);
});

test('a duplicate has the same elements and is independent of the original', async () => {
  const app = await startWithCanvases();
  const copyId = await app.duplicateCanvas(OLDER.id);
  app.addPoint(copyId);
  expect([app.countUserElements(OLDER.id), app.countUserElements(copyId)]).toEqual([1, 2]);
});

test('the name of a duplicate stays within 40 characters', async () => {
  const canvas = buildCanvasDiagram('🔺'.repeat(40));
  const app = await startWithCanvases(toStoredValues(canvas));
  await app.duplicateCanvas(canvas.id);
  expect(app.getCanvasNames()[0]).toBe(`${'🔺'.repeat(35)} copy`);
});

test('the list of 200 canvases loads without reading a diagram', async () => {
  const app = await startWithCanvases(toStoredValues(...buildManyCanvases(200, 1)));
  expect([app.getCanvasNames().length, app.storage.readKeys]).toEqual([200, ['canvasIndex']]);
});

test('delete removes every key of the canvas, even with a save pending', async () => {
  const app = await startWithCanvases();
  await app.openCanvas(OLDER.id);
  app.savePoses(OLDER.id, DEFAULT_POSES);
  await app.flushWrites();
  app.addPoint(OLDER.id);

  app.deleteCanvas(OLDER.id);
  await jest.advanceTimersByTimeAsync(1000);

  expect([...app.storage.values].join()).not.toContain(OLDER.id);
});

test('a corrupt index is rebuilt from the stored diagrams', async () => {
  const app = await startWithCanvases({ ...toStoredValues(OLDER, NEWER), canvasIndex: '[' });
  expect(app.getCanvasNames()).toEqual(['Newer', 'Older']);
});

test('a corrupt canvas that is missing from the index still gets a row', async () => {
  const app = await startWithCanvases({ 'diagram:canvas-1': '{' });
  expect(app.getCanvasNames()).toEqual(['Recovered canvas']);
});

test('a stop between the writes of a new canvas does not hide it', async () => {
  const app = await startWithCanvases();
  app.storage.remainingWriteCount = 1;
  app.createCanvas();
  await app.flushWrites();
  expect(await getNamesAfterRestart(app)).toEqual(['Canvas 3', 'Newer', 'Older']);
});

test.each([
  [1, OLDER],
  [2, OLDER],
  [3, undefined],
])(
  'a stop after %i writes of a delete leaves the canvas whole or gone',
  async (writeCount, expected) => {
    const app = await startWithCanvases();
    app.storage.remainingWriteCount = writeCount;
    app.deleteCanvas(OLDER.id);
    await app.flushWrites();
    expect(await app.restart().openCanvas(OLDER.id)).toEqual(expected);
  },
);
