import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Chip, Icon, Text, VerifiedBadge } from '../../../components/common';
import {
  createStyles,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../../constants/theme';
import { formatDistance, joinDetails } from '../../../i18n/format';
import { useServices } from '../../../services/ServicesContext';
import { INTEREST_ICONS } from '../../profile/interests';
import { PhotoPager } from './PhotoPager';

const MAX_CHIP_COUNT = 3;
const SCRIM_FADE_HEIGHT = 96;

export function ProfileCard({ profile, isActive, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { gradients } = useTheme();
  const { Gradient } = useServices();
  const { firstName, age, vibe, interests, sharedInterests, distanceKm } =
    profile;
  const shownInterests =
    sharedInterests.length > 0 ? sharedInterests : interests;

  return (
    <View style={styles.shadow}>
      <View style={styles.card}>
        <PhotoPager
          photos={profile.photos}
          name={firstName}
          isActive={isActive}
        />
        <View style={styles.distance}>
          <Icon name="map-marker-outline" size={sizes.iconSm} color="onMedia" />
          <Text variant="smallStrong" color="onMedia">
            {formatDistance(distanceKm)}
          </Text>
        </View>
        <Gradient
          colors={gradients.photoScrim}
          pointerEvents="box-none"
          style={styles.scrim}
        >
          <Pressable
            role="button"
            disabled={!isActive}
            onPress={() => onOpen(profile)}
            style={styles.summary}
          >
            <View style={styles.nameRow}>
              <Text
                variant="title"
                color="onMedia"
                numberOfLines={2}
                style={styles.name}
              >
                {t('discover.nameAndAge', { name: firstName, age })}
              </Text>
              <VerifiedBadge size={sizes.icon} color="verifiedOnMedia" />
              <View style={styles.infoIcon}>
                <Icon name="information-outline" color="onMedia" />
              </View>
            </View>
            <Text color="onMedia" numberOfLines={2}>
              {joinDetails([
                t('profile.vibeSummary', { vibe: t(`vibes.${vibe}`) }),
                sharedInterests.length > 0 &&
                  t('discover.sharedInterestCount', {
                    count: sharedInterests.length,
                  }),
              ])}
            </Text>
            <View style={styles.chips}>
              {shownInterests.slice(0, MAX_CHIP_COUNT).map(interest => (
                <Chip
                  key={interest}
                  label={t(`interests.${interest}`)}
                  icon={INTEREST_ICONS[interest]}
                  variant="media"
                  size="small"
                />
              ))}
            </View>
          </Pressable>
        </Gradient>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  shadow: {
    flex: 1,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  card: {
    flex: 1,
    justifyContent: 'space-between',
    borderRadius: radius.lg,
    overflow: 'hidden',
    backgroundColor: colors.fillStrong,
  },
  distance: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    margin: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.ms,
    borderRadius: radius.sm,
    backgroundColor: colors.mediaScrim,
    pointerEvents: 'none',
  },
  scrim: { paddingTop: SCRIM_FADE_HEIGHT },
  summary: { padding: spacing.md, paddingTop: 0 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
  infoIcon: { flexGrow: 1, alignItems: 'flex-end' },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.ms,
  },
}));
