import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, Text } from '../../../components/common';
import { sizes, spacing } from '../../../constants/theme';
import { formatDate } from '../../../i18n/format';
import { sendMessage } from '../store/outboxActions';
import { ChannelAvatar } from './ChannelAvatar';

const WAVE_EMOJI = '👋';

export function EmptyConversation({ channel, isReadOnly }) {
  const { t } = useTranslation();
  const { id: channelId, peer } = channel;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <ChannelAvatar channel={channel} size={sizes.avatarXl} />
      <Text
        role="heading"
        variant="heading"
        align="center"
        style={styles.title}
      >
        {peer
          ? t('chat.history.sayHiTitle', { name: peer.firstName })
          : t('chat.history.emptyGroupTitle')}
      </Text>
      <Text color="textSecondary" align="center">
        {peer
          ? t('chat.history.friendsSince', {
              date: formatDate(channel.createdAt),
            })
          : t('chat.history.emptyGroupMessage')}
      </Text>
      {!isReadOnly && (
        <Button
          variant="secondary"
          size="small"
          icon="hand-wave"
          label={t('chat.history.sendWave')}
          onPress={() =>
            sendMessage({
              channelId,
              kind: 'text',
              content: { text: WAVE_EMOJI },
            })
          }
          style={styles.button}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  title: { marginTop: spacing.sm },
  button: { marginTop: spacing.md },
});
