import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceError } from '../../../services/DeviceError';
import { getErrorMessage } from '../../../utils/errors';
import { receiptSync } from '../store/receiptSync';
import { useSubscriptionStore } from '../store/useSubscriptionStore';

/** Runs a purchase or a restore, one at a time, and describes any outcome but success. */
export function useCheckout({ onRestored }) {
  const { t } = useTranslation();
  const [pendingOperation, setPendingOperation] = useState(null);
  const [notice, setNotice] = useState(null);

  function handleFailure(error, refusalMessage) {
    if (useSubscriptionStore.getState().pendingReceipts.length > 0) {
      receiptSync.run();
      return;
    }
    const isStoreError = error instanceof DeviceError;
    setNotice({
      tone: 'danger',
      message: isStoreError ? refusalMessage : getErrorMessage(error),
    });
  }

  async function runOperation(name, operation, refusalMessage) {
    if (pendingOperation) return;
    setPendingOperation(name);
    setNotice(null);
    try {
      await operation(useSubscriptionStore.getState());
    } catch (error) {
      handleFailure(error, refusalMessage);
    } finally {
      setPendingOperation(null);
    }
  }

  const purchaseProduct = productId =>
    runOperation(
      'purchase',
      async store => {
        const isPurchased = await store.purchaseProduct(productId);
        if (!isPurchased)
          setNotice({ tone: 'neutral', message: t('subscription.cancelled') });
      },
      t('subscription.refused'),
    );

  const restorePurchases = () =>
    runOperation(
      'restore',
      async store => {
        if (await store.restorePurchases()) onRestored();
        else
          setNotice({
            tone: 'neutral',
            message: t('subscription.nothingToRestore'),
          });
      },
      t('subscription.restoreFailed'),
    );

  return { pendingOperation, notice, purchaseProduct, restorePurchases };
}
