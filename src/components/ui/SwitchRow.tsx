import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MenuRow, type MenuRowProps } from './MenuRow';
import { colors, durations, radii, shadows } from '../../constants/theme';

const THUMB_DIAMETER = 26;
const THUMB_TRAVEL = 20;
const THUMB_TIMING = { duration: durations.fast };

interface SwitchRowProps extends Pick<MenuRowProps, 'icon' | 'label' | 'detail'> {
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

/** The whole row is the control, so the switch at its end only shows the state. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, THUMB_TIMING) }],
  }));
  const indicator = (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.controlOff }]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
  return (
    <MenuRow
      role="switch"
      aria-checked={isOn}
      accessory={indicator}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { padding: 2, borderRadius: radii.pill },
  thumb: {
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    marginRight: THUMB_TRAVEL,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    ...shadows.low,
  },
});
