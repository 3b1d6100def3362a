import { SharedPlanNotice } from './components/SharedPlanNotice';
import { WarningNotice } from './components/WarningNotice';
import { BlockedMembersScreen } from './screens/BlockedMembersScreen';
import { FormerMatchesScreen } from './screens/FormerMatchesScreen';
import { RestrictedScreen } from './screens/RestrictedScreen';
import { SafetyCentreScreen } from './screens/SafetyCentreScreen';

export const routes = [
  { name: 'Restricted', component: RestrictedScreen, stages: ['restricted'] },
  { name: 'SafetyCentre', component: SafetyCentreScreen, path: 'safety' },
  { name: 'BlockedMembers', component: BlockedMembersScreen },
  { name: 'FormerMatches', component: FormerMatchesScreen },
];

export const overlays = [WarningNotice, SharedPlanNotice];
