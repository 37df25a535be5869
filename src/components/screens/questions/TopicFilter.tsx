import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';
import { type Topic, TOPICS } from '../../../lib/questions/questionSchema';
import { Chip } from '../../ui/Chip';

interface TopicFilterProps {
  /** Null shows every topic. */
  readonly selectedTopic: Topic | null;
  readonly onSelect: (topic: Topic | null) => void;
}

export function TopicFilter({ selectedTopic, onSelect }: TopicFilterProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('questions.topicFilter')}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {[null, ...TOPICS].map((topic) => (
        <Chip
          key={topic ?? 'all'}
          role="radio"
          aria-checked={topic === selectedTopic}
          label={topic ? t(`topics.${topic}`) : t('questions.allTopics')}
          onPress={() => onSelect(topic)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
