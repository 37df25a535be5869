import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../../constants/theme';
import type { DiagramStatus } from '../../../lib/diagram/diagram';
import { AppText } from '../../ui/AppText';
import { Icon, type IconName } from '../../ui/Icon';

const APPEARANCES: Record<DiagramStatus, { icon: IconName; color: string; tint: string }> = {
  notStarted: { icon: 'ellipse-outline', color: colors.textSecondary, tint: colors.recessed },
  inProgress: { icon: 'time', color: colors.warning, tint: colors.warningTint },
  correct: { icon: 'checkmark-circle', color: colors.success, tint: colors.successTint },
  incorrect: { icon: 'close-circle', color: colors.danger, tint: colors.dangerTint },
};

export function StatusBadge({ status }: { readonly status: DiagramStatus }) {
  const { t } = useTranslation();
  const { icon, color, tint } = APPEARANCES[status];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      <Icon name={icon} size={13} color={color} />
      <AppText size="caption" color={color}>
        {t(`status.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
});
