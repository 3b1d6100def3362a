import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Text } from '../../../components/common';
import { createStyles, spacing } from '../../../constants/theme';
import { formatDateTime } from '../../../i18n/format';
import { resolveMediaUrl } from '../../../services/api/client';
import { useServices } from '../../../services/ServicesContext';
import { useRegisterModal } from '../../../store/modalStore';
import { useCurrentUser } from '../../../store/sessionStore';
import { getSenderName } from '../model/messageText';
import { ZoomView } from './ZoomView';

export function PhotoViewer({ message, visible, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const { CachedImage } = useServices();
  const user = useCurrentUser();
  const { url } = message.photo;
  useRegisterModal(visible);

  return (
    <Modal
      visible={visible}
      aria-label={t('chat.preview.photo')}
      animationType={isMotionReduced ? 'none' : 'fade'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      {/* On Android a Modal is outside the app's gesture root. */}
      <GestureHandlerRootView
        style={styles.screen}
        onAccessibilityEscape={onClose}
      >
        <ZoomView onDismiss={onClose}>
          <CachedImage
            uri={message.outboxEntry ? url : resolveMediaUrl(url)}
            resizeMode="contain"
            accessibilityLabel={t('chat.preview.photo')}
            style={StyleSheet.absoluteFill}
          />
        </ZoomView>
        <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
          <IconButton
            variant="plain"
            icon="close"
            color="onMedia"
            label={t('common.close')}
            onPress={onClose}
          />
          <View style={styles.caption}>
            <Text variant="item" color="onMedia" numberOfLines={1}>
              {message.sender?.id === user.id
                ? t('common.you')
                : getSenderName(message)}
            </Text>
            <Text variant="caption" color="onMedia">
              {formatDateTime(message.createdAt)}
            </Text>
          </View>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.mediaBackground },
  header: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.mediaScrim,
  },
  caption: { flex: 1 },
}));
