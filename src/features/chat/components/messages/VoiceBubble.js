import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '../../../../components/common';
import {
  createStyles,
  radius,
  sizes,
  spacing,
} from '../../../../constants/theme';
import { formatDuration, joinDetails } from '../../../../i18n/format';
import { showSnackbar } from '../../../../store/snackbarStore';
import { logError } from '../../../../utils/logger';
import { resampleWaveform } from '../../model/waveform';
import { usePlaybackStore } from '../../store/usePlaybackStore';
import { Waveform } from '../Waveform';
import { MessagePressable } from './MessagePressable';

const BUBBLE_WIDTH = 240;
const BAR_COUNT = 22;

export function VoiceBubble({ message, label, isOwn, bubbleStyle }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const positionMs = usePlaybackStore(state =>
    state.messageId === message.id ? state.positionMs : null,
  );
  const isPlaying = usePlaybackStore(
    state => state.messageId === message.id && !state.isPaused,
  );
  const { durationMs, waveform } = message.voice;

  async function togglePlayback() {
    try {
      await usePlaybackStore.getState().togglePlayback(message);
    } catch (error) {
      logError(error);
      showSnackbar(t('chat.voice.playFailed'));
    }
  }

  return (
    <MessagePressable
      message={message}
      label={joinDetails([
        isPlaying ? t('chat.voice.pause') : t('chat.voice.play'),
        label,
      ])}
      onPress={togglePlayback}
      style={[bubbleStyle, styles.bubble]}
    >
      <View style={[styles.control, isOwn && styles.ownControl]}>
        <Icon
          name={isPlaying ? 'pause' : 'play'}
          color={isOwn ? 'primary' : 'onPrimary'}
        />
      </View>
      <Waveform
        amplitudes={resampleWaveform(waveform, BAR_COUNT)}
        progress={(positionMs ?? 0) / durationMs}
        color={isOwn ? 'onPrimary' : 'primary'}
        remainingColor={isOwn ? 'onPrimary' : 'textSecondary'}
      />
      <Text
        variant="caption"
        color={isOwn ? 'onPrimary' : 'textSecondary'}
        style={styles.time}
      >
        {formatDuration(positionMs ?? durationMs)}
      </Text>
    </MessagePressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: {
    width: BUBBLE_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingVertical: spacing.sm + spacing.xxs,
    paddingHorizontal: spacing.ms,
  },
  control: {
    width: sizes.chip,
    height: sizes.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
  ownControl: { backgroundColor: colors.onPrimary },
  time: { fontVariant: ['tabular-nums'] },
}));
