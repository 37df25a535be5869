import { getQuestion, testEnvironment } from './diagrams';
import { FakeStorage } from './FakeStorage';
import { shape } from './shapes';
import { getUserElements } from '../../src/lib/diagram/element';
import { createAppStores } from '../../src/stores/appStores';

/** Creates the app's stores over `storage`, with their actions and a few readers side by side. */
export function startStores(storage = new FakeStorage()) {
  const stores = createAppStores({ ...testEnvironment, storage });
  const { diagramStore, canvasStore, settingsStore, toastStore } = stores;
  const getDiagram = (diagramId: string) => diagramStore.getState().diagrams[diagramId];
  return {
    ...stores,
    ...diagramStore.getState(),
    ...canvasStore.getState(),
    ...settingsStore.getState(),
    storage,
    getDiagram,
    openQuestionNumber: (number: number) =>
      diagramStore.getState().openQuestion(getQuestion(number)),
    addPoint: (diagramId: string, x = 10) =>
      diagramStore.getState().applyAction(diagramId, { type: 'add', shape: shape.point(x, 20) }),
    countUserElements: (diagramId: string) =>
      getUserElements(getDiagram(diagramId)?.elements ?? []).length,
    getCanvasNames: () => canvasStore.getState().entries?.map(({ name }) => name),
    getToastKind: () => toastStore.getState().toast?.kind,
    /** Force-quits the app, losing any pending write, and starts it again. */
    restart: () => startStores(storage.createSnapshot()),
  };
}
