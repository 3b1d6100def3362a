export const routes = [{ name: 'Chats', component: () => null, isTab: true }];
