import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';

import { colors } from '../../constants/theme';

export type IconName = IoniconsIconName;

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: string;
}

/** A decorative glyph. The control around it carries the label. */
export function Icon({ name, size = 24, color = colors.text }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
