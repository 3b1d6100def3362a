import { EmailCodeScreen } from './screens/EmailCodeScreen';
import { EmailScreen } from './screens/EmailScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

const stages = ['signedOut'];

export const routes = [
  { name: 'Welcome', component: WelcomeScreen, stages },
  { name: 'Email', component: EmailScreen, stages },
  { name: 'EmailCode', component: EmailCodeScreen, stages },
];
