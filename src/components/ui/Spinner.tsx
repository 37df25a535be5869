import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors } from '../../constants/theme';

/** A loading indicator centred over its parent. */
export function Spinner() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.primary}
      style={[StyleSheet.absoluteFill, styles.spinner]}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { pointerEvents: 'none' },
});
