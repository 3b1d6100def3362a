import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';

/** Offsets the padding of list rows, so that they align with a sheet's title. */
export function SheetRows(props) {
  return <View style={styles.rows} {...props} />;
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.md },
});
