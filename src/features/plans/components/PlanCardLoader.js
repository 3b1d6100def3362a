import { useTranslation } from 'react-i18next';

import { Banner, Skeleton } from '../../../components/common';
import { radius, sizes } from '../../../constants/theme';
import { getErrorMessage } from '../../../utils/errors';
import { usePlan } from '../hooks/usePlan';
import { PlanCard } from './PlanCard';

/** The card of a Plan that a chat message refers to by id. */
export function PlanCardLoader({ planId }) {
  const { t } = useTranslation();
  const { plan, request } = usePlan(planId);

  if (plan) {
    return <PlanCard compact plan={plan} />;
  }
  if (request.isLoading) {
    return <Skeleton height={sizes.avatarXl} borderRadius={radius.lg} />;
  }
  return (
    <Banner
      tone="neutral"
      icon="calendar-remove-outline"
      message={
        request.error
          ? getErrorMessage(request.error)
          : t('plans.unavailable.title')
      }
      action={
        request.error && { label: t('common.retry'), onPress: request.reload }
      }
    />
  );
}
