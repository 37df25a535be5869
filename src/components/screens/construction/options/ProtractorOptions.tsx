import { useTranslation } from 'react-i18next';

import { NumberOption } from './NumberOption';
import { useWindowClass } from '../../../../hooks/useWindowClass';
import { Chip } from '../../../ui/Chip';
import { useSendToolEvent, useToolState } from '../constructionContext';

const ANGLE_RANGE = { min: 0, max: 180 };

export function ProtractorOptions() {
  const { t } = useTranslation();
  const { isWide } = useWindowClass();
  const sendToolEvent = useSendToolEvent();
  const markAngleDeg = useToolState((state) => state.markAngleDeg);
  return (
    <>
      <NumberOption
        title={t('options.markAt')}
        name={t('options.angleName')}
        value={markAngleDeg}
        unit="°"
        range={ANGLE_RANGE}
        onChange={(degrees) => sendToolEvent({ type: 'setMarkAngle', degrees })}
      />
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
