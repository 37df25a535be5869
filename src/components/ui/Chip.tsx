import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { surfaces } from './surfaces';
import { Touchable, type TouchableProps } from './Touchable';
import { colors, MAX_BAR_FONT_SCALE, spacing } from '../../constants/theme';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  readonly label: string;
  readonly icon?: IconName;
  /** Shows only the icon; a screen reader still says the label. */
  readonly isLabelHidden?: boolean;
}

/** A pill-shaped control, filled while its `aria-checked` is true. */
export function Chip({ label, icon, isLabelHidden = false, style, ...touchableProps }: ChipProps) {
  const isChecked = touchableProps['aria-checked'] === true;
  const color = isChecked ? colors.textInverse : colors.text;
  return (
    <Touchable
      aria-label={label}
      style={[
        surfaces.pill,
        styles.chip,
        !isLabelHidden && styles.labelled,
        isChecked && styles.checked,
        style,
      ]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={isLabelHidden ? 20 : 17} color={color} />}
      {!isLabelHidden && (
        <AppText weight="medium" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  labelled: { paddingHorizontal: spacing.md },
  checked: { backgroundColor: colors.text, borderColor: colors.text },
});
