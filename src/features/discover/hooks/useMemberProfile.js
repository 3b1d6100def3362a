import { useCallback, useEffect, useState } from 'react';

import { useLoader } from '../../../hooks/useLoader';
import { subscribe } from '../../../services/realtime';
import { useDeckStore } from '../store/useDeckStore';
import { useMembersStore } from '../store/useMembersStore';
import {
  selectSwipeAction,
  useSwipeQueueStore,
} from '../store/useSwipeQueueStore';

/** A card of the stack shows at once, also offline, while her profile loads. */
export function useMemberProfile(userId) {
  const { membersById, loadMember } = useMembersStore();
  const [deckProfile] = useState(() =>
    useDeckStore.getState().profiles.find(({ id }) => id === userId),
  );
  const localAction = useSwipeQueueStore(state =>
    selectSwipeAction(state, userId),
  );
  const request = useLoader(
    useCallback(() => loadMember(userId), [loadMember, userId]),
  );

  const { reload } = request;
  useEffect(
    () => subscribe('match', event => event.userId === userId && reload()),
    [reload, userId],
  );

  const member = membersById[userId];
  const isUnavailable = member === null;
  return {
    request,
    profile: isUnavailable ? undefined : (member?.profile ?? deckProfile),
    action: localAction ?? member?.action ?? null,
    channelId: member?.channelId ?? null,
  };
}
