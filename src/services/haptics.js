import {
  AndroidHaptics,
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

const OUTCOMES = {
  good: NotificationFeedbackType.Success,
  calm: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  bad: NotificationFeedbackType.Error,
};

export const haptics = {
  press: Platform.select({
    ios: () => impactAsync(ImpactFeedbackStyle.Light),
    // An impact there is a 50 ms buzz, whatever the phone's setting for touch feedback.
    android: () => performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
  }),
  outcome: (tone) => notificationAsync(OUTCOMES[tone]),
};
