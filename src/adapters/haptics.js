import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// A device without a vibration motor rejects; the action that caused the feedback has still succeeded.
const ignoreError = () => {};

export const haptics = {
  playSuccess: () => notificationAsync(NotificationFeedbackType.Success).catch(ignoreError),
  playImpact: () => impactAsync(ImpactFeedbackStyle.Light).catch(ignoreError),
};
