import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Icon,
  ProgressBar,
  Spinner,
  Text,
  Touchable,
} from '../../../components/common';
import { createStyles, radius, sizes, spacing } from '../../../constants/theme';
import { canRetryUpload } from '../store/usePhotoStore';
import { ProfilePhoto } from './ProfilePhoto';

const MAX_LABEL_FONT_SCALE = 1.3;

function TileLabel({ children, style }) {
  return (
    <Text
      variant="micro"
      color="onMedia"
      align="center"
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      style={style}
    >
      {children}
    </Text>
  );
}

export function PhotoTile({ photo, position, isMain, isInReview, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = isInReview
    ? t('profile.photos.photoInReview', { position })
    : t('profile.photos.photo', { position });
  return (
    <Touchable aria-label={label} style={styles.tile} {...props}>
      <ProfilePhoto uri={photo.thumbnailUrl} style={styles.photo}>
        {(isMain || isInReview) && (
          <View style={styles.pill}>
            <TileLabel>
              {isInReview
                ? t('profile.photos.inReview')
                : t('profile.photos.main')}
            </TileLabel>
          </View>
        )}
      </ProfilePhoto>
    </Touchable>
  );
}

export function UploadTile({ upload, onPressFailed }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (upload.error) {
    return (
      <Touchable
        aria-label={t('profile.photos.failed')}
        onPress={onPressFailed}
        style={styles.tile}
      >
        <ProfilePhoto uri={upload.file.uri} style={styles.photo}>
          <View style={styles.scrim}>
            <Icon
              name={canRetryUpload(upload) ? 'refresh' : 'alert-circle-outline'}
              color="onMedia"
              size={sizes.iconLg}
            />
            <TileLabel>{t('profile.photos.failed')}</TileLabel>
          </View>
        </ProfilePhoto>
      </Touchable>
    );
  }
  return (
    <ProfilePhoto uri={upload.file.uri} style={styles.tile}>
      <View style={styles.scrim}>
        <Spinner aria-hidden color="onMedia" />
        <ProgressBar
          progress={upload.progress}
          label={t('profile.photos.uploading')}
          style={styles.progress}
        />
      </View>
    </ProfilePhoto>
  );
}

/** Only the next empty tile is announced; the others repeat its action for touch. */
export function EmptyPhotoTile({ isNext, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('profile.photos.add')}
      aria-hidden={!isNext}
      tabIndex={isNext ? 0 : -1}
      onPress={onPress}
      style={[styles.tile, styles.empty, isNext && styles.next]}
    >
      <Icon name="plus" color={isNext ? 'primary' : 'fieldBorder'} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: { flex: 1, overflow: 'hidden', borderRadius: radius.md },
  photo: { flex: 1 },
  pill: {
    position: 'absolute',
    bottom: spacing.sm,
    maxWidth: '90%',
    paddingVertical: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.mediaScrim,
  },
  scrim: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    end: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.ms,
    backgroundColor: colors.mediaScrim,
  },
  progress: {
    position: 'absolute',
    bottom: spacing.ms,
    start: spacing.ms,
    end: spacing.ms,
    backgroundColor: colors.mediaChip,
  },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
  next: {
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
