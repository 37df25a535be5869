import { useTranslation } from 'react-i18next';

import { NumberOption } from './NumberOption';
import { MAX_COMPASS_RADIUS, MIN_COMPASS_RADIUS } from '../../../../constants/limits';
import { useWindowClass } from '../../../../hooks/useWindowClass';
import { Chip } from '../../../ui/Chip';
import { useSendToolEvent, useToolState } from '../constructionContext';

const RADIUS_RANGE = { min: MIN_COMPASS_RADIUS, max: MAX_COMPASS_RADIUS };

export function CompassOptions() {
  const { t } = useTranslation();
  const { isWide } = useWindowClass();
  const sendToolEvent = useSendToolEvent();
  const currentRadius = useToolState((state) => state.poses.compass.radius);
  const isLocked = useToolState((state) => state.isRadiusLocked);
  return (
    <>
      <NumberOption
        title={t('options.radius')}
        name={t('options.radiusName')}
        value={currentRadius}
        range={RADIUS_RANGE}
        onChange={(radius) => sendToolEvent({ type: 'setRadius', radius })}
      />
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
