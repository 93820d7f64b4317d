import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

import type { Haptics } from './services';

const NOTIFICATION_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export const haptics: Haptics = {
  playEffect(effect) {
    void (effect === 'selection'
      ? selectionAsync()
      : notificationAsync(NOTIFICATION_TYPES[effect]));
  },
};
