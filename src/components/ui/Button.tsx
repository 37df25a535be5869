import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { colors, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../../constants/theme';

const VARIANTS = {
  primary: { background: colors.primary, content: colors.textInverse },
  secondary: { background: colors.recessed, content: colors.text },
  success: { background: colors.success, content: colors.textInverse },
  destructive: { background: colors.danger, content: colors.textInverse },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  readonly label: string;
  readonly icon?: IconName;
  readonly variant?: keyof typeof VARIANTS;
  /** Uses the lower height of a button in a bar. */
  readonly isCompact?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  style,
  ...touchableProps
}: ButtonProps) {
  const { background, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: background }, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={20} color={content} />}
      <AppText
        size="headline"
        weight="medium"
        color={content}
        isCentered
        maxFontSizeMultiplier={isCompact ? MAX_BAR_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  label: { flexShrink: 1, paddingHorizontal: 2 },
});
