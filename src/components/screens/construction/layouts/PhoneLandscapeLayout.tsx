import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useHasMessage } from '../useHasMessage';
import { HandedRow } from './HandedRow';
import type { LayoutSlots } from './layoutSlots';
import { spacing } from '../../../../constants/theme';
import { surfaces } from '../../../ui/surfaces';

const MIN_PANEL_WIDTH = 232;

export function PhoneLandscapeLayout({
  topBar,
  prompt,
  messages,
  drawingArea,
  options,
  tray,
}: LayoutSlots) {
  const hasMessage = useHasMessage();
  return (
    <SafeAreaView style={surfaces.screen}>
      {topBar}
      <HandedRow>
        {tray}
        {drawingArea}
        <View style={styles.panel}>
          <ScrollView contentContainerStyle={styles.section}>
            {hasMessage ? messages : prompt}
          </ScrollView>
          <View style={styles.section}>{options}</View>
        </View>
      </HandedRow>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  panel: { width: '32%', minWidth: MIN_PANEL_WIDTH },
  section: { gap: spacing.sm, padding: spacing.sm },
});
