import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { colors } from '../../../constants/theme';
import { useWindowClass } from '../../../hooks/useWindowClass';
import { formatDuration } from '../../../lib/text/format';
import { type Video, videos } from '../../../lib/videos/videoCatalog';
import { videoPosters } from '../../../platform/videoAssets';
import { AppText } from '../../ui/AppText';
import { CardList } from '../../ui/CardList';
import { Icon } from '../../ui/Icon';
import { RowCard } from '../../ui/RowCard';
import { TabScreen } from '../common/TabScreen';

function VideoRow({ video: { id, title, durationSec } }: { readonly video: Video }) {
  const { isTablet, isNarrow } = useWindowClass();
  const duration = formatDuration(durationSec);
  return (
    <RowCard
      title={title}
      description={duration}
      tile={
        <Image source={videoPosters[id]} style={isTablet ? styles.largePoster : styles.poster} />
      }
      isStacked={isTablet}
      accessory={!isNarrow && <Icon name="play-circle" size={36} color={colors.primary} />}
      onPress={() => router.navigate(`/video/${id}`)}
    >
      <AppText size="caption" color={colors.textSecondary} isTabular>
        {duration}
      </AppText>
    </RowCard>
  );
}

export function VideosScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('tabs.videos')}>
      <CardList data={videos} renderCard={(video) => <VideoRow video={video} />} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  poster: { width: 100, height: 75 },
  largePoster: { width: 280, height: 210 },
});
