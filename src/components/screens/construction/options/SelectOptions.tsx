import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Instruction } from './Instruction';
import { MAX_POINT_LABEL_LENGTH } from '../../../../constants/limits';
import type { DiagramElement } from '../../../../lib/diagram/element';
import { validatePointLabel } from '../../../../lib/text/userInput';
import { getSelectedElement } from '../../../../lib/tools/selectTool';
import { Chip } from '../../../ui/Chip';
import { Dialog } from '../../../ui/Dialog';
import { TextForm } from '../../../ui/TextForm';
import { describeElement } from '../../common/describeElements';
import { useConstruction, useSendToolEvent, useToolState } from '../constructionContext';

function LabelButton({ point }: { readonly point: DiagramElement }) {
  const { t } = useTranslation();
  const editDiagram = useConstruction((state) => state.editDiagram);
  const [isTyping, setIsTyping] = useState(false);
  const closeDialog = () => setIsTyping(false);
  return (
    <>
      <Chip icon="text-outline" label={t('options.name')} onPress={() => setIsTyping(true)} />
      {isTyping && (
        <Dialog title={t('options.nameTitle')} hasTextField onClose={closeDialog}>
          <TextForm
            label={t('options.nameField', { max: MAX_POINT_LABEL_LENGTH })}
            autoCapitalize="characters"
            initialText={point.label ?? ''}
            submitLabel={t('common.save')}
            validate={validatePointLabel}
            describeProblem={() => t('options.nameTooLong', { max: MAX_POINT_LABEL_LENGTH })}
            onSubmit={(label) => editDiagram({ type: 'label', elementId: point.id, label })}
            onClose={closeDialog}
          />
        </Dialog>
      )}
    </>
  );
}

export function SelectOptions() {
  const { t } = useTranslation();
  const sendToolEvent = useSendToolEvent();
  const editDiagram = useConstruction((state) => state.editDiagram);
  const selected = useToolState(getSelectedElement);
  const hasInstrument = useToolState((state) => state.lastInstrument !== null);

  if (!selected) {
    return (
      <>
        <Instruction>{t('options.selectInstruction')}</Instruction>
        {hasInstrument && (
          <Chip
            icon="eye-off-outline"
            label={t('options.putAway')}
            onPress={() => sendToolEvent({ type: 'hideInstrument' })}
          />
        )}
      </>
    );
  }
  return (
    <>
      <Instruction isProminent>{describeElement(selected)}</Instruction>
      {selected.type === 'point' && <LabelButton point={selected} />}
      <Chip
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => editDiagram({ type: 'remove', elementId: selected.id })}
      />
    </>
  );
}
