import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, ProgressBar, Text } from '../../../../components/common';
import { createStyles, sizes, spacing } from '../../../../constants/theme';
import { useServices } from '../../../../services/ServicesContext';
import { useMessagePhoto } from '../../hooks/useMessagePhoto';
import { useUploadProgressStore } from '../../store/outboxActions';
import { useMessageActions } from './MessageActionsContext';
import { MessagePressable } from './MessagePressable';

const PHOTO_WIDTH = 228;
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;

// The size is known before the image loads, so the list does not shift.
function getAspectRatio({ width, height }) {
  const aspectRatio = width && height ? width / height : 1;
  return Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, aspectRatio));
}

export function PhotoBubble({ message, label, bubbleStyle }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { CachedImage } = useServices();
  const { openPhoto } = useMessageActions();
  const { uri, hasFailed, handleError, reload } = useMessagePhoto(message);
  const uploadProgress = useUploadProgressStore(
    state => state[message.clientId],
  );

  return (
    <MessagePressable
      message={message}
      label={hasFailed ? t('chat.photo.loadFailed') : label}
      onPress={hasFailed ? reload : () => openPhoto(message)}
      style={[
        bubbleStyle,
        styles.frame,
        { aspectRatio: getAspectRatio(message.photo) },
      ]}
    >
      {hasFailed ? (
        <View style={styles.failure}>
          <Icon
            name="image-refresh-outline"
            size={sizes.iconLg}
            color="textSecondary"
          />
          <Text variant="caption" color="textSecondary" align="center">
            {t('chat.photo.loadFailed')}
          </Text>
        </View>
      ) : (
        <CachedImage
          uri={uri}
          resizeMode="cover"
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {uploadProgress !== undefined && (
        <View style={styles.upload}>
          <ProgressBar
            progress={uploadProgress}
            label={t('chat.photo.uploading')}
          />
        </View>
      )}
    </MessagePressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { width: PHOTO_WIDTH, backgroundColor: colors.fill },
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  upload: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    padding: spacing.ms,
    backgroundColor: colors.mediaScrim,
  },
}));
