import { resolveMediaUrl } from '../../../services/api/client';
import { getServices } from '../../../services/registry';
import { createMemberStore } from '../../../store/createStore';
import { refreshMessage } from './historyActions';

const IDLE = { messageId: null, isPaused: false, positionMs: 0 };

/** The one voice note that is playing. It outlives its row, which the list recycles. */
export const usePlaybackStore = createMemberStore((set, get) => {
  function setIfCurrent(messageId, changes) {
    if (get().messageId === messageId) {
      set(changes);
    }
  }

  function playUrl(messageId, url) {
    set({ ...IDLE, messageId });
    return getServices().audio.play(url, {
      onProgress: ({ positionMs }) => setIfCurrent(messageId, { positionMs }),
      onEnd: () => setIfCurrent(messageId, IDLE),
    });
  }

  async function playMessage(message) {
    if (message.outboxEntry) {
      await playUrl(message.id, message.voice.url);
      return;
    }
    try {
      await playUrl(message.id, resolveMediaUrl(message.voice.url));
    } catch (error) {
      const url = (await refreshMessage(message))?.voice?.url;
      if (!url || url === message.voice.url) {
        throw error;
      }
      await playUrl(message.id, resolveMediaUrl(url));
    }
  }

  return {
    ...IDLE,

    async togglePlayback(message) {
      const { audio } = getServices();
      const { messageId, isPaused } = get();
      try {
        if (messageId === message.id) {
          set({ isPaused: !isPaused });
          await (isPaused ? audio.resumePlayback() : audio.pausePlayback());
        } else {
          await playMessage(message);
        }
      } catch (error) {
        setIfCurrent(message.id, IDLE);
        throw error;
      }
    },

    async stopPlayback() {
      if (get().messageId !== null) {
        set(IDLE);
        await getServices().audio.stopPlayback();
      }
    },
  };
});
