import { createRetryingTask } from '../../../utils/createRetryingTask';
import { useSubscriptionStore } from './useSubscriptionStore';

export const receiptSync = createRetryingTask(() =>
  useSubscriptionStore.getState().syncReceipts(),
);
