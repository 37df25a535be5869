import { use } from 'react';
import { useStore } from 'zustand';

import { memoizeByIdentity } from '../lib/collections/memoize';
import type { Settings } from '../lib/settings/settings';
import { ServicesContext } from '../platform/services';
import { type AppStores, createAppStores } from '../stores/appStores';
import type { CanvasState } from '../stores/canvasStore';
import type { DiagramState } from '../stores/diagramStore';
import type { ToastState } from '../stores/toastStore';

/** Stores live outside the component tree, so unsaved work survives an error boundary's remount. */
const getAppStores = memoizeByIdentity(createAppStores);

export function useAppStores(): AppStores {
  return getAppStores(use(ServicesContext));
}

export function useDiagramStore<Selected>(selector: (state: DiagramState) => Selected): Selected {
  return useStore(useAppStores().diagramStore, selector);
}

export function useCanvasStore<Selected>(selector: (state: CanvasState) => Selected): Selected {
  return useStore(useAppStores().canvasStore, selector);
}

export function useToastStore<Selected>(selector: (state: ToastState) => Selected): Selected {
  return useStore(useAppStores().toastStore, selector);
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useAppStores().settingsStore, (state) => state.settings[key]);
}
