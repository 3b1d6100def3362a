import { useTranslation } from 'react-i18next';

import { Button, ListRow, SheetRows } from '../../../components/common';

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
      <SheetRows>
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            destructive={action.destructive}
            trailing={null}
            onPress={() => onAction(action)}
          />
        ))}
        {user && (
          <>
            <ListRow
              destructive
              icon="flag-outline"
              title={t(getReportLabelKey({ messageId, planId }), {
                name: user.firstName,
              })}
              trailing={null}
              onPress={onReport}
            />
            <ListRow
              destructive
              icon="cancel"
              title={t('safety.blockMember', { name: user.firstName })}
              trailing={null}
              onPress={onBlock}
            />
          </>
        )}
      </SheetRows>
      <Button variant="outline" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}
