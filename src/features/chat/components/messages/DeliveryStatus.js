import { useTranslation } from 'react-i18next';

import { IconButton, Text } from '../../../../components/common';
import { createStyles, spacing } from '../../../../constants/theme';
import { formatTime, joinDetails } from '../../../../i18n/format';
import { i18n } from '../../../../i18n';
import { isRealtimeConnected } from '../../../../services/realtime';
import { showSnackbar } from '../../../../store/snackbarStore';
import { getErrorMessage } from '../../../../utils/errors';
import { isUnsent } from '../../model/messageRows';
import { retryEntry } from '../../store/outboxActions';

export function retryMessage({ outboxEntry }) {
  if (!isRealtimeConnected()) {
    showSnackbar(i18n.t('chat.message.waitingForNetwork'));
  }
  retryEntry(outboxEntry);
}

export function RetryButton({ message }) {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="plain"
      icon="refresh"
      color="danger"
      label={t('chat.message.retry')}
      onPress={() => retryMessage(message)}
    />
  );
}

/**
 * The line under a bubble: its time and receipt, or why it has not been sent.
 * @param {{ receipt: 'sent' | 'read' | null }} props
 */
export function DeliveryStatus({ message, receipt }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { outboxEntry } = message;

  if (isUnsent(message)) {
    return (
      <Text
        variant="caption"
        color="danger"
        aria-live="polite"
        style={styles.line}
      >
        {outboxEntry.status === 'refused'
          ? getErrorMessage({ code: outboxEntry.errorCode })
          : t('chat.message.notSent')}
      </Text>
    );
  }
  return (
    <Text variant="caption" color="textSecondary" style={styles.line}>
      {outboxEntry
        ? t('chat.message.sending')
        : joinDetails([
            formatTime(message.createdAt),
            receipt && t(`chat.message.${receipt}`),
          ])}
    </Text>
  );
}

const useStyles = createStyles(() => ({
  line: { marginTop: spacing.xs, marginHorizontal: spacing.xs },
}));
