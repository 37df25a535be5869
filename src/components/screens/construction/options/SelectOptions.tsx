import { useTranslation } from 'react-i18next';

import { Instruction } from './Instruction';
import { getSelectedElement } from '../../../../lib/tools/selectTool';
import { Chip } from '../../../ui/Chip';
import { describeElement } from '../../common/describeElements';
import { useConstruction, useSendToolEvent, useToolState } from '../constructionContext';

export function SelectOptions({ onEditLabel }: { readonly onEditLabel: () => void }) {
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
      {selected.type === 'point' && (
        <Chip icon="text-outline" label={t('options.name')} onPress={onEditLabel} />
      )}
      <Chip
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => editDiagram({ type: 'remove', elementId: selected.id })}
      />
    </>
  );
}
