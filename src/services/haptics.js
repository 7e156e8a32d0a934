import { ImpactFeedbackStyle, NotificationFeedbackType, impactAsync, notificationAsync } from 'expo-haptics';

const OUTCOMES = {
  good: NotificationFeedbackType.Success,
  calm: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  bad: NotificationFeedbackType.Error,
};

export const haptics = {
  press: () => impactAsync(ImpactFeedbackStyle.Light),
  outcome: (tone) => notificationAsync(OUTCOMES[tone]),
};
