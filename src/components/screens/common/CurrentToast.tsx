import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme';
import { useToastStore } from '../../../hooks/useStores';
import type { ToastKind } from '../../../stores/toastStore';
import { Toast } from '../../ui/Toast';

const CONFIRMATION_KINDS: readonly ToastKind[] = ['questionsReset', 'tipsReset'];

/** Shows the app's toast, if there is one and this screen is in front. */
export function CurrentToast() {
  const { t } = useTranslation();
  const toast = useToastStore((state) => state.toast);
  const dismissToast = useToastStore((state) => state.dismissToast);
  const isFocused = useIsFocused();
  if (!toast || !isFocused) return null;

  const icon = CONFIRMATION_KINDS.includes(toast.kind) ? 'checkmark-circle' : 'alert-circle';
  return <Toast icon={icon} message={t(`toasts.${toast.kind}`)} onDismiss={dismissToast} />;
}

export function BottomToast() {
  return (
    <View style={styles.container}>
      <CurrentToast />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
