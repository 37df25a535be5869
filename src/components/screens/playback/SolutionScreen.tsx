import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StepPlayer } from './StepPlayer';
import { findQuestion } from '../../../lib/questions/questionBank';
import { getDemonstration } from '../../../lib/solutions/getDemonstration';
import { NotFoundScreen } from '../fallback/NotFoundScreen';

export function SolutionScreen({ questionId }: { readonly questionId: string }) {
  const { t } = useTranslation();
  const question = findQuestion(questionId);
  if (!question) return <NotFoundScreen />;

  return (
    <StepPlayer
      key={question.id}
      caption={t('construction.workedSolution')}
      title={question.title}
      exitLabel={t('playback.tryIt')}
      onExit={() => router.dismissTo(`/question/${question.id}`)}
      {...getDemonstration(question)}
    />
  );
}
