import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ART } from '../../../../assets/art';
import { ActionSheet, ConfirmSheet, Text } from '../../../../components/common';
import { sizes, spacing } from '../../../../constants/theme';
import { useAction } from '../../../../hooks/useAction';
import { SafetySheet } from '../../../safety/components/SafetySheet';
import { useSheet } from '../../hooks/useSheet';
import { getChannelTitle } from '../../model/channel';
import { setChannelMuted, unmatchPeer } from '../../store/channelActions';
import { ChannelAvatar } from '../ChannelAvatar';
import { MembersSheet } from './MembersSheet';

function MenuHeader({ channel }) {
  return (
    <View style={styles.header}>
      <ChannelAvatar channel={channel} size={sizes.avatar} />
      <Text
        role="heading"
        variant="subheading"
        numberOfLines={2}
        style={styles.title}
      >
        {getChannelTitle(channel)}
      </Text>
    </View>
  );
}

function useMuteAction({ id, isMuted }) {
  const { t } = useTranslation();
  const { run } = useAction(() => setChannelMuted(id, !isMuted));
  return {
    label: isMuted ? t('chat.menu.unmute') : t('chat.menu.mute'),
    icon: isMuted ? 'bell-outline' : 'bell-off-outline',
    onPress: run,
  };
}

function DirectMenu({ channel, visible, onClose, onUnmatch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const muteAction = useMuteAction(channel);
  const unmatchSheet = useSheet();
  const { peer } = channel;

  async function confirmUnmatch() {
    await unmatchPeer(channel);
    onUnmatch?.();
  }

  return (
    <>
      <SafetySheet
        visible={visible}
        onClose={onClose}
        user={peer}
        actions={[
          {
            label: t('chat.menu.viewProfile'),
            icon: 'account-outline',
            onPress: () =>
              navigation.navigate('MemberProfile', { userId: peer.id }),
          },
          muteAction,
          {
            label: t('chat.menu.unmatch'),
            icon: 'account-minus-outline',
            onPress: unmatchSheet.open,
          },
        ]}
      >
        <MenuHeader channel={channel} />
      </SafetySheet>
      <ConfirmSheet
        visible={unmatchSheet.isVisible}
        onClose={unmatchSheet.close}
        art={ART.door}
        title={t('chat.menu.unmatchTitle', { name: peer.firstName })}
        message={t('chat.menu.unmatchMessage')}
        confirmLabel={t('chat.menu.unmatch')}
        destructive
        onConfirm={confirmUnmatch}
      />
    </>
  );
}

function GroupMenu({ channel, visible, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const muteAction = useMuteAction(channel);
  const membersSheet = useSheet();
  const { plan } = channel;

  return (
    <>
      <ActionSheet
        visible={visible}
        onClose={onClose}
        actions={[
          {
            label: plan.startsAt
              ? t('chat.menu.viewPlan')
              : t('chat.menu.viewGroup'),
            icon: 'calendar-star',
            onPress: () =>
              navigation.navigate('PlanDetail', { planId: plan.id }),
          },
          {
            label: t('chat.menu.members'),
            icon: 'account-group-outline',
            onPress: membersSheet.open,
          },
          muteAction,
        ]}
      >
        <MenuHeader channel={channel} />
      </ActionSheet>
      <MembersSheet
        channelId={channel.id}
        visible={membersSheet.isVisible}
        onClose={membersSheet.close}
      />
    </>
  );
}

/** A chat's options, from its header or from a long press in Chats. */
export function ChannelMenu(props) {
  return props.channel.kind === 'direct' ? (
    <DirectMenu {...props} />
  ) : (
    <GroupMenu {...props} />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  title: { flex: 1 },
});
