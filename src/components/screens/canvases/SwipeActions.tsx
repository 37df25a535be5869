import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, MAX_BAR_FONT_SCALE, radii, spacing } from '../../../constants/theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

const ACTION_WIDTH = 74;

const ACTIONS = [
  { type: 'rename', icon: 'pencil', labelKey: 'canvases.rename', backgroundColor: colors.text },
  { type: 'delete', icon: 'trash', labelKey: 'common.delete', backgroundColor: colors.danger },
] as const;

interface SwipeActionsProps {
  /** While false, the actions are under the row and hidden from screen readers. */
  readonly isRevealed: boolean;
  readonly onSelect: (type: 'rename' | 'delete') => void;
}

export function SwipeActions({ isRevealed, onSelect }: SwipeActionsProps) {
  const { t } = useTranslation();
  return (
    <View aria-hidden={!isRevealed} style={styles.actions}>
      {ACTIONS.map(({ type, icon, labelKey, backgroundColor }) => (
        <Touchable
          key={type}
          aria-label={t(labelKey)}
          style={[styles.action, { backgroundColor }]}
          onPress={() => onSelect(type)}
        >
          <Icon name={icon} size={22} color={colors.textInverse} />
          <AppText
            size="caption"
            weight="medium"
            color={colors.textInverse}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {t(labelKey)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.sm },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.lg,
  },
});
