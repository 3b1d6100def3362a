import { useEffect, useId, useState } from 'react';
import { create } from 'zustand';

// iOS silently refuses to present a modal while another one is on screen.
const useModalStore = create(() => ({ openIds: [] }));

function addModal(id) {
  useModalStore.setState(({ openIds }) => ({ openIds: [...openIds, id] }));
}

function removeModal(id) {
  useModalStore.setState(({ openIds }) => ({
    openIds: openIds.filter(openId => openId !== id),
  }));
}

/** Records that a modal is on screen, which lasts until its closing animation ends. */
export function useRegisterModal(isOnScreen) {
  const id = useId();
  useEffect(() => {
    if (!isOnScreen) {
      return undefined;
    }
    addModal(id);
    return () => removeModal(id);
  }, [id, isOnScreen]);
}

/**
 * For a modal that opens without a tap. Turns true once `isRequested` is true and
 * no other modal is on screen, and stays true for as long as `isRequested` does.
 */
export function useModalLock(isRequested) {
  const id = useId();
  const [hasLock, setHasLock] = useState(false);

  useEffect(() => {
    if (!isRequested) {
      return undefined;
    }
    function acquireIfFree() {
      if (useModalStore.getState().openIds.length === 0) {
        addModal(id);
        setHasLock(true);
      }
    }
    const unsubscribe = useModalStore.subscribe(acquireIfFree);
    acquireIfFree();
    return () => {
      unsubscribe();
      removeModal(id);
      setHasLock(false);
    };
  }, [id, isRequested]);

  return isRequested && hasLock;
}
