import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../../components/common';
import { spacing } from '../../../../constants/theme';
import { useCurrentUser } from '../../../../store/sessionStore';
import { Quote } from '../Quote';

export function ReplyPreview({ quote, onCancel }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const name = quote.senderName ?? t('common.deletedMember');
  return (
    <View style={styles.row}>
      <Quote
        quote={quote}
        heading={
          quote.senderId === user.id
            ? t('chat.composer.replyingToSelf')
            : t('chat.composer.replyingTo', { name })
        }
      />
      <IconButton
        variant="plain"
        icon="close"
        label={t('chat.composer.cancelReply')}
        onPress={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: spacing.sm,
  },
});
