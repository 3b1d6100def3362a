import { StyleSheet, View } from 'react-native';

import {
  Button,
  EmptyState,
  Screen,
  ScrollEdge,
  useScrollEdges,
} from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

/** The state of a submitted verification, above its one action. */
export function VerificationStatus({ header, action, ...content }) {
  const { isOverflowing, scrollProps } = useScrollEdges();
  useAnnouncement(content.title);
  return (
    <Screen>
      {header}
      <EmptyState {...content} scrollProps={scrollProps} />
      <ScrollEdge isVisible={isOverflowing} />
      <View style={styles.footer}>
        <Button {...action} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: spacing.ms, paddingHorizontal: spacing.lg },
});
