import { useTranslation } from 'react-i18next';

import { useDiagramStore } from '../../../../hooks/useStores';
import { IconButton } from '../../../ui/IconButton';
import { useConstruction } from '../constructionContext';

export function HistoryButtons({ diagramId }: { readonly diagramId: string }) {
  const { t } = useTranslation();
  const editDiagram = useConstruction((state) => state.editDiagram);
  const canUndo = useDiagramStore((state) => Boolean(state.diagrams[diagramId]?.undoStack.length));
  const canRedo = useDiagramStore((state) => Boolean(state.diagrams[diagramId]?.redoStack.length));
  return (
    <>
      <IconButton
        icon="arrow-undo-outline"
        label={t('construction.undo')}
        disabled={!canUndo}
        onPress={() => editDiagram({ type: 'undo' })}
      />
      <IconButton
        icon="arrow-redo-outline"
        label={t('construction.redo')}
        disabled={!canRedo}
        onPress={() => editDiagram({ type: 'redo' })}
      />
    </>
  );
}
