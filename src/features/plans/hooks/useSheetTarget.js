import { useState } from 'react';

/** The state of a sheet about one item. `target` outlasts `close`, for the closing animation. */
export function useSheetTarget() {
  const [state, setState] = useState({ target: null, visible: false });
  return {
    ...state,
    open: target => setState({ target, visible: true }),
    close: () => setState(current => ({ ...current, visible: false })),
  };
}
