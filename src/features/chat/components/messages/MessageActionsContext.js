import { createContext, useContext } from 'react';

/**
 * What a row can ask of its list. The value never changes, so that it re-renders no row.
 * @type {React.Context<{
 *   openMenu: (message: object) => void,
 *   openPhoto: (message: object) => void,
 *   startReply: (message: object) => void,
 *   scrollToQuote: (quote: object) => void,
 * }>}
 */
export const MessageActionsContext = createContext(null);

export function useMessageActions() {
  return useContext(MessageActionsContext);
}
