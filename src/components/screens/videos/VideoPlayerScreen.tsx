import { router } from 'expo-router';
import { VideoView } from 'expo-video';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Scrubber } from './Scrubber';
import { useVideoPlayback } from './useVideoPlayback';
import { spacing } from '../../../constants/theme';
import { getStepIndex } from '../../../lib/playback/timeline';
import { getDemonstration } from '../../../lib/solutions/getDemonstration';
import { findVideo, type Video } from '../../../lib/videos/videoCatalog';
import { ServicesContext } from '../../../platform/services';
import { Button } from '../../ui/Button';
import { EmptyState, IconIllustration } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Spinner } from '../../ui/Spinner';
import { PlayButton } from '../common/PlayButton';
import { PlayerLayout } from '../common/PlayerLayout';
import { StepText } from '../common/StepText';
import { NotFoundScreen } from '../fallback/NotFoundScreen';

function VideoUnavailable({ questionId }: { readonly questionId: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<IconIllustration name="videocam-off-outline" />}
      title={t('videos.unavailableTitle')}
      message={t('videos.unavailableMessage')}
    >
      <Button
        label={t('videos.openSolution')}
        onPress={() => router.replace(`/solution/${questionId}`)}
      />
    </EmptyState>
  );
}

function VideoPlayer({ video: { id, title, durationSec, question } }: { readonly video: Video }) {
  const { t } = useTranslation();
  const playback = useVideoPlayback(use(ServicesContext).getVideoSource(id), durationSec);
  const { player, hasLoaded, timeSec } = playback;
  const { timeline } = getDemonstration(question);

  if (playback.hasFailed) {
    return (
      <PlayerLayout
        caption={t('videos.caption')}
        title={title}
        stage={<VideoUnavailable questionId={question.id} />}
      />
    );
  }

  return (
    <PlayerLayout
      caption={t('videos.caption')}
      title={title}
      headerAction={
        <IconButton
          icon="refresh-outline"
          label={t('videos.restart')}
          disabled={!hasLoaded}
          onPress={playback.restartPlayback}
        />
      }
      stage={
        <>
          <VideoView
            player={player}
            contentFit="contain"
            nativeControls={false}
            allowsVideoFrameAnalysis={false}
            // Android's default surface ignores the screen's fade and shows black before it starts.
            surfaceType="textureView"
            style={styles.video}
          />
          {!hasLoaded && <Spinner />}
        </>
      }
    >
      <StepText steps={timeline.steps} stepIndex={getStepIndex(timeline, timeSec * 1000)} />
      <View style={styles.controls}>
        <PlayButton
          status={playback.status}
          disabled={!hasLoaded}
          onPress={playback.togglePlayback}
        />
        <Scrubber timeSec={timeSec} durationSec={durationSec} onSeek={playback.seekTo} />
      </View>
    </PlayerLayout>
  );
}

export function VideoPlayerScreen({ videoId }: { readonly videoId: string }) {
  const video = findVideo(videoId);
  return video ? <VideoPlayer key={video.id} video={video} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
