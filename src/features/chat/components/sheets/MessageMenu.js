import { useTranslation } from 'react-i18next';

import { ART } from '../../../../assets/art';
import { ConfirmSheet } from '../../../../components/common';
import { useServices } from '../../../../services/ServicesContext';
import { useCurrentUser } from '../../../../store/sessionStore';
import { showError, showSnackbar } from '../../../../store/snackbarStore';
import { SafetySheet } from '../../../safety/components/SafetySheet';
import { useSheet } from '../../hooks/useSheet';
import { isUnsent } from '../../model/messageRows';
import {
  getPlainText,
  getSenderName,
  summarizeMessage,
} from '../../model/messageText';
import { getOwnReaction } from '../../model/reactions';
import { deleteMessage, setReaction } from '../../store/editActions';
import { discardEntry } from '../../store/outboxActions';
import { retryMessage } from '../messages/DeliveryStatus';
import { Quote } from '../Quote';
import { ReactionPicker } from './ReactionPicker';

export function MessageMenu({
  message,
  isReadOnly,
  visible,
  onClose,
  onReply,
}) {
  const { t } = useTranslation();
  const { clipboard, haptics } = useServices();
  const user = useCurrentUser();
  const deleteSheet = useSheet();
  const isOwn = message.sender?.id === user.id;
  const canRespond = !isReadOnly && !message.isRemoved && !message.outboxEntry;
  // An entry with a file may be stuck in its upload, which she can give up on.
  const canDiscard = isUnsent(message) || Boolean(message.outboxEntry?.file);
  const plainText = getPlainText(message);

  function changeReaction(emoji) {
    haptics.playSelection();
    setReaction(message, emoji).catch(error => showError(error));
    onClose();
  }

  async function copyText() {
    await clipboard.copyText(plainText);
    showSnackbar(t('chat.message.copied'));
  }

  const actions = [
    isUnsent(message) && {
      label: t('chat.message.retry'),
      icon: 'refresh',
      onPress: () => retryMessage(message),
    },
    canRespond && {
      label: t('chat.message.reply'),
      icon: 'reply-outline',
      onPress: () => onReply(message),
    },
    plainText && {
      label: t('chat.message.copy'),
      icon: 'content-copy',
      onPress: copyText,
    },
    isOwn &&
      (!message.outboxEntry || canDiscard) && {
        label: t('common.delete'),
        icon: 'trash-can-outline',
        destructive: true,
        onPress: message.outboxEntry
          ? () => discardEntry(message.clientId)
          : deleteSheet.open,
      },
  ].filter(Boolean);

  return (
    <>
      <SafetySheet
        visible={visible}
        onClose={onClose}
        actions={actions}
        user={isOwn ? null : message.sender}
        messageId={message.id}
      >
        <Quote
          heading={isOwn ? t('common.you') : getSenderName(message)}
          quote={{ text: summarizeMessage(message) }}
        />
        {canRespond && (
          <ReactionPicker
            value={getOwnReaction(message, user.id)}
            onChange={changeReaction}
          />
        )}
      </SafetySheet>
      <ConfirmSheet
        visible={deleteSheet.isVisible}
        onClose={deleteSheet.close}
        art={ART.trash}
        title={t('chat.message.deleteTitle')}
        message={t('chat.message.deleteMessage')}
        confirmLabel={t('common.delete')}
        destructive
        onConfirm={() => deleteMessage(message)}
      />
    </>
  );
}
