import { useRecyclingState } from '@shopify/flash-list';

import { resolveMediaUrl } from '../../../services/api/client';
import { logError } from '../../../utils/logger';
import { refreshMessage } from '../store/historyActions';

/** The address of a message's photo. When loading fails, the signed URL is requested again. */
export function useMessagePhoto(message) {
  const { url } = message.photo;
  const [hasFailed, setHasFailed] = useRecyclingState(false, [url]);

  function handleError() {
    setHasFailed(true);
    if (!message.outboxEntry) {
      refreshMessage(message).catch(logError);
    }
  }

  return {
    uri: message.outboxEntry ? url : resolveMediaUrl(url),
    hasFailed,
    handleError,
    reload: () => setHasFailed(false),
  };
}
