import { buildSolvedDiagram, getQuestion, toStoredValues } from '../support/diagrams';
import { FakeStorage } from '../support/FakeStorage';
import { toStoredSettings } from '../support/settings';
import { startStores } from '../support/startStores';

jest.useFakeTimers();

const SOLVED_DIAGRAM = buildSolvedDiagram(1);
const STORED_VALUES = toStoredValues(SOLVED_DIAGRAM);

function alterStoredDiagram(changes) {
  return JSON.stringify({ ...JSON.parse(STORED_VALUES['diagram:q1']), ...changes });
}

test.each([
  ['bad JSON', '{"schemaVersion":1,'],
  ['null', 'null'],
  [
    'an element with too few numbers',
    alterStoredDiagram({ elements: [{ ...SOLVED_DIAGRAM.elements[0], data: [1] }] }),
  ],
  ['a fractional history range', alterStoredDiagram({ undoStack: [[[0.5, 3]]] })],
  ['a history range out of bounds', alterStoredDiagram({ undoStack: [[[0, 99]]] })],
])('a stored diagram that is %s is replaced by an empty one, with a toast', async (_, text) => {
  const app = startStores(new FakeStorage({ 'diagram:q1': text }));
  const { elements } = await app.openQuestionNumber(1);
  expect([elements, app.getToastKind()]).toEqual([getQuestion(1).given, 'diagramReset']);
});

test('a rejected read overwrites nothing, and a retry finds the work', async () => {
  const app = startStores(new FakeStorage(STORED_VALUES));
  app.storage.isReadFailing = true;
  await expect(app.openQuestionNumber(1)).rejects.toThrow('was refused');
  await app.flushWrites();

  app.storage.isReadFailing = false;

  expect([await app.openQuestionNumber(1), app.storage.writtenKeys]).toEqual([SOLVED_DIAGRAM, []]);
});

test('a diagram from a later release is not treated as corrupt', async () => {
  const app = startStores(
    new FakeStorage({ 'diagram:q1': alterStoredDiagram({ schemaVersion: 2 }) }),
  );
  await expect(app.openQuestionNumber(1)).rejects.toThrow('schemaVersion 2');
});

test('bad tool poses fall back to the defaults without touching the diagram', async () => {
  const app = startStores(
    new FakeStorage({ ...STORED_VALUES, 'toolpose:q1': '{"schemaVersion":1,"poses":7}' }),
  );
  const diagram = await app.openQuestionNumber(1);
  expect([diagram, app.diagramStore.getState().poses.q1, app.getToastKind()]).toEqual([
    SOLVED_DIAGRAM,
    undefined,
    undefined,
  ]);
});

test('changing one setting after a rejected read keeps the other stored settings', async () => {
  const app = startStores(new FakeStorage(toStoredSettings({ isLeftHanded: true })));
  app.storage.isReadFailing = true;
  await expect(app.loadSettings()).rejects.toThrow('was refused');
  app.storage.isReadFailing = false;

  app.updateSettings({ isProjectorMode: true });
  await jest.advanceTimersByTimeAsync(500);

  expect(JSON.parse(app.storage.values.get('settings'))).toMatchObject({
    isLeftHanded: true,
    isProjectorMode: true,
  });
});
