import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export type Haptics = { playTap(): void; playSuccess(): void };

/** A phone without a vibration motor rejects the call, which must not interrupt the user's action. */
function ignoreError(): void {}

export const deviceHaptics: Haptics = {
  playTap() {
    impactAsync(ImpactFeedbackStyle.Light).catch(ignoreError);
  },
  playSuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(ignoreError);
  },
};
