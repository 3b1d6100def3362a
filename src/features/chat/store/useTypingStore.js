import { useShallow } from 'zustand/react/shallow';

import { sendEvent } from '../../../services/realtime';
import { createMemberStore } from '../../../store/createStore';

const DISPLAY_DURATION_MS = 5000;
const SEND_INTERVAL_MS = 3000;

/** Who is typing where, and the throttle on her own `typing` events. */
export const useTypingStore = createMemberStore((set, get) => ({
  typists: [],
  lastSent: null,

  addTypist({ channelId, userId, firstName }) {
    get().removeTypist({ channelId, userId });
    const timer = setTimeout(
      () => get().removeTypist({ channelId, userId }),
      DISPLAY_DURATION_MS,
    );
    set({
      typists: [...get().typists, { channelId, userId, firstName, timer }],
    });
  },

  removeTypist({ channelId, userId }) {
    const typist = get().typists.find(
      item => item.channelId === channelId && item.userId === userId,
    );
    if (typist) {
      clearTimeout(typist.timer);
      set({ typists: get().typists.filter(item => item !== typist) });
    }
  },

  clearTypists() {
    get().typists.forEach(get().removeTypist);
  },

  reportTyping(channelId) {
    const { lastSent } = get();
    const isThrottled =
      lastSent?.channelId === channelId &&
      Date.now() - lastSent.timeMs < SEND_INTERVAL_MS;
    if (!isThrottled) {
      set({ lastSent: { channelId, timeMs: Date.now() } });
      sendEvent({ type: 'typing', channelId });
    }
  },
}));

export function useTypistNames(channelId) {
  return useTypingStore(
    useShallow(({ typists }) =>
      typists
        .filter(typist => typist.channelId === channelId)
        .map(typist => typist.firstName),
    ),
  );
}
