import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HaloArt } from '../../../components/common';

const WINDOW_HEIGHT_RATIO = 0.26;

/** Art in the middle of the space that a short step leaves free. */
export function StepArt({ source }) {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.space}>
      <HaloArt source={source} size={height * WINDOW_HEIGHT_RATIO} />
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flexGrow: 1, justifyContent: 'center' },
});
