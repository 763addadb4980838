import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

function show(
  type: 'success' | 'error',
  message: string,
  feel: NotificationFeedbackType,
) {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
  void notificationAsync(feel);
}

export const toast = {
  done: (message: string) =>
    show('success', message, NotificationFeedbackType.Success),
  problem: (message: string) =>
    show('error', message, NotificationFeedbackType.Warning),
};
