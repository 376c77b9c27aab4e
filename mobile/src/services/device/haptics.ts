import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// Not every device can vibrate, and nothing depends on it.
const quietly = (feedback: Promise<void>) => void feedback.catch(() => undefined);

export const haptics = {
  choice: () => quietly(selectionAsync()),
  success: () => quietly(notificationAsync(NotificationFeedbackType.Success)),
  refusal: () => quietly(notificationAsync(NotificationFeedbackType.Error)),
};
