import { useUnreadTotal } from './hooks/useUnreadTotal';
import { ChatScreen } from './screens/ChatScreen';
import { ChatsScreen } from './screens/ChatsScreen';
import { PollFormScreen } from './screens/PollFormScreen';

export const routes = [
  {
    name: 'Chats',
    component: ChatsScreen,
    isTab: true,
    useBadgeCount: useUnreadTotal,
  },
  { name: 'Chat', component: ChatScreen, path: 'chats/:channelId' },
  { name: 'PollForm', component: PollFormScreen },
];
