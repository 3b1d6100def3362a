import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

export function UnsavedChangesGuard({ isDirty }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [preventedAction, setPreventedAction] = useState(null);
  const confirmedAction = useRef(null);

  usePreventRemove(isDirty, ({ data }) => setPreventedAction(data.action));

  return (
    <ConfirmSheet
      destructive
      visible={preventedAction !== null}
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      cancelLabel={t('unsavedChanges.keepEditing')}
      onConfirm={() => {
        confirmedAction.current = preventedAction;
      }}
      onClose={() => setPreventedAction(null)}
      onClosed={() =>
        confirmedAction.current && navigation.dispatch(confirmedAction.current)
      }
    />
  );
}
