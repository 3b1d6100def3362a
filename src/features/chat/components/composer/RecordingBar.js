import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Text } from '../../../../components/common';
import {
  createStyles,
  radius,
  sizes,
  spacing,
} from '../../../../constants/theme';
import { formatDuration } from '../../../../i18n/format';
import { MAX_DURATION_MS } from '../../hooks/useVoiceRecorder';
import { resampleWaveform } from '../../model/waveform';
import { Waveform } from '../Waveform';

const BAR_COUNT = 24;
const WARNING_DURATION_MS = MAX_DURATION_MS - 10_000;

function getVisibleAmplitudes({ amplitudes, isStopped }) {
  if (isStopped) {
    return resampleWaveform(amplitudes, BAR_COUNT);
  }
  return [...Array(BAR_COUNT).fill(0), ...amplitudes].slice(-BAR_COUNT);
}

/** Replaces the text field while a voice note is recorded. */
export function RecordingBar({ recording, onDiscard, onSend }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { durationMs, isStopped } = recording;
  const isNearLimit = !isStopped && durationMs >= WARNING_DURATION_MS;

  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <IconButton
          variant="plain"
          icon="trash-can-outline"
          color="danger"
          label={t('chat.voice.discard')}
          onPress={onDiscard}
        />
        <Waveform
          amplitudes={getVisibleAmplitudes(recording)}
          progress={1}
          color="primary"
        />
        <View
          accessible
          role="timer"
          aria-label={t('chat.voice.recording')}
          style={styles.timer}
        >
          {!isStopped && <View style={styles.dot} />}
          <Text
            variant="smallStrong"
            color={isNearLimit ? 'danger' : 'text'}
            style={styles.time}
          >
            {formatDuration(Math.min(durationMs, MAX_DURATION_MS))}
          </Text>
        </View>
      </View>
      <IconButton
        variant="filled"
        icon="send"
        label={t('chat.voice.send')}
        onPress={onSend}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: {
    flex: 1,
    minHeight: sizes.headerButton,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.lg,
    backgroundColor: colors.primaryTint,
  },
  timer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
  time: { fontVariant: ['tabular-nums'] },
}));
