import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { subscribe } from '../../../services/realtime';

/** Calls `reload` for each of `eventTypes` while the screen has focus. Both must be stable. */
export function useReloadOnEvents(eventTypes, reload) {
  useFocusEffect(
    useCallback(() => {
      const unsubscribeFunctions = eventTypes.map(type =>
        subscribe(type, () => reload()),
      );
      return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    }, [eventTypes, reload]),
  );
}
