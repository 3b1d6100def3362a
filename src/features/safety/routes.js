export const routes = [
  { name: 'Restricted', component: () => null, stages: ['restricted'] },
];
