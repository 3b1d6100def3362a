import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useCurrentUser } from '../../../store/sessionStore';
import { buildMessageRows } from '../model/messageRows';
import { useHistory } from '../store/useHistoryStore';
import { useOutboxStore } from '../store/useOutboxStore';

/** The chat's history and outbox as rows. The unread separator stays where it was on opening. */
export function useMessageRows(channel) {
  const { id: userId } = useCurrentUser();
  const { messages, olderCursor } = useHistory(channel.id);
  const hasOlder = olderCursor !== null;
  const outboxEntries = useOutboxStore(
    useShallow(({ entries }) =>
      entries.filter(entry => entry.channelId === channel.id),
    ),
  );
  const [unreadAfterSequence] = useState(
    channel.unreadCount > 0 ? channel.lastReadSequence : null,
  );
  const { peerReadSequence } = channel;

  return useMemo(
    () =>
      buildMessageRows({
        messages,
        outboxEntries,
        userId,
        peerReadSequence,
        unreadAfterSequence,
        hasOlder,
      }),
    [
      messages,
      outboxEntries,
      userId,
      peerReadSequence,
      unreadAfterSequence,
      hasOlder,
    ],
  );
}
