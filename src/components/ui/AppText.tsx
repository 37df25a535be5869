import { Text, type TextProps } from 'react-native';

import { colors, fontFamilies, typeScale } from '../../constants/theme';

export interface AppTextProps extends TextProps {
  readonly size?: keyof typeof typeScale;
  readonly weight?: 'regular' | 'medium';
  readonly color?: string;
  readonly isCentered?: boolean;
  /** Gives every digit the same width, for readouts that change. */
  readonly isTabular?: boolean;
}

export function AppText({
  size = 'body',
  weight = 'regular',
  color = colors.text,
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      style={[
        typeScale[size],
        { color, fontFamily: fontFamilies[weight] },
        isCentered && { textAlign: 'center' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
