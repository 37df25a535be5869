import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../../../constants/theme';
import { useSetting } from '../../../../hooks/useStores';
import { useWindowClass } from '../../../../hooks/useWindowClass';
import { AppText } from '../../../ui/AppText';
import { useToolState } from '../constructionContext';
import { useHasMessage } from '../useHasMessage';
import { useLayoutMode } from '../useLayoutMode';

/** The ruler needs no tip, because its own instruction mentions its shortcut. */
const TIP_IDS = ['compassTap', 'protractorTap'] as const;

/** Mentions the instrument's tap shortcut until it has been used. */
export function ShortcutTip() {
  const { t } = useTranslation();
  const layoutMode = useLayoutMode();
  const { isNarrow } = useWindowClass();
  const hasMessage = useHasMessage();
  const tool = useToolState((state) => state.tool);
  const completedTipIds = useSetting('completedTipIds');
  const pendingTipIds = TIP_IDS.filter((id) => !completedTipIds.includes(id));
  const tipId = pendingTipIds.find((id) => id === `${tool}Tap`);

  // A small phone has no margin under the plane to float in. There the tip takes a row, which stays
  // until the screen closes so that the drawing area keeps its size.
  const [hadPendingTips] = useState(pendingTipIds.length > 0);
  const hasOwnRow = isNarrow && hadPendingTips;
  if (!hasOwnRow && (!tipId || hasMessage)) return null;

  return (
    <View style={[styles.container, hasOwnRow ? styles.ownRow : styles[layoutMode]]}>
      {tipId && (
        <View style={styles.tip}>
          <AppText size="caption" color={colors.primaryStrong} allowFontScaling={false}>
            {t(`tips.${tipId}`)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', alignItems: 'center', pointerEvents: 'none' },
  ownRow: { height: spacing.xl, marginTop: -spacing.xs },
  portrait: { position: 'absolute', bottom: sizes.touchTarget + spacing.lg },
  tabletLandscape: {
    position: 'absolute',
    top: sizes.touchTarget + spacing.xxl,
    alignItems: 'flex-end',
  },
  phoneLandscape: { alignItems: 'stretch', marginBottom: spacing.sm },
  tip: {
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.card,
    borderRadius: radii.md,
    backgroundColor: colors.primaryTint,
  },
});
