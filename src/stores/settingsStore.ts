import { createStore } from 'zustand/vanilla';

import type { StoreDependencies } from './storeDependencies';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '../lib/settings/settings';
import { SETTINGS_KEY } from '../lib/storage/storageKeys';
import { parseVersioned, serializeVersioned } from '../lib/storage/versionedJson';

export interface SettingsState {
  readonly settings: Settings;
  /** Rejects when the read fails; the defaults then stay in use. */
  readonly loadSettings: () => Promise<void>;
  readonly updateSettings: (changes: Partial<Settings>) => void;
  readonly completeTip: (tipId: string) => void;
}

export function createSettingsStore({ storage, writeQueue, showToast }: StoreDependencies) {
  return createStore<SettingsState>()((set, get) => {
    /** Changes that wait for a successful read, so that they overwrite no other stored setting. */
    let deferredChanges: Partial<Settings> | null = {};

    function saveSettings() {
      writeQueue.scheduleWrite(SETTINGS_KEY, () => serializeVersioned(get().settings));
    }

    return {
      settings: DEFAULT_SETTINGS,

      async loadSettings() {
        const stored = parseVersioned(await storage.get(SETTINGS_KEY), settingsSchema);
        if (!deferredChanges) return;
        set({ settings: { ...DEFAULT_SETTINGS, ...stored, ...deferredChanges } });
        deferredChanges = null;
      },

      updateSettings(changes) {
        set({ settings: { ...get().settings, ...changes } });
        if (deferredChanges) {
          deferredChanges = { ...deferredChanges, ...changes };
          get()
            .loadSettings()
            .then(saveSettings, () => showToast('saveFailed'));
        } else {
          saveSettings();
        }
      },

      completeTip(tipId) {
        const { completedTipIds } = get().settings;
        if (completedTipIds.includes(tipId)) return;
        get().updateSettings({ completedTipIds: [...completedTipIds, tipId] });
      },
    };
  });
}
