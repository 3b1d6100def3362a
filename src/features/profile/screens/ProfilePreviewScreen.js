import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, Screen, ScreenHeader } from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useCurrentUser } from '../../../store/sessionStore';
import { ProfileDetails } from '../components/ProfileDetails';

/** `route.params.draft` holds the unsaved values of Edit Profile. */
export function ProfilePreviewScreen({ route }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const user = useCurrentUser();
  const isVerified = user.state === 'verified';
  const photos = user.photos.filter(photo => photo.isApproved || !isVerified);
  const hiddenPhotoCount = user.photos.length - photos.length;
  const profile = {
    ...user,
    ...route.params?.draft,
    photos,
    sharedInterests: [],
    distanceKm: null,
  };

  return (
    <Screen edges={['top']}>
      <ScreenHeader title={t('profile.menu.preview')} />
      <ScrollView contentContainerStyle={{ paddingBottom: bottom }}>
        {(!isVerified || hiddenPhotoCount > 0) && (
          <Banner
            tone="neutral"
            icon="timer-sand"
            message={
              isVerified
                ? t('profile.preview.hiddenPhotos', { count: hiddenPhotoCount })
                : t('profile.preview.pending')
            }
            style={styles.banner}
          />
        )}
        <ProfileDetails profile={profile} isVerified={isVerified} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, marginBottom: spacing.ms },
});
