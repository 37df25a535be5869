import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { colors, radii, shadows, spacing } from '../../constants/theme';

interface ToastProps {
  readonly icon: IconName;
  readonly message: string;
  readonly onDismiss: () => void;
}

export function Toast({ icon, message, onDismiss }: ToastProps) {
  return (
    <Touchable aria-label={message} style={styles.toast} onPress={onDismiss}>
      <Icon name={icon} size={20} color={colors.textInverse} />
      <AppText color={colors.textInverse} style={styles.message}>
        {message}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.text,
    ...shadows.medium,
  },
  message: { flexShrink: 1 },
});
