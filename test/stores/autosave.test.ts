import { getUserElements } from '../../src/lib/diagram/element';
import { DEFAULT_POSES } from '../../src/lib/instruments/poses';
import { buildSolvedDiagram, toStoredValues } from '../support/diagrams';
import { FakeStorage } from '../support/FakeStorage';
import { createRandomShapes } from '../support/random';
import { startStores } from '../support/startStores';

jest.useFakeTimers();

async function startWithSavedQuestion() {
  const app = startStores();
  await app.openQuestionNumber(1);
  await app.flushWrites();
  app.storage.writtenKeys.length = 0;
  return app;
}

async function countStoredElements(app, questionNumber) {
  const { elements } = await app.restart().openQuestionNumber(questionNumber);
  return getUserElements(elements).length;
}

test('a question gets its diagram on first open', async () => {
  const { storage } = await startWithSavedQuestion();
  expect(JSON.parse(storage.values.get('diagram:q1'))).toMatchObject({
    schemaVersion: 1,
    mode: 'question',
    questionId: 'q1',
    status: 'notStarted',
  });
});

test('changes are written once, 500 ms after the last of them', async () => {
  const app = await startWithSavedQuestion();
  app.addPoint('q1');
  await jest.advanceTimersByTimeAsync(400);
  app.addPoint('q1');
  await jest.advanceTimersByTimeAsync(499);
  expect(app.storage.writtenKeys).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  expect(app.storage.writtenKeys).toEqual(['diagram:q1']);
});

test('closing a diagram saves it at once', async () => {
  const app = await startWithSavedQuestion();
  app.addPoint('q1');
  app.closeDiagram('q1');
  await jest.advanceTimersByTimeAsync(0);
  expect(await countStoredElements(app, 1)).toBe(1);
});

test('a pending save lands on its own diagram when another is opened at once', async () => {
  const app = await startWithSavedQuestion();
  app.addPoint('q1');
  await app.openQuestionNumber(2);
  await jest.advanceTimersByTimeAsync(500);
  expect([await countStoredElements(app, 1), await countStoredElements(app, 2)]).toEqual([1, 0]);
});

test('500 elements with full undo and redo history survive a restart exactly', async () => {
  const app = await startWithSavedQuestion();
  createRandomShapes(500, 7).forEach((shape) => app.applyAction('q1', { type: 'add', shape }));
  createRandomShapes(50, 8).forEach((shape, index) => {
    app.applyAction('q1', {
      type: 'move',
      elementId: app.getDiagram('q1').elements[3 + 10 * index].id,
      shape,
    });
  });
  for (let index = 0; index < 20; index += 1) app.applyAction('q1', { type: 'undo' });
  await app.flushWrites();

  const diagram = await app.restart().openQuestionNumber(1);

  expect([diagram.undoStack.length, diagram.redoStack.length]).toEqual([30, 20]);
  expect(diagram).toEqual(app.getDiagram('q1'));
});

describe('after a failed write', () => {
  async function startAfterFailedWrite() {
    const app = await startWithSavedQuestion();
    app.storage.remainingWriteCount = 0;
    app.addPoint('q1');
    await jest.advanceTimersByTimeAsync(500);
    return app;
  }

  test('the toast says so', async () => {
    expect((await startAfterFailedWrite()).getToastKind()).toBe('saveFailed');
  });

  test('the change is still there when the diagram is reopened', async () => {
    const app = await startAfterFailedWrite();
    app.closeDiagram('q1');
    await app.openQuestionNumber(1);
    expect(app.countUserElements('q1')).toBe(1);
  });

  test('the next change retries it, even a change to another diagram', async () => {
    const app = await startAfterFailedWrite();
    app.storage.remainingWriteCount = Infinity;
    await app.openQuestionNumber(2);
    await jest.advanceTimersByTimeAsync(500);
    expect(await countStoredElements(app, 1)).toBe(1);
  });

  test('a question that was reset does not come back from storage', async () => {
    const app = startStores(new FakeStorage(toStoredValues(buildSolvedDiagram(1))));
    app.storage.remainingWriteCount = 0;
    app.removeDiagrams(['q1']);
    expect((await app.openQuestionNumber(1)).status).toBe('notStarted');
  });
});

test('poses survive a restart and change neither the status nor the history', async () => {
  const app = await startWithSavedQuestion();
  const poses = {
    ...DEFAULT_POSES,
    compass: { ...DEFAULT_POSES.compass, radius: 123.456, isFlipped: true },
  };
  app.savePoses('q1', poses);
  await app.flushWrites();

  const restartedApp = app.restart();

  expect(await restartedApp.openQuestionNumber(1)).toMatchObject({
    status: 'notStarted',
    undoStack: [],
  });
  expect(restartedApp.diagramStore.getState().poses.q1).toEqual(poses);
});
