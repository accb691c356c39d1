import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

function playFeedback(type) {
  // Feedback is optional, so a phone that cannot vibrate is not an error.
  notificationAsync(type).catch(() => {});
}

export const haptics = {
  notifySuccess: () => playFeedback(NotificationFeedbackType.Success),
  notifyError: () => playFeedback(NotificationFeedbackType.Error),
};
