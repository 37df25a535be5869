import { useFonts } from 'expo-font';
import { ScrollView, StyleSheet } from 'react-native';

import { createScenarioServices, SCENARIOS } from './scenarios';
import { AppText } from '../src/components/ui/AppText';
import { MenuRow } from '../src/components/ui/MenuRow';
import { surfaces } from '../src/components/ui/surfaces';
import { spacing } from '../src/constants/theme';
import { fontAssets } from '../src/platform/fontAssets';
import type { Services } from '../src/platform/services';

export function ScenarioPicker({ onSelect }: { readonly onSelect: (services: Services) => void }) {
  const [areFontsLoaded] = useFonts(fontAssets);
  if (!areFontsLoaded) return null;
  return (
    <ScrollView style={surfaces.screen} contentContainerStyle={styles.content}>
      <AppText size="largeTitle" weight="medium">
        Scenarios
      </AppText>
      {SCENARIOS.map((scenario) => (
        <MenuRow
          key={scenario.title}
          icon="flask-outline"
          label={scenario.title}
          detail={scenario.instruction}
          onPress={() => onSelect(createScenarioServices(scenario))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xxxl + spacing.lg },
});
