import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import { logError } from '../../utils/logger';

export const haptics = {
  playImpact: () => impactAsync(ImpactFeedbackStyle.Light).catch(logError),
  playSuccess: () =>
    notificationAsync(NotificationFeedbackType.Success).catch(logError),
  playSelection: () => selectionAsync().catch(logError),
};
