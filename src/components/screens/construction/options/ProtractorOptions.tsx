import { useTranslation } from 'react-i18next';

import { NumberOption } from './NumberOption';
import { useWindowClass } from '../../../../hooks/useWindowClass';
import { Chip } from '../../../ui/Chip';
import { useSendToolEvent } from '../constructionContext';

export function ProtractorOptions({ onEditAngle }: { readonly onEditAngle: () => void }) {
  const { t } = useTranslation();
  const { isWide } = useWindowClass();
  const sendToolEvent = useSendToolEvent();
  return (
    <>
      <NumberOption quantity="angle" onEdit={onEditAngle} />
      <Chip
        icon="swap-vertical"
        label={t('options.flip')}
        isLabelHidden={!isWide}
        onPress={() => sendToolEvent({ type: 'flipProtractor' })}
      />
      <Chip
        label={t('options.placePoint')}
        onPress={() => sendToolEvent({ type: 'addAngleMark' })}
      />
    </>
  );
}
