import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { BottomToast } from './CurrentToast';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../../../constants/theme';
import { AppText } from '../../ui/AppText';
import { surfaces } from '../../ui/surfaces';

interface TabScreenProps {
  readonly title: string;
  readonly action?: ReactNode;
  readonly children: ReactNode;
}

export function TabScreen({ title, action, children }: TabScreenProps) {
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={surfaces.screen}>
      <View style={styles.header}>
        <AppText
          role="heading"
          size="largeTitle"
          weight="medium"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </AppText>
        {action}
      </View>
      <View style={surfaces.screen}>
        {children}
        <BottomToast />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
  },
});
