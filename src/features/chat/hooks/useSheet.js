import { useCallback, useState } from 'react';

/** A sheet's visibility and its subject, which stays set during the closing animation. */
export function useSheet() {
  const [state, setState] = useState({ isVisible: false, subject: null });
  const open = useCallback(
    subject => setState({ isVisible: true, subject }),
    [],
  );
  const close = useCallback(
    () => setState(current => ({ ...current, isVisible: false })),
    [],
  );
  return { ...state, open, close };
}
