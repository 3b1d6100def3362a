import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../services/ServicesContext';
import { openNotificationTarget } from '../openNotificationTarget';
import { useNotificationsStore } from '../store/useNotificationsStore';

const MESSAGE_LINE_COUNT = 2;

/** Without the permission: the latest notification, or else the way to turn them on. */
export function NotificationBanner({ style }) {
  const { t } = useTranslation();
  const { system } = useServices();
  const {
    permission,
    missedNotification,
    isHintDismissed,
    requestPermission,
    setMissedNotification,
    dismissHint,
  } = useNotificationsStore();
  const permissionRequest = useAction(requestPermission);

  if (permission === null || permission === 'granted') {
    return null;
  }
  if (missedNotification) {
    const { title, body, data } = missedNotification;
    const viewAction = {
      label: t('notifications.banner.view'),
      onPress() {
        setMissedNotification(null);
        openNotificationTarget(data);
      },
    };
    return (
      <Banner
        icon="bell-ring-outline"
        title={title}
        message={body}
        messageLineCount={MESSAGE_LINE_COUNT}
        action={data.channelId || data.planId ? viewAction : undefined}
        onDismiss={() => setMissedNotification(null)}
        style={style}
      />
    );
  }
  if (isHintDismissed) {
    return null;
  }
  return (
    <Banner
      icon="bell-off-outline"
      title={t('notifications.banner.offTitle')}
      message={t('notifications.banner.offMessage')}
      action={
        permission === 'denied'
          ? { label: t('common.openSettings'), onPress: system.openSettings }
          : {
              label: t('notifications.banner.turnOn'),
              onPress: () => permissionRequest.run(),
            }
      }
      onDismiss={dismissHint}
      style={style}
    />
  );
}
