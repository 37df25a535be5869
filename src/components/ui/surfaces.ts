import { StyleSheet } from 'react-native';

import { colors, radii, shadows } from '../../constants/theme';

const OUTLINED = { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border };

export const surfaces = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  card: { ...OUTLINED, ...shadows.low, borderRadius: radii.lg },
  pill: { ...OUTLINED, borderRadius: radii.pill },
});
