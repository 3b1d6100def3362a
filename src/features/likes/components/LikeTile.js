import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '../../../components/common';
import {
  createStyles,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../../constants/theme';
import { formatDistance, joinDetails } from '../../../i18n/format';
import { resolveMediaUrl } from '../../../services/api/client';
import { useServices } from '../../../services/ServicesContext';
import { TILE_ASPECT_RATIO } from './TileGrid';

export function LikeTile({ profile, onOpen, onSwipe }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { gradients } = useTheme();
  const { CachedImage, Gradient } = useServices();
  const { firstName: name, age, photos, distanceKm, sharedInterests } = profile;

  return (
    <View style={styles.tile}>
      {photos.length > 0 && (
        <CachedImage
          uri={resolveMediaUrl(photos[0].url)}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      <Touchable onPress={onOpen} style={styles.profile}>
        <Gradient colors={gradients.photoScrim} style={styles.summary}>
          <Text variant="item" color="onMedia" numberOfLines={2}>
            {t('discover.nameAndAge', { name, age })}
          </Text>
          <Text variant="caption" color="onMedia" numberOfLines={2}>
            {joinDetails([
              distanceKm !== null && formatDistance(distanceKm),
              sharedInterests.length > 0 &&
                t('likes.sharedCount', { count: sharedInterests.length }),
            ])}
          </Text>
        </Gradient>
      </Touchable>
      <View style={styles.actions}>
        <Touchable
          aria-label={t('likes.pass', { name })}
          onPress={() => onSwipe('pass')}
          style={styles.action}
        >
          <Icon name="close" color="onMedia" />
        </Touchable>
        <Touchable
          aria-label={t('likes.likeBack', { name })}
          onPress={() => onSwipe('like')}
          style={[styles.action, styles.likeAction]}
        >
          <Icon name="hand-wave" color="onPrimary" />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, gradients }) => ({
  tile: {
    aspectRatio: TILE_ASPECT_RATIO,
    borderRadius: radius.lg,
    overflow: 'hidden',
    backgroundColor: colors.fillStrong,
  },
  profile: { flex: 1, justifyContent: 'flex-end' },
  summary: { paddingTop: spacing.xl, paddingHorizontal: spacing.ms },
  actions: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: gradients.photoScrim.at(-1),
  },
  action: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.mediaChip,
  },
  likeAction: { backgroundColor: colors.primary },
}));
