import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Icon,
  IconButton,
  ScreenHeader,
  Text,
  Touchable,
} from '../../../components/common';
import { createStyles, radius, sizes, spacing } from '../../../constants/theme';
import { useTypingLabel } from '../hooks/useTypingLabel';
import { getChannelTitle } from '../model/channel';
import { describeGroup } from '../model/channelText';
import { ChannelAvatar } from './ChannelAvatar';

const MAX_FONT_SCALE = 1.4;

export function ChatHeader({ channel, onOpenMenu }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const typingLabel = useTypingLabel(channel);
  const { peer, plan } = channel;
  const subtitle = typingLabel ?? (plan && describeGroup(channel));

  function openDetails() {
    if (peer) {
      navigation.navigate('MemberProfile', { userId: peer.id });
    } else {
      navigation.navigate('PlanDetail', { planId: plan.id });
    }
  }

  return (
    <ScreenHeader
      style={[styles.header, peer && styles.divided]}
      trailing={
        <IconButton
          variant="plain"
          icon="dots-vertical"
          label={t('chat.header.menu')}
          onPress={onOpenMenu}
          style={styles.menuButton}
        />
      }
    >
      <Touchable onPress={openDetails} style={styles.details}>
        <ChannelAvatar channel={channel} size={sizes.avatarSm} />
        <View style={styles.lines}>
          <View style={styles.titleLine}>
            <Text
              variant="item"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.title}
            >
              {getChannelTitle(channel)}
            </Text>
            {channel.isMuted && (
              <Icon
                name="bell-off-outline"
                size={sizes.iconXs}
                color="textSecondary"
                label={t('chat.list.muted')}
              />
            )}
          </View>
          {Boolean(subtitle) && (
            <Text
              variant="caption"
              color={typingLabel ? 'primary' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {subtitle}
            </Text>
          )}
        </View>
      </Touchable>
    </ScreenHeader>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { paddingEnd: spacing.xs },
  divided: {
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.divider,
  },
  menuButton: { marginStart: -spacing.ms },
  details: {
    minHeight: sizes.headerButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    borderRadius: radius.sm,
  },
  lines: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
}));
