import { StyleSheet, View } from 'react-native';

import { colors, MAX_BAR_FONT_SCALE, radii, spacing } from '../../constants/theme';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { ORIGIN } from '../../lib/geometry/point';
import { type Callout, getCalloutPosition } from '../../lib/tools/callouts';
import type { ToolState } from '../../lib/tools/toolState';
import { AppText } from '../ui/AppText';

interface CalloutViewProps {
  readonly callout: Callout;
  readonly text: string;
  readonly toolState: ToolState;
}

export function CalloutView({ callout, text, toolState }: CalloutViewProps) {
  const [size, handleLayout] = useMeasuredSize();
  const { x, y } = size ? getCalloutPosition(callout, size, toolState) : ORIGIN;
  return (
    <View
      testID={`tip-${callout.id}`}
      style={[
        styles.callout,
        { opacity: size ? 1 : 0, transform: [{ translateX: x }, { translateY: y }] },
      ]}
      onLayout={handleLayout}
    >
      <AppText
        size="caption"
        weight="medium"
        color={colors.textInverse}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    position: 'absolute',
    left: 0,
    top: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.sm,
    backgroundColor: colors.text,
  },
});
