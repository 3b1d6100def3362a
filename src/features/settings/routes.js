import { ALL_STAGES, SIGNED_IN_STAGES } from '../../navigation/stages';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { DocumentScreen } from './screens/DocumentScreen';
import { LanguageScreen } from './screens/LanguageScreen';
import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export const routes = [
  {
    name: 'Settings',
    component: SettingsScreen,
    stages: SIGNED_IN_STAGES,
    path: 'settings',
  },
  { name: 'Language', component: LanguageScreen, stages: ALL_STAGES },
  { name: 'NotificationSettings', component: NotificationSettingsScreen },
  { name: 'Document', component: DocumentScreen, stages: ALL_STAGES },
  {
    name: 'DeleteAccount',
    component: DeleteAccountScreen,
    stages: SIGNED_IN_STAGES,
  },
];
