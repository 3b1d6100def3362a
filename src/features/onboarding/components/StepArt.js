import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { HaloArt } from '../../../components/common';
import { sizes } from '../../../constants/theme';

const MAX_SIZE = 220;

/** Art that fits the space which a short step leaves free, and never makes it scroll. */
export function StepArt({ source }) {
  const [freeHeight, setFreeHeight] = useState(0);
  return (
    <View
      onLayout={event => setFreeHeight(event.nativeEvent.layout.height)}
      style={styles.space}
    >
      {freeHeight >= sizes.art && (
        <View style={[StyleSheet.absoluteFill, styles.center]}>
          <HaloArt source={source} size={Math.min(MAX_SIZE, freeHeight)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flexGrow: 1 },
  center: { justifyContent: 'center' },
});
