export const routes = [{ name: 'Welcome', component: () => null, stages: ['signedOut'] }];
