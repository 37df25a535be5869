import { createCanvasStore } from './canvasStore';
import { createDiagramStore } from './diagramStore';
import { createSettingsStore } from './settingsStore';
import type { StoreServices } from './storeDependencies';
import { createToastStore } from './toastStore';
import { createWriteQueue } from '../lib/storage/writeQueue';

export type AppStores = ReturnType<typeof createAppStores>;

export function createAppStores(services: StoreServices) {
  const toastStore = createToastStore();
  const { showToast } = toastStore.getState();
  const writeQueue = createWriteQueue(services.storage, () => showToast('saveFailed'));
  const dependencies = { ...services, writeQueue, showToast };
  const diagramStore = createDiagramStore(dependencies);
  return {
    toastStore,
    diagramStore,
    canvasStore: createCanvasStore(dependencies, diagramStore),
    settingsStore: createSettingsStore(dependencies),
    flushWrites: writeQueue.flush,
  };
}
