import { MatchModal } from './components/MatchModal';
import { DiscoverScreen } from './screens/DiscoverScreen';
import { MemberProfileScreen } from './screens/MemberProfileScreen';

export const routes = [
  { name: 'Discover', component: DiscoverScreen, isTab: true },
  { name: 'MemberProfile', component: MemberProfileScreen },
];

export const overlays = [MatchModal];
