import locale from '../../src/content/locale/en.json';
import type { Settings } from '../../src/lib/settings/settings';
import { SETTINGS_KEY } from '../../src/lib/storage/storageKeys';
import { serializeVersioned } from '../../src/lib/storage/versionedJson';

export const WITHOUT_TIPS = { completedTipIds: Object.keys(locale.tips) };

export function toStoredSettings(settings: Partial<Settings>): Record<string, string> {
  return { [SETTINGS_KEY]: serializeVersioned(settings) };
}
