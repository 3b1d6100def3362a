import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Screen,
  ScreenHeader,
  ScreenState,
  SearchField,
  SegmentedControl,
  SkeletonList,
} from '../../../components/common';
import { createStyles, spacing } from '../../../constants/theme';
import { useLoader } from '../../../hooks/useLoader';
import { useCurrentUser } from '../../../store/sessionStore';
import { NotificationBanner } from '../../notifications/components/NotificationBanner';
import { ChannelRow } from '../components/list/ChannelRow';
import { EmptyChats } from '../components/list/EmptyChats';
import { NewFriends } from '../components/list/NewFriends';
import { ChannelMenu } from '../components/sheets/ChannelMenu';
import { useSheet } from '../hooks/useSheet';
import { isNewFriend, matchesQuery, sortByActivity } from '../model/channel';
import { loadChannels } from '../store/channelActions';
import { useChannelsStore } from '../store/useChannelsStore';

// A chat that moves to the top must come into view, not hold the scroll position.
const NO_SCROLL_ANCHOR = { disabled: true };

export function ChatsScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const request = useLoader(loadChannels);
  const channelsById = useChannelsStore(state => state.channelsById);
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState('all');
  const menu = useSheet();

  const channels = useMemo(
    () => sortByActivity(Object.values(channelsById)),
    [channelsById],
  );
  const isSearching = query.trim() !== '';
  const newFriends = channels.filter(isNewFriend);
  const listedChannels = channels.filter(channel =>
    isSearching
      ? matchesQuery(channel, query)
      : !isNewFriend(channel) && (kind === 'all' || channel.kind === kind),
  );

  const openChat = useCallback(
    channelId => navigation.navigate('Chat', { channelId }),
    [navigation],
  );

  const listHeader = !isSearching && (
    <View style={styles.listHeader}>
      <NotificationBanner style={styles.inset} />
      {newFriends.length > 0 && (
        <NewFriends channels={newFriends} onOpen={openChat} />
      )}
      <SegmentedControl
        options={[
          { value: 'all', label: t('chat.list.all') },
          { value: 'direct', label: t('chat.list.friends') },
          { value: 'group', label: t('chat.list.groups') },
        ]}
        value={kind}
        onChange={setKind}
        style={styles.inset}
      />
    </View>
  );
  const emptyFilterReason = kind === 'group' ? 'group' : 'direct';

  return (
    <Screen edges={['top']}>
      <ScreenHeader large title={t('tabs.chats')} />
      <ScreenState
        request={request}
        hasContent={channels.length > 0}
        skeleton={<SkeletonList />}
        empty={
          <>
            <NotificationBanner style={styles.inset} />
            <EmptyChats
              reason={user.state === 'verified' ? 'all' : 'unverified'}
            />
          </>
        }
      >
        <SearchField
          label={t('common.search')}
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
        <FlashList
          data={listedChannels}
          keyExtractor={channel => channel.id}
          renderItem={({ item }) => (
            <ChannelRow
              channel={item}
              onOpen={openChat}
              onOpenMenu={menu.open}
            />
          )}
          ListHeaderComponent={listHeader || null}
          ListEmptyComponent={
            <EmptyChats reason={isSearching ? 'search' : emptyFilterReason} />
          }
          maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
          refreshing={request.isRefreshing}
          onRefresh={request.refresh}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      </ScreenState>
      {menu.subject && (
        <ChannelMenu
          channel={menu.subject}
          visible={menu.isVisible}
          onClose={menu.close}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  search: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
  listHeader: { gap: spacing.ms, paddingVertical: spacing.sm },
  inset: { marginHorizontal: spacing.md },
  list: { paddingBottom: spacing.md },
}));
