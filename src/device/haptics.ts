import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

import type { HapticCue, HapticsService } from '@/lib/services/haptics';

const FEEDBACK_TYPES: Record<HapticCue, NotificationFeedbackType> = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  danger: NotificationFeedbackType.Error,
};

export function createDeviceHaptics(): HapticsService {
  return { playCue: (cue) => notificationAsync(FEEDBACK_TYPES[cue]) };
}
