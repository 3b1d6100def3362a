import { useState } from 'react';

import { useCurrentUser } from '../../../store/sessionStore';

/** `runIfVerified(action)` opens the VerificationSheet of `sheetProps` for a member in review. */
export function useVerificationGate() {
  const isVerified = useCurrentUser().state === 'verified';
  const [visible, setVisible] = useState(false);
  return {
    runIfVerified: action => (isVerified ? action() : setVisible(true)),
    sheetProps: { visible, onClose: () => setVisible(false) },
  };
}
