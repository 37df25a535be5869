import { useTranslation } from 'react-i18next';

import { MAX_POINT_LABEL_LENGTH } from '../../../../constants/limits';
import { validatePointLabel } from '../../../../lib/text/userInput';
import { getSelectedElement } from '../../../../lib/tools/selectTool';
import { TextForm } from '../../../ui/TextForm';
import { useConstruction, useToolState } from '../constructionContext';

/** Names the selected point. */
export function LabelForm({ onClose }: { readonly onClose: () => void }) {
  const { t } = useTranslation();
  const editDiagram = useConstruction((state) => state.editDiagram);
  const point = useToolState(getSelectedElement);
  if (!point) return null;

  return (
    <TextForm
      label={t('options.nameField', { max: MAX_POINT_LABEL_LENGTH })}
      autoCapitalize="characters"
      initialText={point.label ?? ''}
      submitLabel={t('common.save')}
      validate={validatePointLabel}
      describeProblem={() => t('options.nameTooLong', { max: MAX_POINT_LABEL_LENGTH })}
      onSubmit={(label) => editDiagram({ type: 'label', elementId: point.id, label })}
      onClose={onClose}
    />
  );
}
