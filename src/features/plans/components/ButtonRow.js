import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/common';
import { spacing } from '../../../constants/theme';

/** Small buttons side by side, which stack when their labels do not fit. */
export function ButtonRow({ buttons }) {
  return (
    <View style={styles.row}>
      {buttons.map(({ style, ...button }) => (
        <Button
          key={button.label}
          size="small"
          style={[styles.button, style]}
          {...button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.ms },
});
