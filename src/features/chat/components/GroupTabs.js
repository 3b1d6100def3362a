import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '../../../components/common';
import { createStyles, sizes, spacing } from '../../../constants/theme';
import { useLoader } from '../../../hooks/useLoader';
import { formatNumber, joinDetails } from '../../../i18n/format';
import { subscribe } from '../../../services/realtime';
import { logError } from '../../../utils/logger';
import { useDeadline } from '../hooks/useDeadline';
import { selectGroup, useGroupsStore } from '../store/useGroupsStore';
import { Conversation } from './Conversation';
import { Playlist } from './Playlist';

function usePlaylistRequest(channelId) {
  const request = useLoader(
    useCallback(
      () => useGroupsStore.getState().loadPlaylist(channelId),
      [channelId],
    ),
  );
  const { reload } = request;
  useEffect(() => {
    const stopFunctions = [
      subscribe(
        'playlist_update',
        event => event.channelId === channelId && reload(),
      ),
      subscribe('connected', reload),
      subscribe('user_unavailable', reload),
    ];
    return () => stopFunctions.forEach(stop => stop());
  }, [channelId, reload]);
  return request;
}

/** The body of a group chat: its conversation and its playlist. */
export function GroupTabs({ channel }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id: channelId, memberCount } = channel;
  const [tab, setTab] = useState('chat');
  const isReadOnly = useDeadline(channel.readOnlyAt);
  const songs = useGroupsStore(state => selectGroup(state, channelId).playlist);
  const playlistRequest = usePlaylistRequest(channelId);

  useEffect(() => {
    useGroupsStore.getState().loadMembers(channelId).catch(logError);
  }, [channelId, memberCount]);

  const playlistLabel = joinDetails([
    t('chat.header.playlistTab'),
    songs.length > 0 && formatNumber(songs.length),
  ]);

  return (
    <>
      <View style={styles.tabs}>
        <SegmentedControl
          options={[
            { value: 'chat', label: t('chat.header.chatTab') },
            { value: 'playlist', label: playlistLabel },
          ]}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'chat' ? (
        <Conversation channel={channel} isReadOnly={isReadOnly} />
      ) : (
        <Playlist
          channel={channel}
          songs={songs}
          request={playlistRequest}
          isReadOnly={isReadOnly}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tabs: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.divider,
  },
}));
