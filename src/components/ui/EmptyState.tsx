import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { colors, radii, spacing } from '../../constants/theme';

const MAX_TEXT_WIDTH = 300;

interface EmptyStateProps {
  readonly illustration: ReactNode;
  readonly title: string;
  readonly message: string;
  /** The button that says what to do next. */
  readonly children: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {illustration}
      <View style={styles.text}>
        <AppText role="heading" size="title" weight="medium" isCentered>
          {title}
        </AppText>
        <AppText color={colors.textSecondary} isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </ScrollView>
  );
}

export function IconIllustration({ name }: { readonly name: IconName }) {
  return (
    <View style={styles.disc}>
      <Icon name={name} size={48} color={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  text: { maxWidth: MAX_TEXT_WIDTH, gap: spacing.xs, marginBottom: spacing.xs },
  disc: { padding: spacing.xl, borderRadius: radii.pill, backgroundColor: colors.primaryTint },
});
