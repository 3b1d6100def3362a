import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/common';
import { sizes, spacing } from '../../../constants/theme';
import { useLoader } from '../../../hooks/useLoader';
import { formatDate } from '../../../i18n/format';
import { InterestChips } from '../../profile/components/InterestChips';
import { describeGroup } from '../model/channelText';
import { useSharedInterestsStore } from '../store/useSharedInterestsStore';
import { ChannelAvatar } from './ChannelAvatar';

const MAX_INTEREST_COUNT = 4;

/** Something to talk about. The chat works without it, so a failed request shows nothing. */
function SharedInterests({ userId }) {
  const { t } = useTranslation();
  const interests = useSharedInterestsStore(
    state => state.interestsByUserId[userId],
  );
  useLoader(
    useCallback(
      () => useSharedInterestsStore.getState().loadInterests(userId),
      [userId],
    ),
  );

  if (!interests?.length) {
    return null;
  }
  return (
    <View style={styles.interests}>
      <Text variant="overline" color="textSecondary" align="center">
        {t('profile.details.sharedInterests')}
      </Text>
      <InterestChips
        interests={interests.slice(0, MAX_INTEREST_COUNT)}
        variant="outline"
        style={styles.chips}
      />
    </View>
  );
}

/** Whom a chat is with: above its first message, or alone while it has none. */
export function ChatIntro({ channel, title }) {
  const { t } = useTranslation();
  const { peer, createdAt } = channel;
  return (
    <View style={styles.intro}>
      <ChannelAvatar channel={channel} size={sizes.avatarLg} />
      <Text
        role="heading"
        variant="subheading"
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
      <Text variant="small" color="textSecondary" align="center">
        {peer
          ? t('chat.history.friendsSince', { date: formatDate(createdAt) })
          : describeGroup(channel)}
      </Text>
      {peer && <SharedInterests userId={peer.id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { marginTop: spacing.sm },
  interests: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
  chips: { justifyContent: 'center' },
});
