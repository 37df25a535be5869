import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { HandedRow } from './HandedRow';
import type { LayoutSlots } from './layoutSlots';
import { spacing } from '../../../../constants/theme';
import { surfaces } from '../../../ui/surfaces';

const OPTIONS_WIDTH = 400;
/** Tall enough for a banner of two lines, which covers the prompt. */
const MIN_PROMPT_HEIGHT = 62;

export function TabletLandscapeLayout({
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
      <View style={styles.promptRow}>
        <View style={styles.prompt}>
          {prompt}
          <View style={styles.messages}>{messages}</View>
        </View>
        <View style={styles.options}>{options}</View>
      </View>
      <HandedRow>
        {tray}
        {drawingArea}
      </HandedRow>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  promptRow: {
    zIndex: 1,
    maxHeight: '24%',
    flexDirection: 'row',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  prompt: { flex: 1, minHeight: MIN_PROMPT_HEIGHT },
  messages: {
    position: 'absolute',
    width: '100%',
    minHeight: '100%',
    flexDirection: 'row',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  options: { width: OPTIONS_WIDTH, justifyContent: 'center' },
});
