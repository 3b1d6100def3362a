import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, ErrorText, IconButton } from '../../../../components/common';
import rules from '../../../../constants/rules.json';
import { createStyles, spacing } from '../../../../constants/theme';
import { useAction } from '../../../../hooks/useAction';
import { formatNumber } from '../../../../i18n/format';
import { useServices } from '../../../../services/ServicesContext';
import { showError } from '../../../../store/snackbarStore';
import { countGraphemes } from '../../../../utils/graphemes';
import { offerNotifications } from '../../../notifications/offerNotifications';
import { useVoiceRecorder } from '../../hooks/useVoiceRecorder';
import { sendMessage } from '../../store/outboxActions';
import { selectDraft, useDraftsStore } from '../../store/useDraftsStore';
import { useTypingStore } from '../../store/useTypingStore';
import { ActionChips } from './ActionChips';
import { MessageInput } from './MessageInput';
import { PhotoButton } from './PhotoButton';
import { RecordingBar } from './RecordingBar';
import { ReplyPreview } from './ReplyPreview';

const { messageLength } = rules.limits;

/** The draft lives in a store that only this component reads, so typing re-renders no row. */
export const Composer = memo(function Composer({ channelId, isGroup }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { system } = useServices();
  const inputRef = useRef(null);
  const { text, replyTo } = useDraftsStore(state =>
    selectDraft(state, channelId),
  );
  const updateDraft = useDraftsStore(state => state.updateDraft);
  const recorder = useVoiceRecorder();
  const length = countGraphemes(text.trim());
  const isTooLong = length > messageLength;

  const replyToId = replyTo?.id;
  useEffect(() => {
    if (replyToId) {
      inputRef.current?.focus();
    }
  }, [replyToId]);

  function changeText(newText) {
    updateDraft(channelId, { text: newText });
    if (newText.trim()) {
      useTypingStore.getState().reportTyping(channelId);
    }
  }

  // Reads the store, so that of several picked photos only the first is a reply.
  function sendWithReply(message) {
    const draft = selectDraft(useDraftsStore.getState(), channelId);
    sendMessage({ ...message, channelId, replyTo: draft.replyTo });
    updateDraft(channelId, { replyTo: null });
  }

  function sendText() {
    sendWithReply({ kind: 'text', content: { text: text.trim() } });
    useDraftsStore.getState().removeDraft(channelId);
    offerNotifications();
  }

  const voiceNote = useAction(
    async () => {
      const { file, waveform } = await recorder.finishRecording();
      sendWithReply({ kind: 'voice', file, content: { waveform } });
    },
    { onError: error => showError(error) },
  );

  return (
    <View style={styles.composer}>
      {recorder.isDenied && (
        <Banner
          icon="microphone-off"
          message={t('chat.voice.microphoneDenied')}
          action={{
            label: t('common.openSettings'),
            onPress: system.openSettings,
          }}
          onDismiss={recorder.dismissDenial}
          style={styles.hint}
        />
      )}
      {replyTo ? (
        <ReplyPreview
          quote={replyTo}
          onCancel={() => updateDraft(channelId, { replyTo: null })}
        />
      ) : (
        <ActionChips channelId={channelId} isGroup={isGroup} />
      )}
      <ErrorText>
        {isTooLong &&
          t('chat.composer.tooLong', {
            length: formatNumber(length),
            limit: formatNumber(messageLength),
          })}
      </ErrorText>
      {recorder.recording ? (
        <RecordingBar
          recording={recorder.recording}
          onDiscard={recorder.discardRecording}
          onSend={() => voiceNote.run()}
        />
      ) : (
        <View style={styles.row}>
          <MessageInput ref={inputRef} value={text} onChangeText={changeText}>
            <PhotoButton
              onPick={file => sendWithReply({ kind: 'photo', file })}
            />
          </MessageInput>
          {isGroup || length > 0 ? (
            <IconButton
              variant="filled"
              icon="send"
              label={t('chat.composer.send')}
              disabled={length === 0 || isTooLong}
              onPress={sendText}
            />
          ) : (
            <IconButton
              variant="filled"
              icon="microphone"
              label={t('chat.voice.record')}
              onPress={recorder.startRecording}
            />
          )}
        </View>
      )}
    </View>
  );
});

const useStyles = createStyles(() => ({
  composer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
  },
  hint: { marginBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
}));
