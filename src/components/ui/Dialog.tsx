import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { colors, radii, shadows, sizes, spacing } from '../../constants/theme';

interface DialogProps {
  readonly title: string;
  readonly children: ReactNode;
  /** Stops a tap outside from closing the dialog, which would lose what was typed. */
  readonly hasTextField?: boolean;
  readonly onClose: () => void;
}

/**
 * A modal card that stays clear of the keyboard. To go from one dialog to another, change the
 * props of one Dialog: iOS cannot present a modal while another is being dismissed.
 */
export function Dialog({ title, children, hasTextField = false, onClose }: DialogProps) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.keyboardArea, { paddingTop: insets.top }]}
        >
          <ScrollView
            keyboardShouldPersistTaps="always"
            bounces={false}
            contentContainerStyle={styles.content}
          >
            <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={styles.card}>
              <AppText role="heading" size="title" weight="medium">
                {title}
              </AppText>
              {children}
            </View>
            {!hasTextField && (
              <Pressable
                aria-hidden
                accessible={false}
                tabIndex={-1}
                style={StyleSheet.absoluteFill}
                onPress={onClose}
              />
            )}
          </ScrollView>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  keyboardArea: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  card: {
    zIndex: 1,
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.xl,
    backgroundColor: colors.card,
    ...shadows.high,
  },
});
