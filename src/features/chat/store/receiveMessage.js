import { applyMessageToChannel } from './channelActions';
import { applyMessageToHistory } from './historyActions';

/** The one entry for a new or changed message, from an event or an `ack`. Safe to repeat. */
export function receiveMessage(message) {
  applyMessageToHistory(message);
  applyMessageToChannel(message);
}
