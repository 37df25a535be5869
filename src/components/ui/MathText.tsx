import { Text } from 'react-native';

import { AppText, type AppTextProps } from './AppText';
import { fontFamilies } from '../../constants/theme';
import { splitEmphasis } from '../../lib/text/emphasis';

interface MathTextProps extends AppTextProps {
  readonly children: string;
}

/** Sets the point names of bundled copy in italics. Text that a user typed belongs in AppText. */
export function MathText({ children, weight = 'regular', ...textProps }: MathTextProps) {
  const italicStyle = { fontFamily: fontFamilies[`${weight}Italic`] };
  return (
    <AppText weight={weight} {...textProps}>
      {splitEmphasis(children).map(({ text, isEmphasized }, index) =>
        isEmphasized ? (
          <Text key={index} style={italicStyle}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}
