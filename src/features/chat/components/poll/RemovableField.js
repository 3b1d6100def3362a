import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../../components/common';
import { spacing } from '../../../../constants/theme';

/** A labelled field with a remove button beside its box, if `onRemove` is given. */
export function RemovableField({ removeLabel, onRemove, children }) {
  return (
    <View style={styles.row}>
      <View style={styles.field}>{children}</View>
      {onRemove && (
        <IconButton
          variant="plain"
          icon="close"
          label={removeLabel}
          onPress={onRemove}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  field: { flex: 1 },
  button: { marginTop: spacing.xl, marginEnd: -spacing.ms },
});
