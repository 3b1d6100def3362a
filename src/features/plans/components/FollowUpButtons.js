import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from './ButtonRow';

export function FollowUpButtons({ planId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ButtonRow
      buttons={[
        {
          label: t('plans.people.title'),
          icon: 'hand-wave-outline',
          variant: 'secondary',
          onPress: () => navigation.navigate('PeopleYouMet', { planId }),
        },
        {
          label: t('plans.actions.planAgain'),
          icon: 'calendar-refresh-outline',
          variant: 'secondary',
          onPress: () =>
            navigation.navigate('PlanForm', { copyPlanId: planId }),
        },
      ]}
    />
  );
}
