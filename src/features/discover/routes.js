export const routes = [{ name: 'Discover', component: () => null, isTab: true }];
