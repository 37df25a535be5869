import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { LayoutSlots } from './layoutSlots';
import { colors, spacing } from '../../../../constants/theme';
import { useMeasuredSize } from '../../../../hooks/useMeasuredSize';
import { createFittedViewport } from '../../../../lib/geometry/viewport';
import { surfaces } from '../../../ui/surfaces';
import { useToolState } from '../constructionContext';

const MAX_CONTROLS_WIDTH = 560;

export function PortraitLayout({
  topBar,
  prompt,
  messages,
  drawingArea,
  options,
  tray,
}: LayoutSlots) {
  const [messagesSize, handleMessagesLayout] = useMeasuredSize();
  const spareHeight = useToolState((state) => createFittedViewport(state.viewport).offset.y);
  const messagesHeight = messagesSize?.height ?? 0;
  // Messages go under the plane if they fit there, and otherwise replace the prompt.
  const isPromptReplaced = messagesHeight > Math.max(0, spareHeight);
  const messagesPosition = isPromptReplaced
    ? { top: 0 }
    : { bottom: Math.min(spacing.sm, (spareHeight - messagesHeight) / 2) };

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={surfaces.screen}>
      {topBar}
      <View style={styles.body}>
        {prompt && <View style={[styles.prompt, isPromptReplaced && styles.hidden]}>{prompt}</View>}
        {drawingArea}
        <View
          style={[styles.messages, messagesPosition, messagesHeight === 0 && styles.hidden]}
          onLayout={handleMessagesLayout}
        >
          {messages}
        </View>
      </View>
      <SafeAreaView edges={['bottom']} style={styles.footer}>
        <View style={styles.controls}>
          {options}
          {tray}
        </View>
      </SafeAreaView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  prompt: { maxHeight: '36%', paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  messages: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  hidden: { opacity: 0 },
  footer: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  controls: { width: '100%', maxWidth: MAX_CONTROLS_WIDTH, gap: spacing.sm, padding: spacing.sm },
});
