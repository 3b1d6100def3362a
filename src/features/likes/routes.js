import { LikesScreen } from './screens/LikesScreen';

export const routes = [{ name: 'Likes', component: LikesScreen, isTab: true }];
