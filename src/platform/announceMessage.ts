import { AccessibilityInfo } from 'react-native';

/** Speaks `message` through the screen reader. Live regions are not used, as iOS has none. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
