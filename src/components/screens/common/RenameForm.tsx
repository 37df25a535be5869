import { useTranslation } from 'react-i18next';

import { MAX_CANVAS_NAME_LENGTH } from '../../../constants/limits';
import { useCanvasStore, useToastStore } from '../../../hooks/useStores';
import { validateCanvasName } from '../../../lib/text/userInput';
import { TextForm } from '../../ui/TextForm';

interface RenameFormProps {
  readonly canvasId: string;
  readonly onClose: () => void;
}

export function RenameForm({ canvasId, onClose }: RenameFormProps) {
  const { t } = useTranslation();
  const currentName = useCanvasStore(
    (state) => state.entries?.find(({ id }) => id === canvasId)?.name,
  );
  const renameCanvas = useCanvasStore((state) => state.renameCanvas);
  const showToast = useToastStore((state) => state.showToast);
  return (
    <TextForm
      label={t('canvases.nameField')}
      initialText={currentName ?? ''}
      submitLabel={t('common.save')}
      validate={validateCanvasName}
      describeProblem={(problem) =>
        t(`canvases.nameProblem.${problem}`, { max: MAX_CANVAS_NAME_LENGTH })
      }
      onSubmit={(name) => renameCanvas(canvasId, name).catch(() => showToast('readFailed'))}
      onClose={onClose}
    />
  );
}
