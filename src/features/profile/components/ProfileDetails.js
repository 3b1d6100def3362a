import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconTile, Text } from '../../../components/common';
import { createStyles, radius, sizes, spacing } from '../../../constants/theme';
import { formatDistance } from '../../../i18n/format';
import { PHOTO_ASPECT_RATIO } from '../photoLayout';
import { VIBE_ICONS } from '../vibes';
import { InterestChips } from './InterestChips';
import { ProfileName } from './ProfileName';
import { ProfilePhoto } from './ProfilePhoto';
import { Section } from './Section';

/** A whole profile, edge to edge. The caller supplies the scroll view. */
export function ProfileDetails({ profile, isVerified = true }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bio, distanceKm, sharedInterests, vibe } = profile;
  const [mainPhoto, ...otherPhotos] = profile.photos;
  const otherInterests = profile.interests.filter(
    interest => !sharedInterests.includes(interest),
  );
  const getPhotoLabel = position =>
    t('profile.details.photo', { position, name: profile.firstName });

  return (
    <View>
      <ProfilePhoto
        uri={mainPhoto?.url}
        label={getPhotoLabel(1)}
        style={styles.mainPhoto}
      />
      <View style={styles.body}>
        <View style={styles.titles}>
          <ProfileName
            profile={profile}
            isVerified={isVerified}
            variant="title"
          />
          {distanceKm !== null && (
            <View style={styles.distance}>
              <Icon
                name="map-marker-outline"
                size={sizes.iconSm}
                color="textSecondary"
              />
              <Text color="textSecondary">
                {t('profile.distanceAway', {
                  distance: formatDistance(distanceKm),
                })}
              </Text>
            </View>
          )}
        </View>
        <View style={styles.vibe}>
          <IconTile name={VIBE_ICONS[vibe]} size={sizes.headerButton} />
          <View style={styles.vibeTexts}>
            <Text variant="item">
              {t('profile.vibeSummary', { vibe: t(`vibes.${vibe}`) })}
            </Text>
            <Text variant="small" color="textSecondary">
              {t(`profile.vibeDescriptions.${vibe}`)}
            </Text>
          </View>
        </View>
        {Boolean(bio) && (
          <Section title={t('profile.details.about')}>
            <Text>{bio}</Text>
          </Section>
        )}
        {sharedInterests.length > 0 && (
          <Section title={t('profile.details.sharedInterests')}>
            <InterestChips interests={sharedInterests} variant="tint" />
          </Section>
        )}
        {otherInterests.length > 0 && (
          <Section
            title={
              sharedInterests.length > 0
                ? t('profile.details.otherInterests')
                : t('profile.fields.interests')
            }
          >
            <InterestChips interests={otherInterests} variant="outline" />
          </Section>
        )}
        {otherPhotos.map((photo, index) => (
          <ProfilePhoto
            key={photo.id}
            uri={photo.url}
            label={getPhotoLabel(index + 2)}
            style={styles.photo}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  mainPhoto: { aspectRatio: 5 / 6 },
  body: {
    gap: spacing.lg,
    marginTop: -radius.xl,
    padding: spacing.lg,
    borderTopStartRadius: radius.xl,
    borderTopEndRadius: radius.xl,
    backgroundColor: colors.background,
  },
  titles: { gap: spacing.xs },
  distance: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  vibe: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  vibeTexts: { flex: 1 },
  photo: { aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radius.lg },
}));
