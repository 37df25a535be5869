import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusBadge } from './StatusBadge';
import { spacing, topicColors } from '../../../constants/theme';
import { useDiagramStore } from '../../../hooks/useStores';
import { getQuestionStatus } from '../../../lib/questions/questionProgress';
import type { Question } from '../../../lib/questions/questionSchema';
import { Thumbnail } from '../../drawing/Thumbnail';
import { AppText } from '../../ui/AppText';
import { RowCard } from '../../ui/RowCard';

export const QuestionRow = memo(function QuestionRow({
  question,
}: {
  readonly question: Question;
}) {
  const { t } = useTranslation();
  const { id, number, title, topic, given } = question;
  const elements = useDiagramStore((state) => state.previews[id]?.elements ?? given);
  const status = useDiagramStore((state) => getQuestionStatus(state.previews, question));
  const topicName = t(`topics.${topic}`);
  return (
    <RowCard
      title={t('questions.rowTitle', { number, title })}
      description={`${topicName}, ${t(`status.${status}`)}`}
      tile={<Thumbnail elements={elements} />}
      tileColor={topicColors[topic].tint}
      onPress={() => router.navigate(`/question/${id}`)}
    >
      <View style={styles.details}>
        <AppText size="caption" weight="medium" color={topicColors[topic].accent}>
          {topicName}
        </AppText>
        <StatusBadge status={status} />
      </View>
    </RowCard>
  );
});

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
