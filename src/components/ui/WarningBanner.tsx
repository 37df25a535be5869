import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Banner } from './Banner';
import { Icon } from './Icon';
import { colors, spacing } from '../../constants/theme';

interface WarningBannerProps {
  readonly message: string;
  readonly action?: ReactNode;
}

export function WarningBanner({ message, action }: WarningBannerProps) {
  return (
    <Banner tone="warning" announcement={message} style={styles.banner}>
      <Icon name="alert-circle" color={colors.warningIcon} />
      <AppText weight="medium" color={colors.warning} style={styles.message}>
        {message}
      </AppText>
      {action}
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  message: { flex: 1 },
});
