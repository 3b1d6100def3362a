import { logError } from '../../../utils/logger';
import { applyMessageToChannel } from './channelActions';
import { applyMessageToHistory } from './historyActions';
import { selectDraft, useDraftsStore } from './useDraftsStore';
import { usePlaybackStore } from './usePlaybackStore';

/** Ends the uses of a deleted message outside the history: its quote in the composer, and its playback. */
function releaseRemovedMessage({ id, channelId }) {
  const drafts = useDraftsStore.getState();
  if (selectDraft(drafts, channelId).replyTo?.id === id) {
    drafts.updateDraft(channelId, { replyTo: null });
  }
  const playback = usePlaybackStore.getState();
  if (playback.messageId === id) {
    playback.stopPlayback().catch(logError);
  }
}

/** The one entry for a new or changed message, from an event or an `ack`. Safe to repeat. */
export function receiveMessage(message) {
  applyMessageToHistory(message);
  applyMessageToChannel(message);
  if (message.isRemoved) {
    releaseRemovedMessage(message);
  }
}
