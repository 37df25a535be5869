import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useCallback, useEffect } from 'react';

import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { useAppStores } from '../../../hooks/useStores';
import { questionIds } from '../../../lib/questions/questionBank';
import { fontAssets } from '../../../platform/fontAssets';

void preventAutoHideAsync();

/**
 * Holds the splash screen until fonts, settings and question statuses have loaded, and returns
 * whether they have. A failed read does not block the launch: the screen that needs it retries.
 */
export function useLaunch(): boolean {
  const { settingsStore, diagramStore } = useAppStores();
  const loadResources = useCallback(
    () =>
      Promise.allSettled([
        loadAsync(fontAssets),
        settingsStore.getState().loadSettings(),
        diagramStore.getState().loadPreviews(questionIds),
      ]),
    [settingsStore, diagramStore],
  );
  const isReady = useAsyncResult(loadResources).status === 'fulfilled';

  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  return isReady;
}
