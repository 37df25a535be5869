import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, MAX_BAR_FONT_SCALE, spacing } from '../../../../constants/theme';
import type { Question } from '../../../../lib/questions/questionSchema';
import { getSolution } from '../../../../lib/solutions/solutionBank';
import { AppText } from '../../../ui/AppText';
import { Banner } from '../../../ui/Banner';
import { IconButton } from '../../../ui/IconButton';
import { MathText } from '../../../ui/MathText';
import { Touchable } from '../../../ui/Touchable';
import { useConstruction } from '../constructionContext';
import { useLayoutMode } from '../useLayoutMode';

function HintAction({ label, onPress }: { readonly label: string; readonly onPress: () => void }) {
  return (
    <Touchable aria-label={label} style={styles.action} onPress={onPress}>
      <AppText weight="medium" color={colors.warning} allowFontScaling={false}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function HintBanner({ question }: { readonly question: Question }) {
  const { t } = useTranslation();
  const isInline = useLayoutMode() === 'tabletLandscape';
  const hintIndex = useConstruction((state) => state.hintIndex);
  const showHint = useConstruction((state) => state.showHint);
  const dismissBanner = useConstruction((state) => state.dismissBanner);
  const { steps } = getSolution(question);
  const title = t('hints.title', { number: hintIndex + 1, total: steps.length });
  const hint = steps[hintIndex]?.caption ?? '';

  return (
    <Banner tone="warning" announcement={`${title}. ${hint}`} style={isInline && styles.row}>
      <MathText
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={isInline ? styles.inlineHint : styles.hint}
      >
        {hint}
      </MathText>
      <View style={[styles.row, styles.footer]}>
        <AppText
          size="caption"
          color={colors.textSecondary}
          allowFontScaling={false}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.row}>
          {hintIndex < steps.length - 1 && (
            <HintAction label={t('hints.next')} onPress={() => showHint(question)} />
          )}
          <HintAction
            label={t('hints.showMe')}
            onPress={() => router.navigate(`/solution/${question.id}`)}
          />
          <IconButton
            icon="close"
            iconSize={20}
            label={t('hints.close')}
            color={colors.warning}
            onPress={dismissBanner}
          />
        </View>
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  hint: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, marginBottom: -spacing.sm },
  inlineHint: { flex: 1, paddingLeft: spacing.md },
  footer: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  title: { flexGrow: 1, paddingLeft: spacing.md },
  action: { justifyContent: 'center', paddingLeft: spacing.md },
});
