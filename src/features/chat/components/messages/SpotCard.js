import { useTranslation } from 'react-i18next';

import { Button, Text } from '../../../../components/common';
import { createStyles, spacing } from '../../../../constants/theme';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { getHostName } from '../../model/links';
import { MessageCard } from './MessageCard';

export function SpotCard({ message, label }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openUrl = useOpenUrl();
  const { name, note, url } = message.spot;
  return (
    <MessageCard
      message={message}
      label={label}
      icon="map-marker"
      heading={t('chat.spot.cardTitle')}
      title={name}
    >
      {Boolean(note) && (
        <Text variant="small" color="textSecondary" style={styles.note}>
          {note}
        </Text>
      )}
      {Boolean(url) && (
        <Button
          variant="secondary"
          size="small"
          icon="open-in-new"
          label={t('chat.spot.open', { host: getHostName(url) })}
          onPress={() => openUrl(url)}
        />
      )}
    </MessageCard>
  );
}

const useStyles = createStyles(() => ({
  note: { marginTop: -spacing.xs, paddingHorizontal: spacing.xxs },
}));
