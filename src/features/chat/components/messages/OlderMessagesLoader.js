import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Spinner } from '../../../../components/common';
import { sizes, spacing } from '../../../../constants/theme';

/** The state of the older page. It keeps its height at the start of the chat, so that no message moves. */
export function OlderMessagesLoader({ hasOlder, request }) {
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      {hasOlder && request.isPending && <Spinner />}
      {hasOlder && !request.isPending && (
        <Button
          variant="text"
          size="small"
          label={t('chat.history.loadOlder')}
          onPress={() => request.run()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
