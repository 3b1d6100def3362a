import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, Screen } from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

/** The state of a submitted verification, above its one action. */
export function VerificationStatus({ header, action, ...content }) {
  useAnnouncement(content.title);
  return (
    <Screen>
      {header}
      <EmptyState {...content} />
      <View style={styles.footer}>
        <Button {...action} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: spacing.ms, paddingHorizontal: spacing.lg },
});
