import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { durations } from '../../../constants/theme';
import { useAppStores, useSetting, useToastStore } from '../../../hooks/useStores';
import { announceMessage } from '../../../platform/announceMessage';
import { i18n } from '../../../platform/i18n';

function useBackgroundSave() {
  const { flushWrites } = useAppStores();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') void flushWrites();
    });
    return () => subscription.remove();
  }, [flushWrites]);
}

/** Announces each toast once and times it out, whichever screens show it meanwhile. */
function useToastLifecycle() {
  const toast = useToastStore((state) => state.toast);
  const dismissToast = useToastStore((state) => state.dismissToast);
  useEffect(() => {
    if (!toast) return undefined;
    announceMessage(i18n.t(`toasts.${toast.kind}`));
    const timer = setTimeout(dismissToast, durations.toastVisible);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);
}

function WakeLock() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Side effects that last as long as the app is open. It draws nothing. */
export function AppEffects() {
  useBackgroundSave();
  useToastLifecycle();
  return useSetting('isProjectorMode') ? <WakeLock /> : null;
}
