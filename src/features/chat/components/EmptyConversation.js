import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { offerNotifications } from '../../notifications/offerNotifications';
import { sendMessage } from '../store/outboxActions';
import { ChatIntro } from './ChatIntro';

const WAVE_EMOJI = '👋';

export function EmptyConversation({ channel, isReadOnly }) {
  const { t } = useTranslation();
  const { id: channelId, peer } = channel;

  function sendWave() {
    sendMessage({ channelId, kind: 'text', content: { text: WAVE_EMOJI } });
    offerNotifications();
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <ChatIntro
        channel={channel}
        title={
          peer
            ? t('chat.history.sayHiTitle', { name: peer.firstName })
            : t('chat.history.emptyGroupTitle')
        }
      />
      {!isReadOnly && (
        <Button
          variant="secondary"
          size="small"
          icon="hand-wave"
          label={t('chat.history.sendWave')}
          onPress={sendWave}
          style={styles.button}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.md,
  },
  button: { alignSelf: 'center', marginTop: spacing.md },
});
