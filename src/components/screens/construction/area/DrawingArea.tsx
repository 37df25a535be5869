import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { createSurfaceGesture } from './createSurfaceGesture';
import { InstrumentLayer } from './InstrumentLayer';
import { PlaneLayers } from './PlaneLayers';
import { colors, shadows, spacing } from '../../../../constants/theme';
import { isZoomed } from '../../../../lib/geometry/viewport';
import { Chip } from '../../../ui/Chip';
import { describeDiagram } from '../../common/describeElements';
import { useSendToolEvent, useToolState } from '../constructionContext';

function FitButton() {
  const { t } = useTranslation();
  const sendToolEvent = useSendToolEvent();
  const isVisible = useToolState((state) => isZoomed(state.viewport));
  if (!isVisible) return null;
  return (
    <Chip
      label={t('construction.fit')}
      style={styles.fitButton}
      onPress={() => sendToolEvent({ type: 'fitViewport' })}
    />
  );
}

export function DrawingArea() {
  const sendToolEvent = useSendToolEvent();
  const gesture = useMemo(() => createSurfaceGesture(sendToolEvent), [sendToolEvent]);
  const elements = useToolState((state) => state.elements);
  const isMeasured = useToolState((state) => state.viewport.width > 0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that another covers can report no size, which must not reset the zoom.
    if (layout.width > 0 && layout.height > 0) sendToolEvent({ type: 'resize', size: layout });
  }

  return (
    <View style={styles.area}>
      <GestureDetector gesture={gesture}>
        <View
          testID="drawing-area"
          accessible
          role="img"
          aria-label={describeDiagram(elements)}
          collapsable={false}
          style={styles.surface}
          onLayout={handleLayout}
        >
          {isMeasured && (
            <>
              <PlaneLayers />
              <InstrumentLayer />
            </>
          )}
        </View>
      </GestureDetector>
      <FitButton />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  surface: { flex: 1, overflow: 'hidden', backgroundColor: colors.recessed },
  fitButton: { position: 'absolute', top: spacing.sm, right: spacing.sm, ...shadows.medium },
});
