import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { surfaces } from './surfaces';
import { Touchable } from './Touchable';
import { MAX_BAR_FONT_SCALE, sizes } from '../../constants/theme';

interface StepperProps {
  /** The quantity, as it reads in "Increase radius". */
  readonly name: string;
  readonly valueText: string;
  readonly onStep: (direction: 1 | -1) => void;
  readonly onEdit: () => void;
}

/** Minus, a value that can be tapped to type it, and plus. To a screen reader it is one control. */
export function Stepper({ name, valueText, onStep, onEdit }: StepperProps) {
  const { t } = useTranslation();
  const actions: Record<string, () => void> = {
    decrement: () => onStep(-1),
    increment: () => onStep(1),
    activate: onEdit,
  };
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={name}
      aria-valuetext={valueText}
      accessibilityActions={Object.keys(actions).map((actionName) => ({ name: actionName }))}
      onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName]?.()}
      style={[surfaces.pill, styles.stepper]}
    >
      <IconButton
        icon="remove"
        iconSize={22}
        label={t('common.decrease', { name })}
        onPress={actions.decrement}
      />
      <Touchable aria-label={t('common.type', { name })} style={styles.value} onPress={onEdit}>
        <AppText
          size="headline"
          weight="medium"
          isCentered
          isTabular
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {valueText}
        </AppText>
      </Touchable>
      <IconButton
        icon="add"
        iconSize={22}
        label={t('common.increase', { name })}
        onPress={actions.increment}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { height: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  value: { justifyContent: 'center' },
});
