import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

export type HapticMeaning = 'snap' | 'correct' | 'incorrect';

/** These need no VIBRATE permission and, unlike Confirm and Reject, exist on every API level. */
const ANDROID_EFFECTS: Record<HapticMeaning, AndroidHaptics> = {
  snap: AndroidHaptics.Clock_Tick,
  correct: AndroidHaptics.Context_Click,
  incorrect: AndroidHaptics.Long_Press,
};

const IOS_EFFECTS: Record<HapticMeaning, () => Promise<void>> = {
  snap: () => selectionAsync(),
  correct: () => notificationAsync(NotificationFeedbackType.Success),
  incorrect: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function playHaptic(meaning: HapticMeaning): void {
  if (Platform.OS === 'android') void performAndroidHapticsAsync(ANDROID_EFFECTS[meaning]);
  else void IOS_EFFECTS[meaning]();
}
