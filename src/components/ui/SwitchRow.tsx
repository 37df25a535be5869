import { StyleSheet, Switch, View } from 'react-native';

import { MenuRow, type MenuRowProps } from './MenuRow';
import { colors } from '../../constants/theme';

interface SwitchRowProps extends Pick<MenuRowProps, 'icon' | 'label' | 'detail'> {
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

/** The whole row is the control, so the switch inside it only shows the state. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={isOn}
        thumbColor={colors.card}
        trackColor={{ false: colors.controlOff, true: colors.primary }}
      />
    </View>
  );
  return (
    <MenuRow
      role="switch"
      aria-checked={isOn}
      accessory={indicator}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
