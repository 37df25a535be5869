import { useLocalSearchParams } from 'expo-router';

import { ReplayScreen } from '../../components/screens/playback/ReplayScreen';

export default function ReplayRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReplayScreen diagramId={id} />;
}
