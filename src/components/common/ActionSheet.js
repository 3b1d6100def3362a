import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRows } from './ActionRows';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

/** An action's `onPress` runs after the sheet has closed, so it may open another. */
export function ActionSheet({ visible, onClose, title, actions, children }) {
  const { t } = useTranslation();
  const selectedAction = useRef(null);

  function selectAction(action) {
    selectedAction.current = action;
    onClose();
  }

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
      <ActionRows actions={actions} onSelect={selectAction} />
    </BottomSheet>
  );
}
