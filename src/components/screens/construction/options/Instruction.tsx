import { StyleSheet } from 'react-native';

import { colors, MAX_BAR_FONT_SCALE, spacing } from '../../../../constants/theme';
import { AppText } from '../../../ui/AppText';
import { useLayoutMode } from '../useLayoutMode';

interface InstructionProps {
  readonly children: string;
  readonly isProminent?: boolean;
}

/** Text in the options bar. It is held to two lines wherever more would resize the drawing area. */
export function Instruction({ children, isProminent = false }: InstructionProps) {
  const isInPanel = useLayoutMode() === 'phoneLandscape';
  return (
    <AppText
      size="caption"
      weight={isProminent ? 'medium' : 'regular'}
      color={isProminent ? colors.text : colors.textSecondary}
      numberOfLines={isInPanel ? undefined : 2}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={[styles.text, isInPanel ? styles.ownRow : styles.sharedRow]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { paddingLeft: spacing.xs },
  ownRow: { width: '100%' },
  sharedRow: { flex: 1 },
});
