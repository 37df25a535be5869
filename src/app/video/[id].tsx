import { useLocalSearchParams } from 'expo-router';

import { VideoPlayerScreen } from '../../components/screens/videos/VideoPlayerScreen';

export default function VideoRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <VideoPlayerScreen videoId={id} />;
}
