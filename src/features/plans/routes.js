import { MyPlansScreen } from './screens/MyPlansScreen';
import { PeopleYouMetScreen } from './screens/PeopleYouMetScreen';
import { PlanDetailScreen } from './screens/PlanDetailScreen';
import { PlanFormScreen } from './screens/PlanFormScreen';
import { PlansScreen } from './screens/PlansScreen';

export const routes = [
  { name: 'Plans', component: PlansScreen, isTab: true },
  { name: 'PlanDetail', component: PlanDetailScreen, path: 'plans/:planId' },
  { name: 'PlanForm', component: PlanFormScreen },
  { name: 'MyPlans', component: MyPlansScreen, path: 'my-plans' },
  { name: 'PeopleYouMet', component: PeopleYouMetScreen },
];
