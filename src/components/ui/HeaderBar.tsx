import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { colors, MAX_BAR_FONT_SCALE, sizes, spacing } from '../../constants/theme';
import { useWindowClass } from '../../hooks/useWindowClass';

interface HeaderTitleProps {
  readonly title: string;
  readonly caption?: string;
  readonly isCentered?: boolean;
}

export function HeaderTitle({ title, caption, isCentered = true }: HeaderTitleProps) {
  const { isNarrow } = useWindowClass();
  const textProps = { isCentered, numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };
  return (
    <View style={styles.title}>
      {caption !== undefined && (
        <AppText size="caption" color={colors.textSecondary} {...textProps}>
          {caption}
        </AppText>
      )}
      <AppText
        role="heading"
        size={isNarrow ? 'body' : 'headline'}
        weight="medium"
        adjustsFontSizeToFit
        minimumFontScale={0.85}
        {...textProps}
      >
        {title}
      </AppText>
    </View>
  );
}

interface HeaderBarProps {
  readonly leading: ReactNode;
  readonly children?: ReactNode;
  readonly trailing?: ReactNode;
}

export function HeaderBar({ leading, children, trailing }: HeaderBarProps) {
  return (
    <View style={styles.bar}>
      {leading}
      <View style={styles.center}>{children}</View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  center: { flex: 1 },
  title: { flexShrink: 1 },
  trailing: { minWidth: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
});
