import { MatchModal } from './components/MatchModal';
import { DiscoverScreen } from './screens/DiscoverScreen';

export const routes = [
  { name: 'Discover', component: DiscoverScreen, isTab: true },
];

export const overlays = [MatchModal];
