import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  readonly icon: IconName;
  /** What a screen reader says, since nothing is written on the button. */
  readonly label: string;
  readonly color?: string;
  readonly iconSize?: number;
}

export function IconButton({
  icon,
  label,
  color,
  iconSize,
  style,
  ...touchableProps
}: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} color={color} size={iconSize} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
