export const routes = [{ name: 'Likes', component: () => null, isTab: true }];
