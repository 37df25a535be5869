import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PlaybackStage } from './PlaybackStage';
import { spacing } from '../../../constants/theme';
import { useAnimationFrames } from '../../../hooks/useAnimationFrames';
import type { MarkResult } from '../../../lib/marking/markResult';
import { getStepIndex, type Timeline } from '../../../lib/playback/timeline';
import { createPlaybackStore, getPlaybackStatus } from '../../../stores/playbackStore';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { ProgressBar } from '../../ui/ProgressBar';
import { PlayButton } from '../common/PlayButton';
import { PlayerLayout } from '../common/PlayerLayout';
import { StepText } from '../common/StepText';

interface StepPlayerProps {
  readonly caption: string;
  readonly title: string;
  /** Read once, on mount. */
  readonly timeline: Timeline;
  readonly result?: MarkResult | null;
  readonly exitLabel: string;
  readonly onExit: () => void;
}

/** Plays a timeline on its own plane. It has no access to any diagram. */
export function StepPlayer({
  caption,
  title,
  timeline,
  result = null,
  exitLabel,
  onExit,
}: StepPlayerProps) {
  const { t } = useTranslation();
  const [store] = useState(() => createPlaybackStore(timeline));
  const { advanceTime, togglePlayback, skipSteps, cycleSpeed } = store.getState();
  const speed = useStore(store, (state) => state.speed);
  const status = useStore(store, (state) => getPlaybackStatus(state, timeline));
  const stepIndex = useStore(store, (state) => getStepIndex(timeline, state.timeMs));
  const isAdvancing = useStore(store, (state) => state.timeMs < state.stopAtMs);
  useAnimationFrames(isAdvancing, advanceTime);

  return (
    <PlayerLayout
      caption={caption}
      title={title}
      headerAction={
        <Chip
          label={t('playback.speed', { speed })}
          aria-label={t('playback.speedLabel', { speed })}
          onPress={cycleSpeed}
        />
      }
      stage={<PlaybackStage timeline={timeline} store={store} result={result} />}
    >
      <ProgressBar label={caption} value={stepIndex + 1} max={timeline.steps.length} />
      <StepText steps={timeline.steps} stepIndex={stepIndex} />
      <View style={styles.controls}>
        <IconButton
          icon="play-skip-back"
          label={t('playback.previous')}
          onPress={() => skipSteps(-1)}
        />
        <PlayButton status={status} onPress={togglePlayback} />
        <IconButton
          icon="play-skip-forward"
          label={t('playback.next')}
          disabled={status === 'ended'}
          onPress={() => skipSteps(1)}
        />
        <Chip label={exitLabel} style={styles.exit} onPress={onExit} />
      </View>
    </PlayerLayout>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  exit: { marginLeft: 'auto' },
});
