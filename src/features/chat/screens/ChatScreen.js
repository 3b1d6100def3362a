import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Screen, ScreenHeader, ScreenState } from '../../../components/common';
import { useLoader } from '../../../hooks/useLoader';
import { ChatHeader } from '../components/ChatHeader';
import { ClosedChat } from '../components/ClosedChat';
import { Conversation } from '../components/Conversation';
import { ConversationSkeleton } from '../components/ConversationSkeleton';
import { GroupTabs } from '../components/GroupTabs';
import { ChannelMenu } from '../components/sheets/ChannelMenu';
import { useSheet } from '../hooks/useSheet';
import { loadChannel } from '../store/channelActions';
import { useChannel } from '../store/useChannelsStore';

function Chat({ channelId }) {
  const navigation = useNavigation();
  const channel = useChannel(channelId);
  const request = useLoader(
    useCallback(() => loadChannel(channelId), [channelId]),
  );
  const menu = useSheet();

  // A block removes the chat while its menu is still open, and a closed chat can be reported.
  const [lastChannel, setLastChannel] = useState(channel);
  if (channel && channel !== lastChannel) {
    setLastChannel(channel);
  }

  return (
    <Screen>
      {channel ? (
        <KeyboardAvoidingView behavior="padding" style={styles.body}>
          <ChatHeader channel={channel} onOpenMenu={() => menu.open()} />
          {channel.kind === 'group' ? (
            <GroupTabs channel={channel} />
          ) : (
            <Conversation channel={channel} isReadOnly={false} />
          )}
        </KeyboardAvoidingView>
      ) : (
        <>
          <ScreenHeader />
          <ScreenState
            request={request}
            hasContent={false}
            skeleton={<ConversationSkeleton />}
            empty={<ClosedChat peer={lastChannel?.peer} />}
          />
        </>
      )}
      {lastChannel && (
        <ChannelMenu
          channel={lastChannel}
          visible={menu.isVisible}
          onClose={menu.close}
          onUnmatch={() => navigation.popTo('Tabs', { screen: 'Chats' })}
        />
      )}
    </Screen>
  );
}

export function ChatScreen() {
  const { channelId } = useRoute().params;
  // A notification can point the open screen at another chat.
  return <Chat key={channelId} channelId={channelId} />;
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
