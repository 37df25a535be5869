import * as fc from 'fast-check';

import { buildCanvasDiagram, buildQuestionDiagram, toStoredValues } from '../support/diagrams';
import { FakeStorage } from '../support/FakeStorage';
import { startStores } from '../support/startStores';

jest.useFakeTimers();

const DIAGRAMS = [
  buildQuestionDiagram(1),
  buildQuestionDiagram(2),
  buildCanvasDiagram('One'),
  buildCanvasDiagram('Two'),
];

/** Runs the stores beside a record of the versions of each diagram that a restart may show. */
class DurabilityModel {
  app = startStores(new FakeStorage(toStoredValues(...DIAGRAMS)));
  current = DIAGRAMS[0];
  /** The last version that is known to be saved, then every later one. */
  acceptableVersions = new Map(DIAGRAMS.map((diagram) => [diagram.id, [diagram]]));

  async open(index) {
    this.current = DIAGRAMS[index];
    await this.app.loadCanvases();
    return this.app.openDiagram(this.current);
  }

  recordEdit() {
    this.acceptableVersions.get(this.current.id).push(this.app.getDiagram(this.current.id));
  }

  add(x) {
    this.app.addPoint(this.current.id, x);
    this.recordEdit();
  }

  changeHistory(index) {
    this.app.applyAction(this.current.id, { type: ['undo', 'undo', 'redo', 'reset'][index] });
    this.recordEdit();
  }

  async waitForSave(delayMs) {
    await jest.advanceTimersByTimeAsync(delayMs);
    if (this.app.storage.remainingWriteCount < Infinity) return;
    this.acceptableVersions.forEach((versions) => versions.splice(0, versions.length - 1));
  }

  async addAndWait(x) {
    this.add(x);
    await this.waitForSave(500);
  }

  async navigate(index) {
    this.app.closeDiagram(this.current.id);
    await this.waitForSave(0);
    const diagram = await this.open(index);
    expect(diagram).toEqual(this.acceptableVersions.get(diagram.id).at(-1));
  }

  failWrites(successCount) {
    this.app.storage.remainingWriteCount = successCount;
  }

  allowWrites() {
    this.app.storage.remainingWriteCount = Infinity;
  }

  async restart() {
    this.app = this.app.restart();
    for (const index of DIAGRAMS.keys()) {
      const diagram = await this.open(index);
      expect(this.acceptableVersions.get(diagram.id)).toContainEqual(diagram);
      this.acceptableVersions.set(diagram.id, [diagram]);
    }
  }
}

const commandArbitrary = fc.tuple(
  fc.constantFrom(
    'add',
    'add',
    'addAndWait',
    'changeHistory',
    'navigate',
    'failWrites',
    'allowWrites',
    'restart',
  ),
  fc.nat(3),
);

test('random edits, navigation, failed writes and restarts never lose a saved change', async () => {
  const property = fc.asyncProperty(
    fc.array(commandArbitrary, { minLength: 30, maxLength: 60 }),
    async (commands) => {
      const model = new DurabilityModel();
      await model.open(0);
      for (const [name, argument] of commands) await model[name](argument);
      await model.restart();
    },
  );
  await fc.assert(property, { seed: 20270109, numRuns: 100 });
});
