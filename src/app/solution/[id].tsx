import { useLocalSearchParams } from 'expo-router';

import { SolutionScreen } from '../../components/screens/playback/SolutionScreen';

export default function SolutionRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SolutionScreen questionId={id} />;
}
