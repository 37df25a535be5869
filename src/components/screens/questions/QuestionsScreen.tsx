import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressCard } from './ProgressCard';
import { QuestionRow } from './QuestionRow';
import { TopicFilter } from './TopicFilter';
import { spacing } from '../../../constants/theme';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { useDiagramStore } from '../../../hooks/useStores';
import { questionIds, questions } from '../../../lib/questions/questionBank';
import type { Topic } from '../../../lib/questions/questionSchema';
import { CardList } from '../../ui/CardList';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { WarningBanner } from '../../ui/WarningBanner';
import { TabScreen } from '../common/TabScreen';

export function QuestionsScreen() {
  const { t } = useTranslation();
  const [topic, setTopic] = useState<Topic | null>(null);
  const loadPreviews = useDiagramStore((state) => state.loadPreviews);
  const previewLoad = useAsyncResult(useCallback(() => loadPreviews(questionIds), [loadPreviews]));

  const header = (
    <View style={styles.header}>
      <ProgressCard />
      {previewLoad.status === 'rejected' && (
        <WarningBanner
          message={t('questions.readFailed')}
          action={<Chip label={t('common.retry')} onPress={previewLoad.retry} />}
        />
      )}
      <TopicFilter selectedTopic={topic} onSelect={setTopic} />
    </View>
  );

  return (
    <TabScreen
      title={t('tabs.questions')}
      action={
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => router.navigate('/settings')}
        />
      }
    >
      <CardList
        data={questions.filter((question) => topic === null || question.topic === topic)}
        initialCardCount={questions.length}
        header={header}
        renderCard={(question) => <QuestionRow question={question} />}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
