import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '../../../components/common';
import { createStyles, radius, sizes, spacing } from '../../../constants/theme';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { formatDistance, joinDetails } from '../../../i18n/format';
import { resolveMediaUrl } from '../../../services/api/client';
import { useServices } from '../../../services/ServicesContext';
import {
  MAX_CAPTION_FONT_SCALE,
  PhotoCaption,
} from '../../discover/components/PhotoCaption';

const PHOTO_ASPECT_RATIO = 3 / 4;
const FADE_HEIGHT = 48;
const CAPTION_PROPS = {
  color: 'onMedia',
  maxFontSizeMultiplier: MAX_CAPTION_FONT_SCALE,
};

export function LikeTile({ profile, onOpen, onSwipe }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { CachedImage } = useServices();
  const isNarrow = useIsNarrow();
  const { firstName: name, age, photos, distanceKm, sharedInterests } = profile;

  return (
    <View style={styles.tile}>
      <Touchable onPress={onOpen} style={styles.photo}>
        {photos.length > 0 && (
          <CachedImage
            uri={resolveMediaUrl(photos[0].url)}
            resizeMode="cover"
            style={StyleSheet.absoluteFill}
          />
        )}
        <PhotoCaption fadeHeight={FADE_HEIGHT} style={styles.caption}>
          <Text variant="item" numberOfLines={2} {...CAPTION_PROPS}>
            {t('profile.nameAndAge', { name, age })}
          </Text>
          <Text variant="caption" numberOfLines={1} {...CAPTION_PROPS}>
            {joinDetails([
              distanceKm !== null && formatDistance(distanceKm),
              !isNarrow &&
                sharedInterests.length > 0 &&
                t('likes.sharedCount', { count: sharedInterests.length }),
            ])}
          </Text>
        </PhotoCaption>
      </Touchable>
      <View style={styles.actions}>
        <Touchable
          aria-label={t('likes.pass', { name })}
          onPress={() => onSwipe('pass')}
          style={styles.action}
        >
          <Icon name="close" color="pass" />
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

const useStyles = createStyles(({ colors }) => ({
  tile: { gap: spacing.sm, marginBottom: spacing.sm },
  photo: {
    aspectRatio: PHOTO_ASPECT_RATIO,
    justifyContent: 'flex-end',
    borderRadius: radius.lg,
    overflow: 'hidden',
    backgroundColor: colors.fillStrong,
  },
  caption: { paddingHorizontal: spacing.ms, paddingBottom: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  likeAction: { backgroundColor: colors.primary },
}));
