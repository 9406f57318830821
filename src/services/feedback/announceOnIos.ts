import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks `message` with VoiceOver, because iOS ignores `aria-live`. */
export function announceOnIos(message: string): void {
  if (Platform.OS !== 'ios') return;
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
