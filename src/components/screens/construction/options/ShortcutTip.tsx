import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../../../../constants/theme';
import { useSetting, useToastStore } from '../../../../hooks/useStores';
import { AppText } from '../../../ui/AppText';
import { useConstruction, useToolState } from '../constructionContext';
import { useLayoutMode } from '../useLayoutMode';

/** Mentions the instrument's tap shortcut until it has been used. It takes no room from the plane. */
export function ShortcutTip() {
  const { t } = useTranslation();
  const layoutMode = useLayoutMode();
  const completedTipIds = useSetting('completedTipIds');
  const tool = useToolState((state) => state.tool);
  const hasBanner = useConstruction((state) => state.banner !== null);
  const hasToast = useToastStore((state) => state.toast !== null);
  // The ruler's own instruction always mentions its shortcut.
  if (tool !== 'compass' && tool !== 'protractor') return null;
  if (hasBanner || hasToast || completedTipIds.includes(`${tool}Tap`)) return null;

  return (
    <View style={[styles.container, styles[layoutMode]]}>
      <View style={styles.tip}>
        <AppText
          size="caption"
          color={colors.primaryStrong}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {t(`tips.${tool}Tap`)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', pointerEvents: 'none' },
  portrait: { position: 'absolute', bottom: sizes.touchTarget + spacing.md, alignItems: 'center' },
  tabletLandscape: {
    position: 'absolute',
    top: sizes.touchTarget + spacing.xs,
    alignItems: 'flex-end',
  },
  phoneLandscape: { alignItems: 'stretch' },
  tip: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: colors.card,
    borderRadius: radii.md,
    backgroundColor: colors.primaryTint,
  },
});
