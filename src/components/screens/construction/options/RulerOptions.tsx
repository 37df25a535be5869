import { useTranslation } from 'react-i18next';

import { Instruction } from './Instruction';
import type { ToolState } from '../../../../lib/tools/toolState';
import { Chip } from '../../../ui/Chip';
import { useSendToolEvent, useToolState } from '../constructionContext';

function getRulerStatus({ pendingRulerAnchor, rulerAnchors }: ToolState) {
  if (pendingRulerAnchor) return 'pending';
  if (rulerAnchors.length === 0) return 'free';
  return rulerAnchors.length === 1 ? 'attached' : 'aligned';
}

export function RulerOptions() {
  const { t } = useTranslation();
  const sendToolEvent = useSendToolEvent();
  const status = useToolState(getRulerStatus);
  return (
    <>
      <Instruction>{t(`options.ruler.${status}`)}</Instruction>
      <Chip
        icon="swap-vertical"
        label={t('options.flip')}
        onPress={() => sendToolEvent({ type: 'flipRuler' })}
      />
    </>
  );
}
