import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ART } from '../../../assets/art';
import {
  Badge,
  BottomSheet,
  Button,
  ErrorText,
  ListRow,
  SheetMessage,
  SheetRows,
} from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { useModalLock } from '../../../store/modalStore';
import { getErrorMessage } from '../../../utils/errors';
import { usePlansStore } from '../../plans/store/usePlansStore';
import { useSafetyStore } from '../store/useSafetyStore';

function SharedPlanRow({ plan }) {
  const { t } = useTranslation();
  const leavePlan = usePlansStore(state => state.leavePlan);
  const [hasLeft, setHasLeft] = useState(false);
  const { run, isPending, error } = useAction(
    async () => {
      await leavePlan(plan.id);
      setHasLeft(true);
    },
    { onError: null },
  );

  return (
    <View>
      <SheetRows>
        <ListRow
          icon="calendar-star-outline"
          title={plan.title}
          accessory={
            hasLeft ? (
              <Badge
                tone="neutral"
                icon="check"
                label={t('safety.sharedPlans.left')}
              />
            ) : (
              <Button
                variant="secondary"
                size="small"
                label={t('safety.sharedPlans.leave')}
                aria-label={t('safety.sharedPlans.leavePlan', {
                  title: plan.title,
                })}
                loading={isPending}
                onPress={run}
              />
            )
          }
        />
      </SheetRows>
      <ErrorText>{error && getErrorMessage(error)}</ErrorText>
    </View>
  );
}

/** An overlay, because a block often closes the screen on which it was made. */
export function SharedPlanNotice() {
  const { t } = useTranslation();
  const notice = useSafetyStore(state => state.sharedPlanNotice);
  const hasModalLock = useModalLock(notice !== null);
  const dismiss = useSafetyStore(state => state.dismissSharedPlanNotice);
  const [closedNotice, setClosedNotice] = useState(null);
  if (!hasModalLock) {
    return null;
  }

  const close = () => setClosedNotice(notice);
  const title = t('safety.sharedPlans.title', {
    count: notice.plans.length,
    name: notice.user.firstName,
  });
  return (
    <BottomSheet
      visible={closedNotice !== notice}
      onClose={close}
      onClosed={dismiss}
      label={title}
      footer={<Button label={t('common.done')} onPress={close} />}
    >
      <SheetMessage
        art={ART.calendar}
        title={title}
        message={t('safety.sharedPlans.message')}
      />
      <View>
        {notice.plans.map(plan => (
          <SharedPlanRow key={plan.id} plan={plan} />
        ))}
      </View>
    </BottomSheet>
  );
}
