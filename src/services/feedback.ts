import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';

const HAPTIC_EFFECTS = {
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
} satisfies Record<string, () => Promise<void>>;

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  // A device without a vibration motor may reject.
  if (Platform.OS !== 'web') HAPTIC_EFFECTS[effect]().catch(() => null);
}

/** Android and browsers read `aria-live` regions by themselves; VoiceOver has to be told. */
export function announceText(text: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
}
