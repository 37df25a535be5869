import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../constants/theme';
import { AppText } from '../../ui/AppText';
import { surfaces } from '../../ui/surfaces';

interface SettingsGroupProps {
  readonly title: string;
  readonly children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps) {
  return (
    <View style={styles.group}>
      <AppText
        role="heading"
        size="caption"
        weight="medium"
        color={colors.textSecondary}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={surfaces.card}>
        {Children.map(children, (row, index) => (
          <View style={[styles.row, index > 0 && styles.dividedRow]}>{row}</View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.md },
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  dividedRow: { borderTopWidth: 1, borderColor: colors.recessed },
});
