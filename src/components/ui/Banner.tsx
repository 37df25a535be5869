import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, shadows } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { stripEmphasis } from '../../lib/text/emphasis';

interface BannerProps extends ViewProps {
  readonly tone: 'success' | 'danger' | 'warning';
  /** What a screen reader says when the banner appears. */
  readonly announcement: string;
}

export function Banner({ tone, announcement, style, ...viewProps }: BannerProps) {
  useAnnouncement(stripEmphasis(announcement));
  return <View testID="banner" style={[styles.banner, styles[tone], style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  banner: { flexGrow: 1, flexShrink: 1, borderWidth: 1, borderRadius: radii.lg, ...shadows.medium },
  success: { backgroundColor: colors.successTint, borderColor: colors.successBorder },
  danger: { backgroundColor: colors.dangerTint, borderColor: colors.dangerBorder },
  warning: { backgroundColor: colors.warningTint, borderColor: colors.warningBorder },
});
