import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionRows, Button } from '../../../components/common';

function getReportLabelKey({ messageId, planId }) {
  if (messageId) {
    return 'safety.reportMessage';
  }
  return planId ? 'safety.reportPlan' : 'safety.reportMember';
}

export function MenuStep({
  user,
  messageId,
  planId,
  actions,
  onAction,
  onReport,
  onBlock,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  return (
    <>
      {children}
      <View>
        <ActionRows actions={actions} onSelect={onAction} />
        {user && (
          <ActionRows
            actions={[
              {
                label: t(getReportLabelKey({ messageId, planId }), {
                  name: user.firstName,
                }),
                icon: 'flag-outline',
                destructive: true,
                onPress: onReport,
              },
              {
                label: t('safety.blockMember', { name: user.firstName }),
                icon: 'cancel',
                destructive: true,
                onPress: onBlock,
              },
            ]}
            onSelect={action => action.onPress()}
          />
        )}
      </View>
      <Button variant="outline" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}
