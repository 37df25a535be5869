import { createStore } from 'zustand/vanilla';

import type { ToolRejection } from '../lib/tools/toolState';

export type ToastKind =
  ToolRejection | 'saveFailed' | 'readFailed' | 'diagramReset' | 'questionsReset' | 'tipsReset';

export interface ToastState {
  /** A new object for every toast, so that a repeat of the same kind restarts its timer. */
  readonly toast: { readonly kind: ToastKind } | null;
  readonly showToast: (kind: ToastKind) => void;
  readonly dismissToast: () => void;
}

export function createToastStore() {
  return createStore<ToastState>()((set) => ({
    toast: null,
    showToast: (kind) => set({ toast: { kind } }),
    dismissToast: () => set({ toast: null }),
  }));
}
