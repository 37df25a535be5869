import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CanvasTitle } from './CanvasTitle';
import { HistoryButtons } from './HistoryButtons';
import { CheckButton, HelpButton, HintButton } from './QuestionButtons';
import { spacing } from '../../../../constants/theme';
import { useWindowClass } from '../../../../hooks/useWindowClass';
import { questions } from '../../../../lib/questions/questionBank';
import type { Question } from '../../../../lib/questions/questionSchema';
import { HeaderBar, HeaderTitle } from '../../../ui/HeaderBar';
import { IconButton } from '../../../ui/IconButton';
import { BackButton } from '../../shared/BackButton';
import type { ConstructionDialogType } from '../ConstructionDialog';

interface TopBarProps {
  readonly diagramId: string;
  /** Undefined on a canvas. */
  readonly question: Question | undefined;
  readonly onOpenDialog: (type: ConstructionDialogType) => void;
}

export function TopBar({ diagramId, question, onOpenDialog }: TopBarProps) {
  const { t } = useTranslation();
  const { isWide } = useWindowClass();

  const editButtons = (
    <>
      <HistoryButtons diagramId={diagramId} />
      <IconButton
        icon="refresh-outline"
        label={t('construction.reset')}
        onPress={() => onOpenDialog('reset')}
      />
      <IconButton
        icon="ellipsis-horizontal"
        iconSize={20}
        label={t('construction.more')}
        onPress={() => onOpenDialog('more')}
      />
    </>
  );

  if (!question) {
    return (
      <HeaderBar leading={<BackButton />} trailing={editButtons}>
        <CanvasTitle canvasId={diagramId} onRename={() => onOpenDialog('rename')} />
      </HeaderBar>
    );
  }

  const helpButton = <HelpButton question={question} />;
  const actions = (
    <View style={isWide ? styles.inlineActions : styles.secondRow}>
      {editButtons}
      <View style={styles.spacer} />
      <HintButton question={question} />
      {isWide && helpButton}
      <CheckButton question={question} />
    </View>
  );
  const caption = t('construction.position', { number: question.number, total: questions.length });

  return (
    <View>
      <HeaderBar leading={<BackButton />} trailing={isWide ? actions : helpButton}>
        <HeaderTitle caption={caption} title={question.title} isCentered={!isWide} />
      </HeaderBar>
      {!isWide && actions}
    </View>
  );
}

const styles = StyleSheet.create({
  inlineActions: { flexDirection: 'row', gap: 2, paddingRight: spacing.sm },
  secondRow: {
    flexDirection: 'row',
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    paddingBottom: spacing.sm,
  },
  spacer: { flexGrow: 1 },
});
