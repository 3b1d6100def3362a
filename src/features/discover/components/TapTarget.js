import { useRef } from 'react';
import { Pressable } from 'react-native';

import { DRAG_START_DISTANCE } from '../swipeGesture';

/** A button on a draggable card. It moves with the finger, so a drag could end as a press. */
export function TapTarget({ onPress, ...props }) {
  const startXRef = useRef(null);

  function handlePress({ nativeEvent }) {
    const distance =
      startXRef.current === null
        ? 0
        : Math.abs(nativeEvent.pageX - startXRef.current);
    startXRef.current = null;
    if (distance > DRAG_START_DISTANCE) return;
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPressIn={({ nativeEvent }) => {
        startXRef.current = nativeEvent.pageX;
      }}
      onPress={handlePress}
      {...props}
    />
  );
}
