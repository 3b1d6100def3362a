import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Button, Text } from '../../../../components/common';
import { createStyles, spacing } from '../../../../constants/theme';
import { useAction } from '../../../../hooks/useAction';
import { formatDateTime, joinDetails } from '../../../../i18n/format';
import { useServices } from '../../../../services/ServicesContext';
import { useCurrentUser } from '../../../../store/sessionStore';
import { showError } from '../../../../store/snackbarStore';
import { usePlansStore } from '../../../plans/store/usePlansStore';
import { useDeadline } from '../../hooks/useDeadline';
import { getSenderName } from '../../model/messageText';
import { countVotes } from '../../model/poll';
import { castVote } from '../../store/editActions';
import { useChannelsStore } from '../../store/useChannelsStore';
import { MessageCard } from './MessageCard';
import { PollOption } from './PollOption';

const TOPIC_ICONS = {
  general: 'poll',
  time: 'clock-outline',
  spot: 'map-marker-outline',
};

function ApplyPollButton({ planId, poll }) {
  const { t } = useTranslation();
  const { run, isPending } = useAction(() =>
    usePlansStore.getState().applyPlanPoll({ planId, pollId: poll.id }),
  );
  return (
    <Button
      variant="secondary"
      size="small"
      label={t(`chat.poll.apply.${poll.topic}`)}
      loading={isPending}
      onPress={() => run()}
    />
  );
}

export function PollCard({ message, label, isOwn, isReadOnly }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();
  const { id: userId } = useCurrentUser();
  const { poll } = message;
  const hostedPlanId = useChannelsStore(state => {
    const plan = state.channelsById[message.channelId]?.plan;
    return plan?.hostId === userId ? plan.id : null;
  });
  const isApplied = poll.appliedIndex !== null;
  const isClosed = useDeadline(poll.closesAt) || isApplied;
  const voteCount = countVotes(poll);
  const canApply =
    hostedPlanId !== null &&
    poll.topic !== 'general' &&
    voteCount > 0 &&
    !isApplied &&
    !isReadOnly;

  function voteForOption(optionIndex) {
    haptics.playSelection();
    castVote(message, optionIndex).catch(error => showError(error));
  }

  const closingText = isClosed
    ? t('chat.poll.closed')
    : poll.closesAt &&
      t('chat.poll.closesAt', { time: formatDateTime(poll.closesAt) });

  return (
    <MessageCard
      message={message}
      label={label}
      icon={TOPIC_ICONS[poll.topic]}
      heading={
        isOwn
          ? t('chat.poll.ownTitle')
          : t('chat.poll.namedTitle', { name: getSenderName(message) })
      }
      title={poll.question}
    >
      <View role="radiogroup" aria-label={poll.question} style={styles.options}>
        {poll.options.map((option, index) => (
          <PollOption
            key={index}
            option={option}
            share={voteCount > 0 ? option.voteCount / voteCount : 0}
            isSelected={option.voterIds.includes(userId)}
            isApplied={index === poll.appliedIndex}
            disabled={isClosed || isReadOnly || Boolean(message.outboxEntry)}
            onPress={() => voteForOption(index)}
          />
        ))}
      </View>
      <Text variant="caption" color="textSecondary" style={styles.footer}>
        {joinDetails([
          t('chat.poll.voteCount', { count: voteCount }),
          closingText,
        ])}
      </Text>
      {canApply && (
        <ApplyPollButton key={poll.id} planId={hostedPlanId} poll={poll} />
      )}
      {isApplied && (
        <Badge
          tone="success"
          icon="check"
          label={t(`chat.poll.applied.${poll.topic}`)}
        />
      )}
    </MessageCard>
  );
}

const useStyles = createStyles(() => ({
  options: { gap: spacing.sm },
  footer: { paddingHorizontal: spacing.xxs },
}));
