import { navigate } from '../../navigation/navigationRef';

/** Opens the chat or Plan that a notification is about. Others only open the app. */
export function openNotificationTarget({ channelId, planId }) {
  if (channelId) {
    navigate('Chat', { channelId });
  } else if (planId) {
    navigate('PlanDetail', { planId });
  }
}
