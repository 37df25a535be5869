import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { spacing } from '../../constants/theme';

interface DialogActionsProps {
  readonly confirmLabel: string;
  readonly isDestructive?: boolean;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
}

export function DialogActions({
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: DialogActionsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        label={t('common.cancel')}
        variant="secondary"
        style={styles.button}
        onPress={onCancel}
      />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        style={styles.button}
        onPress={onConfirm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  button: { flexGrow: 1 },
});
