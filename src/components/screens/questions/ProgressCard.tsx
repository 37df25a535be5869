import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../../../constants/theme';
import { useDiagramStore } from '../../../hooks/useStores';
import { useWindowClass } from '../../../hooks/useWindowClass';
import { buildLogoArtwork } from '../../../lib/artwork/brandArtwork';
import { questions } from '../../../lib/questions/questionBank';
import {
  countCorrectQuestions,
  findQuestionToContinue,
  getQuestionStatus,
} from '../../../lib/questions/questionProgress';
import { ArtworkView } from '../../drawing/ArtworkView';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { ProgressBar } from '../../ui/ProgressBar';
import { Touchable } from '../../ui/Touchable';

const LOGO_SIZE = { width: 60, height: 60 };
const LOGO = buildLogoArtwork(LOGO_SIZE.width);

export function ProgressCard() {
  const { t } = useTranslation();
  const { isNarrow, isWide } = useWindowClass();
  const previews = useDiagramStore((state) => state.previews);
  const correctCount = countCorrectQuestions(previews);
  const nextQuestion = findQuestionToContinue(previews);
  const hasStarted = questions.some(
    (question) => getQuestionStatus(previews, question) !== 'notStarted',
  );
  const summary = t('questions.progress', { correct: correctCount, total: questions.length });
  const rowStyle = [styles.row, isWide && styles.half];

  return (
    <View style={[styles.card, isWide && styles.wideCard]}>
      <View style={rowStyle}>
        <View style={styles.summary}>
          <AppText size="largeTitle" weight="medium" color={colors.textInverse}>
            {summary}
          </AppText>
          <ProgressBar
            label={summary}
            value={correctCount}
            max={questions.length}
            color={colors.card}
            trackColor={colors.primarySoft}
          />
        </View>
        {!isNarrow && <ArtworkView artwork={LOGO} size={LOGO_SIZE} style={styles.logo} />}
      </View>
      {nextQuestion ? (
        <Touchable
          style={[rowStyle, styles.footer]}
          onPress={() => router.navigate(`/question/${nextQuestion.id}`)}
        >
          <AppText weight="medium" color={colors.primaryStrong} style={styles.footerText}>
            {t(hasStarted ? 'questions.continue' : 'questions.start', {
              title: nextQuestion.title,
            })}
          </AppText>
          <Icon name="arrow-forward" size={20} color={colors.primaryStrong} />
        </Touchable>
      ) : (
        <View style={[rowStyle, styles.footer, styles.completedFooter]}>
          <Icon name="checkmark-circle" color={colors.textInverse} />
          <AppText weight="medium" color={colors.textInverse} style={styles.footerText}>
            {t('questions.allCorrect')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.xl,
    backgroundColor: colors.primary,
    ...shadows.medium,
  },
  wideCard: { flexDirection: 'row', gap: spacing.xl, padding: spacing.xl },
  half: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1, gap: spacing.sm },
  logo: { borderRadius: radii.lg, backgroundColor: colors.primaryStrong },
  footer: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  completedFooter: { backgroundColor: colors.primaryStrong },
  footerText: { flex: 1 },
});
