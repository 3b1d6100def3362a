import { StyleSheet, View } from 'react-native';

import { SectionTitle, Text } from '../../../components/common';
import { spacing } from '../../../constants/theme';

export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <SectionTitle>{title}</SectionTitle>
      {children}
    </View>
  );
}

/** A section whose title matches the labels of the text fields around it. */
export function FormSection({ title, children }) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="smallStrong">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
