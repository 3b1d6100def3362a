import { useMemo } from 'react';

import { sendRequest } from '../../../services/realtime';
import { getServices } from '../../../services/registry';
import { createMemberStore } from '../../../store/createStore';
import { useSessionStore } from '../../../store/sessionStore';
import { applyVote } from '../model/poll';
import { applyReaction } from '../model/reactions';
import { omitKey } from './omitKey';
import { receiveMessage } from './receiveMessage';

/**
 * Her unconfirmed reaction or vote by message id. It is laid over the message
 * and never written to the history, so removing it is the rollback.
 */
const usePendingEditsStore = createMemberStore(() => ({}));

async function sendEdit(event) {
  const clientId = getServices().system.createUuid();
  const { message } = await sendRequest({ ...event, clientId });
  receiveMessage(message);
}

async function sendOptimisticEdit(messageId, event) {
  usePendingEditsStore.setState({ [messageId]: event });
  try {
    await sendEdit(event);
  } finally {
    if (usePendingEditsStore.getState()[messageId] === event) {
      usePendingEditsStore.setState(state => omitKey(state, messageId), true);
    }
  }
}

/** Sets her one reaction, or removes it when `emoji` is null. */
export function setReaction(message, emoji) {
  return sendOptimisticEdit(message.id, {
    type: 'reaction',
    messageId: message.id,
    emoji,
  });
}

export function castVote(message, optionIndex) {
  return sendOptimisticEdit(message.id, {
    type: 'vote',
    pollId: message.poll.id,
    optionIndex,
  });
}

export function deleteMessage(message) {
  return sendEdit({ type: 'delete', messageId: message.id });
}

/** Returns `message` as it will be once her pending edit is confirmed. */
export function useOptimisticMessage(message) {
  const edit = usePendingEditsStore(state => state[message.id]);
  return useMemo(() => {
    if (!edit || message.isRemoved) {
      return message;
    }
    const userId = useSessionStore.getState().user.id;
    return edit.type === 'vote'
      ? applyVote(message, userId, edit.optionIndex)
      : applyReaction(message, userId, edit.emoji);
  }, [edit, message]);
}
