import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ListRow } from './ListRow';
import { SheetRows } from './SheetRows';

/** An action's `onPress` runs after the sheet has closed, so it may open another. */
export function ActionSheet({ visible, onClose, title, actions, children }) {
  const { t } = useTranslation();
  const selectedAction = useRef(null);

  function runSelectedAction() {
    const action = selectedAction.current;
    selectedAction.current = null;
    action?.onPress();
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      onClosed={runSelectedAction}
      title={title}
      label={title ?? t('common.more')}
      footer={
        <Button
          variant="outline"
          label={t('common.cancel')}
          onPress={onClose}
        />
      }
    >
      {children}
      <SheetRows>
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            destructive={action.destructive}
            trailing={null}
            onPress={() => {
              selectedAction.current = action;
              onClose();
            }}
          />
        ))}
      </SheetRows>
    </BottomSheet>
  );
}
