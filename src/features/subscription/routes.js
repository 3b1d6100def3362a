import { PaywallScreen } from './screens/PaywallScreen';

export const routes = [
  {
    name: 'Paywall',
    component: PaywallScreen,
    path: 'premium',
    // Not a native modal: on iOS, a sheet or the Match modal cannot open while one is closing.
    options: { animation: 'slide_from_bottom' },
  },
];
