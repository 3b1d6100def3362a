export const routes = [{ name: 'Plans', component: () => null, isTab: true }];
