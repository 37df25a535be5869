import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { LayoutSlots } from './layoutSlots';
import { colors, spacing } from '../../../../constants/theme';
import { useMeasuredSize } from '../../../../hooks/useMeasuredSize';
import { createFittedViewport } from '../../../../lib/geometry/viewport';
import { surfaces } from '../../../ui/surfaces';
import { useToolState } from '../constructionContext';

const MAX_CONTROLS_WIDTH = 560;

/** Shows messages under the plane if they fit there, and otherwise over the prompt. */
function MessageOverlay({ children }: { readonly children: ReactNode }) {
  const [size, handleLayout] = useMeasuredSize();
  const spareHeight = useToolState((state) => createFittedViewport(state.viewport).offset.y);
  const gap = spareHeight - (size?.height ?? 0);
  const position = gap >= 0 ? { bottom: Math.min(spacing.sm, gap / 2) } : { top: 0 };
  return (
    <View
      style={[styles.messages, position, !size?.height && styles.unmeasured]}
      onLayout={handleLayout}
    >
      {children}
    </View>
  );
}

export function PortraitLayout({
  topBar,
  prompt,
  messages,
  drawingArea,
  options,
  tray,
}: LayoutSlots) {
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={surfaces.screen}>
      {topBar}
      <View style={styles.body}>
        {prompt && <View style={styles.prompt}>{prompt}</View>}
        {drawingArea}
        <MessageOverlay>{messages}</MessageOverlay>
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
  unmeasured: { opacity: 0 },
  footer: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  controls: { width: '100%', maxWidth: MAX_CONTROLS_WIDTH, gap: spacing.sm, padding: spacing.sm },
});
