import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { HandedRow } from './HandedRow';
import type { LayoutSlots } from './layoutSlots';
import { spacing } from '../../../../constants/theme';
import { surfaces } from '../../../ui/surfaces';

const PANEL_WIDTH = 232;

export function PhoneLandscapeLayout({
  topBar,
  prompt,
  messages,
  drawingArea,
  options,
  tray,
}: LayoutSlots) {
  return (
    <SafeAreaView style={surfaces.screen}>
      {topBar}
      <HandedRow>
        {tray}
        {drawingArea}
        <View style={styles.panel}>
          <ScrollView contentContainerStyle={styles.section}>
            {messages}
            {prompt}
          </ScrollView>
          <View style={styles.section}>{options}</View>
        </View>
      </HandedRow>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  panel: { width: PANEL_WIDTH },
  section: { gap: spacing.sm, padding: spacing.sm },
});
