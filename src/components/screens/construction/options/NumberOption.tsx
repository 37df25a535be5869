import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../../constants/theme';
import { useWindowClass } from '../../../../hooks/useWindowClass';
import { clamp } from '../../../../lib/geometry/scalar';
import { formatMeasure } from '../../../../lib/text/format';
import { type NumberRange, validateNumber } from '../../../../lib/text/userInput';
import { AppText } from '../../../ui/AppText';
import { Dialog } from '../../../ui/Dialog';
import { Stepper } from '../../../ui/Stepper';
import { TextForm } from '../../../ui/TextForm';

interface NumberOptionProps {
  readonly title: string;
  /** The quantity, as it reads in "Increase radius". */
  readonly name: string;
  readonly value: number;
  readonly unit?: string;
  readonly range: NumberRange;
  readonly onChange: (value: number) => void;
}

export function NumberOption({
  title,
  name,
  value,
  unit = '',
  range,
  onChange,
}: NumberOptionProps) {
  const { t } = useTranslation();
  const { isNarrow } = useWindowClass();
  const [isTyping, setIsTyping] = useState(false);
  const closeDialog = () => setIsTyping(false);
  const valueText = formatMeasure(value);

  function handleStep(direction: 1 | -1) {
    const wholeValue = direction > 0 ? Math.floor(Number(valueText)) : Math.ceil(Number(valueText));
    onChange(clamp(wholeValue + direction, range.min, range.max));
  }

  function handleSubmit(typedValue: number) {
    // The field shows a rounded value; confirming it unchanged must keep the exact one.
    if (typedValue !== Number(valueText)) onChange(typedValue);
  }

  return (
    <View style={styles.option}>
      {!isNarrow && (
        <AppText aria-hidden size="caption" color={colors.textSecondary} allowFontScaling={false}>
          {title}
        </AppText>
      )}
      <Stepper
        name={name}
        valueText={valueText + unit}
        onStep={handleStep}
        onEdit={() => setIsTyping(true)}
      />
      {isTyping && (
        <Dialog title={title} hasTextField onClose={closeDialog}>
          <TextForm
            label={t('options.range', { ...range })}
            inputMode="decimal"
            initialText={valueText}
            submitLabel={t('options.set')}
            validate={(text) => validateNumber(text, range)}
            describeProblem={() => t('options.outOfRange', { ...range })}
            onSubmit={handleSubmit}
            onClose={closeDialog}
          />
        </Dialog>
      )}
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
