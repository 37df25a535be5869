import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, MAX_BAR_FONT_SCALE, spacing } from '../../../../constants/theme';
import { useDiagramStore } from '../../../../hooks/useStores';
import { useWindowClass } from '../../../../hooks/useWindowClass';
import type { Diagnosis, MarkResult } from '../../../../lib/marking/markResult';
import { findNextQuestion } from '../../../../lib/questions/questionProgress';
import type { Question } from '../../../../lib/questions/questionSchema';
import { i18n } from '../../../../platform/i18n';
import { AppText } from '../../../ui/AppText';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { MathText } from '../../../ui/MathText';
import { Touchable } from '../../../ui/Touchable';
import { closeScreen } from '../../common/navigation';
import { useConstruction } from '../constructionContext';
import { useLayoutMode } from '../useLayoutMode';

const CAPPED_TEXT = { maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };
const CORRECT = { tone: 'success', icon: 'checkmark-circle', titleKey: 'result.correct' } as const;
const INCORRECT = { tone: 'danger', icon: 'close-circle', titleKey: 'result.notYet' } as const;

function describeDiagnosis(diagnosis: Diagnosis | undefined): string {
  if (!diagnosis) return '';
  return diagnosis.kind === 'wrongRadius'
    ? diagnosis.radiusHint
    : i18n.t(`result.diagnosis.${diagnosis.kind}`);
}

function describeResult(result: MarkResult, question: Question) {
  if (result.isCorrect) return { ...CORRECT, message: question.successMessage, detail: '' };
  const message = i18n.t(`result.${result.reason}`, { name: result.target.name });
  return { ...INCORRECT, message, detail: describeDiagnosis(result.diagnosis) };
}

function NextButton({ question }: { readonly question: Question }) {
  const { t } = useTranslation();
  const nextQuestion = useDiagramStore((state) => findNextQuestion(state.previews, question));
  return (
    <Button
      isCompact
      variant="success"
      label={t(nextQuestion ? 'result.next' : 'result.finish')}
      onPress={nextQuestion ? () => router.replace(`/question/${nextQuestion.id}`) : closeScreen}
    />
  );
}

interface ResultBannerProps {
  readonly question: Question;
  readonly result: MarkResult;
}

export function ResultBanner({ question, result }: ResultBannerProps) {
  const { t } = useTranslation();
  const layoutMode = useLayoutMode();
  const { isNarrow } = useWindowClass();
  const dismissBanner = useConstruction((state) => state.dismissBanner);
  const { tone, icon, titleKey, message, detail } = describeResult(result, question);

  const isCompact = isNarrow || layoutMode === 'phoneLandscape';
  const color = colors[tone];

  return (
    <Banner
      tone={tone}
      announcement={`${t(titleKey)}. ${message} ${detail}`.trim()}
      style={[styles.row, styles.banner]}
    >
      <Touchable
        accessibilityHint={t('common.close')}
        style={[styles.row, styles.fill]}
        onPress={dismissBanner}
      >
        {!isCompact && <Icon name={icon} size={32} color={color} />}
        <View style={[styles.fill, layoutMode === 'tabletLandscape' && styles.inlineText]}>
          <View style={styles.row}>
            {isCompact && <Icon name={icon} size={20} color={color} />}
            <AppText size="headline" weight="medium" color={color} {...CAPPED_TEXT}>
              {t(titleKey)}
            </AppText>
          </View>
          <MathText size={isNarrow ? 'caption' : 'body'} {...CAPPED_TEXT}>
            {message}
          </MathText>
          {detail !== '' && (
            <MathText
              size="caption"
              color={colors.textSecondary}
              style={styles.detail}
              {...CAPPED_TEXT}
            >
              {detail}
            </MathText>
          )}
        </View>
      </Touchable>
      {result.isCorrect && <NextButton question={question} />}
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  inlineText: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  detail: { width: '100%' },
});
