import { useTranslation } from 'react-i18next';

import { Touchable } from '../../../../components/common';
import {
  createStyles,
  radius,
  sizes,
  spacing,
} from '../../../../constants/theme';
import { useCurrentUser } from '../../../../store/sessionStore';
import { summarizeQuote } from '../../model/messageText';
import { Quote } from '../Quote';
import { useMessageActions } from './MessageActionsContext';

export function ReplyQuote({ quote }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scrollToQuote } = useMessageActions();
  const user = useCurrentUser();
  const name = quote.senderName ?? t('common.deletedMember');
  return (
    <Touchable
      aria-label={t('chat.message.quote', {
        name,
        text: summarizeQuote(quote),
      })}
      onPress={() => scrollToQuote(quote)}
      style={styles.quote}
    >
      <Quote
        quote={quote}
        heading={quote.senderId === user.id ? t('common.you') : name}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  quote: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    marginBottom: spacing.xxs,
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: sizes.border,
    borderColor: colors.divider,
  },
}));
