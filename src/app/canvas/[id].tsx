import { useLocalSearchParams } from 'expo-router';

import { ConstructionScreen } from '../../components/screens/construction/ConstructionScreen';

export default function CanvasRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ConstructionScreen diagramId={id} />;
}
