import { StyleSheet, View } from 'react-native';

import { SectionTitle } from '../../../components/common';
import { spacing } from '../../../constants/theme';

export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <SectionTitle>{title}</SectionTitle>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
