import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  Banner,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  ScreenState,
  Skeleton,
  SwitchRow,
} from '../../../components/common';
import { sizes, spacing } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { useLoader } from '../../../hooks/useLoader';
import { useServices } from '../../../services/ServicesContext';
import { useCurrentUser } from '../../../store/sessionStore';
import { showError, showSnackbar } from '../../../store/snackbarStore';
import { onForeground } from '../../../utils/appState';
import { useSettingsStore } from '../store/useSettingsStore';

const ICON_BY_CATEGORY = {
  matches: 'hand-wave-outline',
  messages: 'chat-outline',
  plans: 'calendar-star-outline',
};

function PermissionBanner({ permission, onChange }) {
  const { t } = useTranslation();
  const { notifications, system } = useServices();
  const isDenied = permission === 'denied';
  const { run } = useAction(async () => {
    await (isDenied
      ? system.openSettings()
      : notifications.requestPermission());
    await onChange();
  });
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      message={t('settings.notifications.disabled')}
      action={{
        label: isDenied
          ? t('common.openSettings')
          : t('settings.notifications.allow'),
        onPress: run,
      }}
    />
  );
}

function PreferencesSkeleton() {
  return (
    <View style={styles.content}>
      <ListGroup>
        {Object.keys(ICON_BY_CATEGORY).map(category => (
          <View key={category} style={styles.skeletonRow}>
            <Skeleton width={sizes.chip} height={sizes.chip} />
            <View style={styles.skeletonLines}>
              <Skeleton width="35%" height={spacing.md} />
              <Skeleton width="70%" height={spacing.ms} />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { notifications, push } = useServices();
  const user = useCurrentUser();
  const {
    notificationPreferences,
    loadNotificationPreferences,
    setNotificationPreference,
  } = useSettingsStore();
  const request = useLoader(loadNotificationPreferences);
  const { data: permission, reload: reloadPermission } = useLoader(
    notifications.getPermission,
  );
  const testNotification = useAction(async () => {
    await push.send(user.id, 'test', {});
    showSnackbar(t('settings.notifications.testSent'));
  });

  useEffect(() => onForeground(reloadPermission), [reloadPermission]);

  return (
    <Screen grouped>
      <ScreenHeader title={t('settings.notifications.title')} />
      <ScreenState
        request={request}
        hasContent={notificationPreferences !== null}
        skeleton={<PreferencesSkeleton />}
      >
        <ScrollView contentContainerStyle={styles.content}>
          {permission && permission !== 'granted' && (
            <PermissionBanner
              permission={permission}
              onChange={reloadPermission}
            />
          )}
          <ListGroup footer={t('settings.notifications.footer')}>
            {Object.entries(ICON_BY_CATEGORY).map(([category, icon]) => (
              <SwitchRow
                key={category}
                icon={icon}
                title={t(`settings.notifications.categories.${category}.title`)}
                subtitle={t(
                  `settings.notifications.categories.${category}.hint`,
                )}
                value={notificationPreferences?.[category]}
                onValueChange={isEnabled =>
                  setNotificationPreference(category, isEnabled).catch(
                    showError,
                  )
                }
              />
            ))}
          </ListGroup>
          <ListGroup>
            <ListRow
              icon="bell-ring-outline"
              title={t('settings.notifications.test')}
              trailing={null}
              loading={testNotification.isPending}
              disabled={permission !== 'granted'}
              onPress={testNotification.run}
            />
          </ListGroup>
        </ScrollView>
      </ScreenState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.md, paddingTop: spacing.sm },
  skeletonRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    height: sizes.button,
    paddingHorizontal: spacing.md,
  },
  skeletonLines: { flex: 1, gap: spacing.xs },
});
