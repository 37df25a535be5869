import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { colors, radii, sizes, spacing } from '../../constants/theme';

export interface MenuRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  readonly icon: IconName;
  readonly label: string;
  readonly detail?: string;
  readonly isDestructive?: boolean;
  readonly accessory?: ReactNode;
}

export function MenuRow({
  icon,
  label,
  detail,
  isDestructive = false,
  accessory,
  ...touchableProps
}: MenuRowProps) {
  return (
    <Touchable aria-label={label} accessibilityHint={detail} style={styles.row} {...touchableProps}>
      <View style={[styles.tile, isDestructive && styles.destructiveTile]}>
        <Icon name={icon} size={20} color={isDestructive ? colors.danger : colors.primaryStrong} />
      </View>
      <View style={styles.text}>
        <AppText size="headline" color={isDestructive ? colors.danger : colors.text}>
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText size="caption" color={colors.textSecondary}>
            {detail}
          </AppText>
        )}
      </View>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  tile: { padding: spacing.sm, borderRadius: radii.md, backgroundColor: colors.primaryTint },
  destructiveTile: { backgroundColor: colors.dangerTint },
  text: { flex: 1 },
});
