import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../../constants/theme';
import { useWindowClass } from '../../../../hooks/useWindowClass';
import type { Question } from '../../../../lib/questions/questionSchema';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { useConstruction } from '../constructionContext';

interface QuestionButtonProps {
  readonly question: Question;
}

export function HelpButton({ question: { id, videoId } }: QuestionButtonProps) {
  const { t } = useTranslation();
  const openHelp = () => router.navigate(videoId ? `/video/${videoId}` : `/solution/${id}`);
  return (
    <IconButton icon="help-circle-outline" label={t('construction.help')} onPress={openHelp} />
  );
}

export function HintButton({ question }: QuestionButtonProps) {
  const { t } = useTranslation();
  const showHint = useConstruction((state) => state.showHint);
  const icon = useConstruction((state) => (state.banner === 'hint' ? 'bulb' : 'bulb-outline'));
  return (
    <IconButton
      icon={icon}
      label={t('construction.hint')}
      color={colors.warningIcon}
      onPress={() => showHint(question)}
    />
  );
}

export function CheckButton({ question }: QuestionButtonProps) {
  const { t } = useTranslation();
  const checkAnswer = useConstruction((state) => state.checkAnswer);
  const icon = useWindowClass().isNarrow ? undefined : 'checkmark';
  return (
    <Button
      isCompact
      icon={icon}
      label={t('construction.check')}
      onPress={() => checkAnswer(question)}
    />
  );
}
