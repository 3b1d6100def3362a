import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, Icon, Text, VerifiedBadge } from '../../../components/common';
import { createStyles, radius, sizes, spacing } from '../../../constants/theme';
import { formatDistance, joinDetails } from '../../../i18n/format';
import { getInterestIcon } from '../../profile/interests';
import { MAX_CAPTION_FONT_SCALE, PhotoCaption } from './PhotoCaption';
import { PhotoPager } from './PhotoPager';
import { TapTarget } from './TapTarget';

const MAX_CHIP_COUNT = 3;
const FADE_HEIGHT = 120;
const COMPACT_FADE_HEIGHT = 56;
const CAPTION_PROPS = {
  color: 'onMedia',
  numberOfLines: 2,
  maxFontSizeMultiplier: MAX_CAPTION_FONT_SCALE,
};

export function ProfileCard({ profile, isActive, isCompact, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();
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
          <Text variant="smallStrong" {...CAPTION_PROPS}>
            {formatDistance(distanceKm)}
          </Text>
        </View>
        <PhotoCaption
          fadeHeight={isCompact ? COMPACT_FADE_HEIGHT : FADE_HEIGHT}
        >
          <TapTarget
            disabled={!isActive}
            onPress={() => onOpen(profile)}
            style={styles.summary}
          >
            <View style={styles.nameRow}>
              <Text
                variant={isCompact ? 'subheading' : 'title'}
                {...CAPTION_PROPS}
                style={styles.name}
              >
                {t('profile.nameAndAge', { name: firstName, age })}
              </Text>
              <VerifiedBadge size={sizes.icon} color="verifiedOnMedia" />
              <View style={styles.infoIcon}>
                <Icon name="information-outline" color="onMedia" />
              </View>
            </View>
            <Text {...CAPTION_PROPS}>
              {joinDetails([
                t('profile.vibeSummary', { vibe: t(`vibes.${vibe}`) }),
                sharedInterests.length > 0 &&
                  t('discover.sharedInterestCount', {
                    count: sharedInterests.length,
                  }),
              ])}
            </Text>
            {!isCompact && (
              <View style={styles.chips}>
                {shownInterests.slice(0, MAX_CHIP_COUNT).map(interest => (
                  <Chip
                    key={interest}
                    label={t(`interests.${interest}`)}
                    icon={getInterestIcon(interest)}
                    variant="media"
                    size="small"
                  />
                ))}
              </View>
            )}
          </TapTarget>
        </PhotoCaption>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows, isDark }) => ({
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
    // The caption is as dark as the dark background.
    borderWidth: isDark ? sizes.border : 0,
    borderColor: colors.divider,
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
  summary: { padding: spacing.md, paddingTop: 0 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1, minWidth: 0 },
  infoIcon: { flexGrow: 1, alignItems: 'flex-end' },
  // A chip that wraps is clipped, so that the caption keeps its height.
  chips: {
    maxHeight: sizes.chip + spacing.sm,
    overflow: 'hidden',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.ms,
  },
}));
