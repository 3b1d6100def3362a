import { useTranslation } from 'react-i18next';

import { createStyles } from '../../../../constants/theme';
import { formatTime, joinDetails } from '../../../../i18n/format';
import { PlanCardLoader } from '../../../plans/components/PlanCardLoader';
import { getSenderName, summarizeMessage } from '../../model/messageText';
import { IceBreakerCard } from './IceBreakerCard';
import { MessagePressable } from './MessagePressable';
import { PhotoBubble } from './PhotoBubble';
import { PollCard } from './PollCard';
import { RemovedBubble } from './RemovedBubble';
import { SpotCard } from './SpotCard';
import { TextBubble } from './TextBubble';
import { useBubbleStyle } from './useBubbleStyle';
import { VoiceBubble } from './VoiceBubble';

function PlanMessage({ message }) {
  const styles = useStyles();
  return (
    <MessagePressable message={message} style={styles.plan}>
      <PlanCardLoader key={message.plan.id} planId={message.plan.id} />
    </MessagePressable>
  );
}

const COMPONENTS_BY_KIND = {
  text: TextBubble,
  photo: PhotoBubble,
  voice: VoiceBubble,
  poll: PollCard,
  spot: SpotCard,
  ice_breaker: IceBreakerCard,
  plan: PlanMessage,
};

/** The bubble or card for the message's kind. A kind from a newer server shows nothing. */
export function MessageContent({
  message,
  isOwn,
  isFirstInCluster,
  isReadOnly,
}) {
  const { t } = useTranslation();
  const bubbleStyle = useBubbleStyle({ isOwn, isFirstInCluster });
  const Content = message.isRemoved
    ? RemovedBubble
    : COMPONENTS_BY_KIND[message.kind];
  if (!Content) {
    return null;
  }
  const text = summarizeMessage(message);
  const label = joinDetails([
    isOwn
      ? t('chat.preview.own', { text })
      : t('chat.preview.named', { name: getSenderName(message), text }),
    formatTime(message.createdAt),
  ]);
  return (
    <Content
      message={message}
      label={label}
      isOwn={isOwn}
      isReadOnly={isReadOnly}
      bubbleStyle={bubbleStyle}
    />
  );
}

const useStyles = createStyles(() => ({
  plan: { flex: 1 },
}));
