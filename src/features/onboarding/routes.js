import { OnboardingScreen } from './screens/OnboardingScreen';
import { VerificationScreen } from './screens/VerificationScreen';

export const routes = [
  {
    name: 'Onboarding',
    component: OnboardingScreen,
    stages: ['onboarding'],
    // A resumed step is replaced only by the step before it.
    options: { animationTypeForReplace: 'pop' },
  },
  {
    name: 'Verification',
    component: VerificationScreen,
    stages: ['onboarding', 'rejected', 'member'],
    survivesStageChange: true,
  },
];
