import version1 from '../fixtures/storageVersion1.json';
import { FakeStorage } from '../support/FakeStorage';
import { startStores } from '../support/startStores';

jest.useFakeTimers();

// The fixture is what version 1 wrote to a device. It must never be edited or regenerated.
function startWithVersion1() {
  const entries = Object.entries(version1).map(([key, value]) => [key, JSON.stringify(value)]);
  return startStores(new FakeStorage(Object.fromEntries(entries)));
}

const getIds = (elements) => elements.filter(({ given }) => !given).map(({ id }) => id);

test('a version 1 question opens with its elements and status', async () => {
  const { elements, status, lastCheckAt } = version1['diagram:q1'];
  expect(await startWithVersion1().openQuestionNumber(1)).toMatchObject({
    elements,
    status,
    lastCheckAt,
  });
});

test('a version 1 question opens with its history', async () => {
  const { undoStack, redoStack } = await startWithVersion1().openQuestionNumber(1);
  expect([undoStack.map(getIds), redoStack.map(getIds)]).toEqual([
    [[], ['arc']],
    [['arc', 'circle', 'segment']],
  ]);
});

test('version 1 tool poses open', async () => {
  const app = startWithVersion1();
  await app.openQuestionNumber(1);
  expect(app.diagramStore.getState().poses.q1).toEqual({
    ruler: { position: { x: 500, y: 375 }, rotationDeg: 90, isFlipped: true },
    compass: { position: { x: 700, y: 375 }, rotationDeg: 120.5, isFlipped: false, radius: 250 },
    protractor: { position: { x: 500, y: 610 }, rotationDeg: 0 },
  });
});

test('a version 1 canvas opens with its name and labelled point', async () => {
  expect(await startWithVersion1().openCanvas('canvas-1')).toMatchObject({
    name: 'Géométrie 📐',
    elements: [{ type: 'point', data: [120.25, 80], label: 'M' }],
  });
});

test('version 1 settings open', async () => {
  const app = startWithVersion1();
  await app.loadSettings();
  expect({ schemaVersion: 1, ...app.settingsStore.getState().settings }).toEqual(version1.settings);
});
