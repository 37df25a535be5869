import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getQuantityTitleKey, type Quantity, useQuantity } from './useQuantity';
import { colors, spacing } from '../../../../constants/theme';
import { useWindowClass } from '../../../../hooks/useWindowClass';
import { clamp } from '../../../../lib/geometry/scalar';
import { AppText } from '../../../ui/AppText';
import { Stepper } from '../../../ui/Stepper';

interface NumberOptionProps {
  readonly quantity: Quantity;
  readonly onEdit: () => void;
}

export function NumberOption({ quantity, onEdit }: NumberOptionProps) {
  const { t } = useTranslation();
  const { isNarrow } = useWindowClass();
  const { name, unit, range, valueText, setValue } = useQuantity(quantity);

  function handleStep(direction: 1 | -1) {
    const wholeValue = direction > 0 ? Math.floor(Number(valueText)) : Math.ceil(Number(valueText));
    setValue(clamp(wholeValue + direction, range.min, range.max));
  }

  return (
    <View style={styles.option}>
      {!isNarrow && (
        <AppText aria-hidden size="caption" color={colors.textSecondary} allowFontScaling={false}>
          {t(getQuantityTitleKey(quantity))}
        </AppText>
      )}
      <Stepper name={name} valueText={valueText + unit} onStep={handleStep} onEdit={onEdit} />
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
  },
});
