import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** The call rejects on a device without a vibration motor; the error is ignored. */
export function playHaptic(kind: 'tap' | 'success'): void {
  const feedback =
    kind === 'tap' ? impactAsync(ImpactFeedbackStyle.Light) : notificationAsync(NotificationFeedbackType.Success);
  feedback.catch(() => undefined);
}
