import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../../../constants/theme';
import { useSetting } from '../../../../hooks/useStores';

/** Lays out the tool rail and what follows it, from the side that the drawing hand leaves free. */
export function HandedRow({ children }: { readonly children: ReactNode }) {
  const flexDirection = useSetting('isLeftHanded') ? 'row-reverse' : 'row';
  return <View style={[styles.row, { flexDirection }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flex: 1, borderTopWidth: 1, borderColor: colors.border },
});
