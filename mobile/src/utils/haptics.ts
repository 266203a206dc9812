import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** A phone without a vibration motor rejects the call, which changes nothing for the user. */
export function playHaptic(kind: 'tap' | 'success'): void {
  const feedback =
    kind === 'tap' ? impactAsync(ImpactFeedbackStyle.Light) : notificationAsync(NotificationFeedbackType.Success);
  feedback.catch(() => undefined);
}
