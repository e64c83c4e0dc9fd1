import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// Feedback is optional, so a device without a vibrator must not fail the calling flow.
function playFeedback(feedbackType) {
  return notificationAsync(feedbackType).catch(() => {});
}

/** Call these after the microphone has stopped: iOS mutes haptics while an app records. */
export function createHaptics() {
  return {
    notifySuccess: () => playFeedback(NotificationFeedbackType.Success),
    notifyWarning: () => playFeedback(NotificationFeedbackType.Warning),
  };
}
