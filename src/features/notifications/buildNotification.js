import { i18n } from '../../i18n';
import { formatDateTime } from '../../i18n/format';

/** A chat has one notification at a time, which its next message replaces. */
export function getChatNotificationId(channelId) {
  return `chat:${channelId}`;
}

/** Translates a push for `services.notifications.display`; null for a kind from a newer server. */
export function buildNotification({ category, kind, payload }) {
  if (!i18n.exists(`notifications.${kind}.title`)) {
    return null;
  }
  const { channelId, planId, startsAt } = payload;
  // `replace` keeps a payload key from being read as an i18next option.
  const options = {
    replace: { ...payload, startsAt: startsAt && formatDateTime(startsAt) },
  };
  return {
    ...(channelId &&
      category !== 'plans' && { id: getChatNotificationId(channelId) }),
    title: i18n.t(`notifications.${kind}.title`, options),
    body: i18n.t(`notifications.${kind}.body`, options),
    channel: {
      id: category,
      name: i18n.t(`notifications.categories.${category}`),
    },
    data: { ...(channelId && { channelId }), ...(planId && { planId }) },
  };
}
