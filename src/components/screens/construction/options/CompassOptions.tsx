import { useTranslation } from 'react-i18next';

import { NumberOption } from './NumberOption';
import { useWindowClass } from '../../../../hooks/useWindowClass';
import { Chip } from '../../../ui/Chip';
import { useSendToolEvent, useToolState } from '../constructionContext';

export function CompassOptions({ onEditRadius }: { readonly onEditRadius: () => void }) {
  const { t } = useTranslation();
  const { isWide } = useWindowClass();
  const sendToolEvent = useSendToolEvent();
  const isLocked = useToolState((state) => state.isRadiusLocked);
  return (
    <>
      <NumberOption quantity="radius" onEdit={onEditRadius} />
      <Chip
        role="switch"
        aria-checked={isLocked}
        aria-label={t('options.lockLabel')}
        icon={isLocked ? 'lock-closed' : 'lock-open-outline'}
        label={t('options.lock')}
        isLabelHidden={!isWide}
        onPress={() => sendToolEvent({ type: 'toggleRadiusLock' })}
      />
      <Chip
        icon="ellipse-outline"
        label={t('options.circle')}
        onPress={() => sendToolEvent({ type: 'drawCircle' })}
      />
    </>
  );
}
