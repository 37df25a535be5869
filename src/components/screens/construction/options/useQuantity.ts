import { useTranslation } from 'react-i18next';

import { MAX_COMPASS_RADIUS, MIN_COMPASS_RADIUS } from '../../../../constants/limits';
import { formatMeasure } from '../../../../lib/text/format';
import type { ToolState } from '../../../../lib/tools/toolState';
import { useSendToolEvent, useToolState } from '../constructionContext';

const QUANTITIES = {
  radius: {
    titleKey: 'options.radius',
    nameKey: 'options.radiusName',
    unit: '',
    range: { min: MIN_COMPASS_RADIUS, max: MAX_COMPASS_RADIUS },
    selectValue: (state: ToolState) => state.poses.compass.radius,
    createCommand: (radius: number) => ({ type: 'setRadius', radius }) as const,
  },
  angle: {
    titleKey: 'options.markAt',
    nameKey: 'options.angleName',
    unit: '°',
    range: { min: 0, max: 180 },
    selectValue: (state: ToolState) => state.markAngleDeg,
    createCommand: (degrees: number) => ({ type: 'setMarkAngle', degrees }) as const,
  },
} as const;

/** A number in the options bar that can be stepped or typed. */
export type Quantity = keyof typeof QUANTITIES;

export function getQuantityTitleKey(quantity: Quantity) {
  return QUANTITIES[quantity].titleKey;
}

export function useQuantity(quantity: Quantity) {
  const { t } = useTranslation();
  const sendToolEvent = useSendToolEvent();
  const { nameKey, unit, range, selectValue, createCommand } = QUANTITIES[quantity];
  return {
    name: t(nameKey),
    unit,
    range,
    valueText: formatMeasure(useToolState(selectValue)),
    setValue: (value: number) => sendToolEvent(createCommand(value)),
  };
}
