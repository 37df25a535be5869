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
import { BackButton } from '../../common/BackButton';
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

  const helpButton = question && <HelpButton question={question} />;

  const actions = (
    <View style={isWide ? styles.inlineActions : styles.secondRow}>
      <HistoryButtons diagramId={diagramId} />
      <IconButton
        icon="refresh-outline"
        label={t('construction.reset')}
        onPress={() => onOpenDialog('reset')}
      />
      {!question && <View style={styles.spacer} />}
      <IconButton
        icon="ellipsis-horizontal"
        iconSize={20}
        label={t('construction.more')}
        onPress={() => onOpenDialog('more')}
      />
      {question && (
        <>
          <View style={styles.spacer} />
          <HintButton question={question} />
          {isWide && helpButton}
          <CheckButton question={question} />
        </>
      )}
    </View>
  );

  return (
    <View>
      <HeaderBar leading={<BackButton />} trailing={isWide ? actions : helpButton}>
        {question ? (
          <HeaderTitle
            caption={t('construction.position', {
              number: question.number,
              total: questions.length,
            })}
            title={question.title}
            isCentered={!isWide}
          />
        ) : (
          <CanvasTitle
            canvasId={diagramId}
            isCentered={!isWide}
            onRename={() => onOpenDialog('rename')}
          />
        )}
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
