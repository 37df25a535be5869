import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';

/** With more steps than this, the segments would be too short to see. */
const MAX_SEGMENT_COUNT = 12;

interface ProgressBarProps {
  readonly label: string;
  readonly value: number;
  readonly max: number;
  readonly color?: string;
  readonly trackColor?: string;
}

export function ProgressBar({
  label,
  value,
  max,
  color = colors.primary,
  trackColor = colors.recessed,
}: ProgressBarProps) {
  const filledFractions =
    max > MAX_SEGMENT_COUNT
      ? [value / max]
      : Array.from({ length: max }, (_, index) => (index < value ? 1 : 0));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.bar}
    >
      {filledFractions.map((fraction, index) => (
        <View key={index} style={[styles.track, { backgroundColor: trackColor }]}>
          <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: color }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  track: { flex: 1, borderRadius: radii.pill },
  fill: { height: sizes.progressTrack, borderRadius: radii.pill },
});
