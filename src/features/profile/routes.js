export const routes = [{ name: 'Profile', component: () => null, isTab: true }];
