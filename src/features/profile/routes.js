import { EditLocationScreen } from './screens/EditLocationScreen';
import { EditProfileScreen } from './screens/EditProfileScreen';
import { ProfilePreviewScreen } from './screens/ProfilePreviewScreen';
import { ProfileScreen } from './screens/ProfileScreen';

export const routes = [
  { name: 'Profile', component: ProfileScreen, isTab: true },
  { name: 'EditProfile', component: EditProfileScreen },
  { name: 'ProfilePreview', component: ProfilePreviewScreen },
  { name: 'EditLocation', component: EditLocationScreen },
];
