import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  Banner,
  ListGroup,
  ListRow,
  OfflineBanner,
  Screen,
} from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { getLanguageName } from '../../../i18n/languages';
import { useCurrentUser, useSessionStore } from '../../../store/sessionStore';
import { useUpcomingPlanCount } from '../../plans/hooks/useUpcomingPlanCount';
import { PremiumBanner } from '../../subscription/components/PremiumBanner';
import { PhotoStrip } from '../components/PhotoStrip';
import { ProfileHeader, StatusBarCover } from '../components/ProfileHeader';

export function ProfileScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const user = useCurrentUser();
  const updateUser = useSessionStore(state => state.updateUser);
  const upcomingPlanCount = useUpcomingPlanCount();
  const unpause = useAction(() => updateUser({ isPaused: false }));
  const createOpener = routeName => () => navigation.navigate(routeName);

  return (
    <Screen grouped edges={[]}>
      <StatusBarCover />
      <ScrollView>
        <ProfileHeader user={user} />
        <View style={styles.content}>
          <OfflineBanner />
          {user.state === 'pending_review' && (
            <ListGroup>
              <ListRow
                icon="timer-sand"
                title={t('verification.pending.banner')}
                subtitle={t('verification.pending.bannerDetail')}
                onPress={createOpener('Verification')}
              />
            </ListGroup>
          )}
          {user.isPaused && (
            <Banner
              tone="warning"
              icon="pause-circle-outline"
              title={t('profile.paused.title')}
              message={t('profile.paused.message')}
              action={{
                label: t('profile.paused.resume'),
                loading: unpause.isPending,
                onPress: () => unpause.run(),
              }}
            />
          )}
          <PhotoStrip user={user} onPress={createOpener('EditProfile')} />
          <PremiumBanner />
          <ListGroup>
            <ListRow
              icon="pencil-outline"
              title={t('profile.menu.edit')}
              onPress={createOpener('EditProfile')}
            />
            <ListRow
              icon="eye-outline"
              title={t('profile.menu.preview')}
              onPress={createOpener('ProfilePreview')}
            />
            <ListRow
              icon="calendar-check-outline"
              title={t('profile.menu.myPlans')}
              value={
                upcomingPlanCount > 0 &&
                t('profile.menu.upcomingPlans', { count: upcomingPlanCount })
              }
              onPress={createOpener('MyPlans')}
            />
            <ListRow
              icon="map-marker-outline"
              title={t('profile.location.title')}
              value={user.cityName}
              onPress={createOpener('EditLocation')}
            />
            <ListRow
              icon="shield-check-outline"
              title={t('profile.menu.safety')}
              onPress={createOpener('SafetyCentre')}
            />
            <ListRow
              icon="translate"
              title={t('profile.menu.language')}
              value={getLanguageName(i18n.language)}
              onPress={createOpener('Language')}
            />
          </ListGroup>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.md },
});
