import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { colors, MAX_BAR_FONT_SCALE, sizes, spacing } from '../../../constants/theme';
import { clamp } from '../../../lib/geometry/scalar';
import { formatDuration } from '../../../lib/text/format';
import { AppText } from '../../ui/AppText';

const ADJUSTMENT_SEC = 5;
const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const TIME_TEXT_PROPS = {
  size: 'caption',
  color: colors.textSecondary,
  isTabular: true,
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
} as const;

interface ScrubberProps {
  readonly timeSec: number;
  readonly durationSec: number;
  readonly onSeek: (timeSec: number) => void;
}

export function Scrubber({ timeSec, durationSec, onSeek }: ScrubberProps) {
  const { t } = useTranslation();
  // Holding `value` still during a drag stops time updates from pulling the thumb off the finger.
  const [dragStartSec, setDragStartSec] = useState<number | null>(null);
  const elapsed = formatDuration(timeSec);
  const total = formatDuration(durationSec);

  function handleAdjustment({ nativeEvent }: AccessibilityActionEvent) {
    const offsetSec = nativeEvent.actionName === 'increment' ? ADJUSTMENT_SEC : -ADJUSTMENT_SEC;
    onSeek(clamp(timeSec + offsetSec, 0, durationSec));
  }

  function handleDragEnd(targetSec: number) {
    onSeek(targetSec);
    setDragStartSec(null);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('videos.position')}
      aria-valuetext={t('videos.positionValue', { elapsed, total })}
      accessibilityActions={ADJUSTMENT_ACTIONS}
      style={styles.scrubber}
      onAccessibilityAction={handleAdjustment}
    >
      <AppText {...TIME_TEXT_PROPS}>{elapsed}</AppText>
      <View aria-hidden testID="scrubber-track" style={styles.track}>
        <Slider
          tapToSeek
          value={dragStartSec ?? timeSec}
          maximumValue={durationSec}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.controlOff}
          thumbTintColor={colors.primary}
          style={styles.slider}
          onSlidingStart={() => setDragStartSec(timeSec)}
          onValueChange={dragStartSec === null ? undefined : onSeek}
          onSlidingComplete={handleDragEnd}
        />
      </View>
      <AppText {...TIME_TEXT_PROPS}>{total}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  scrubber: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { flex: 1 },
  slider: { height: sizes.touchTarget },
});
