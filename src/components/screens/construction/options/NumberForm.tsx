import { useTranslation } from 'react-i18next';

import { type Quantity, useQuantity } from './useQuantity';
import { validateNumber } from '../../../../lib/text/userInput';
import { TextForm } from '../../../ui/TextForm';

interface NumberFormProps {
  readonly quantity: Quantity;
  readonly onClose: () => void;
}

export function NumberForm({ quantity, onClose }: NumberFormProps) {
  const { t } = useTranslation();
  const { range, valueText, setValue } = useQuantity(quantity);

  function handleSubmit(typedValue: number) {
    // The field shows a rounded value; confirming it unchanged must keep the exact one.
    if (typedValue !== Number(valueText)) setValue(typedValue);
  }

  return (
    <TextForm
      label={t('options.range', range)}
      inputMode="decimal"
      initialText={valueText}
      submitLabel={t('options.set')}
      validate={(text) => validateNumber(text, range)}
      describeProblem={() => t('options.outOfRange', range)}
      onSubmit={handleSubmit}
      onClose={onClose}
    />
  );
}
