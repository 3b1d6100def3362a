export const TABS = [
  {
    name: 'Discover',
    path: 'discover',
    labelKey: 'tabs.discover',
    icon: 'cards-outline',
    activeIcon: 'cards',
  },
  {
    name: 'Likes',
    path: 'likes',
    labelKey: 'tabs.likes',
    icon: 'hand-wave-outline',
    activeIcon: 'hand-wave',
  },
  {
    name: 'Plans',
    path: 'plans',
    labelKey: 'tabs.plans',
    icon: 'calendar-star-outline',
    activeIcon: 'calendar-star',
  },
  {
    name: 'Chats',
    path: 'chats',
    labelKey: 'tabs.chats',
    icon: 'chat-outline',
    activeIcon: 'chat',
  },
  {
    name: 'Profile',
    path: 'profile',
    labelKey: 'tabs.profile',
    icon: 'account-outline',
    activeIcon: 'account',
  },
];
