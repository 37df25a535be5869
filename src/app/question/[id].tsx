import { useLocalSearchParams } from 'expo-router';

import { ConstructionScreen } from '../../components/screens/construction/ConstructionScreen';

export default function QuestionRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ConstructionScreen diagramId={id} />;
}
