import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { ToolState } from '../../../lib/tools/toolState';
import type { ConstructionState, ConstructionStore } from '../../../stores/constructionStore';

export const ConstructionContext = createContext<ConstructionStore | null>(null);

function useConstructionStore(): ConstructionStore {
  const store = use(ConstructionContext);
  if (!store) throw new Error('useConstructionStore requires a ConstructionContext provider');
  return store;
}

export function useConstruction<Selected>(
  selector: (state: ConstructionState) => Selected,
): Selected {
  return useStore(useConstructionStore(), selector);
}

export function useToolState<Selected>(selector: (state: ToolState) => Selected): Selected {
  return useConstruction((state) => selector(state.toolState));
}

export function useSendToolEvent() {
  return useConstruction((state) => state.sendToolEvent);
}
