import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { getErrorMessage } from '../../utils/errors';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { SheetMessage } from './SheetMessage';

/** Stays open while `onConfirm` runs, and if it fails. */
export function ConfirmSheet({
  visible,
  onClose,
  onClosed,
  title,
  message,
  art,
  confirmLabel,
  cancelLabel,
  destructive = false,
  onConfirm,
  children,
}) {
  const { t } = useTranslation();
  const { run, isPending, error, clearError } = useAction(
    async () => {
      await onConfirm();
      onClose();
    },
    { onError: null },
  );

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      onClosed={() => {
        clearError();
        onClosed?.();
      }}
      label={title}
      dismissible={!isPending}
      footer={
        <>
          <ErrorText align="center">
            {error && getErrorMessage(error)}
          </ErrorText>
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            loading={isPending}
            onPress={run}
          />
          <Button
            variant="outline"
            label={cancelLabel ?? t('common.cancel')}
            disabled={isPending}
            onPress={onClose}
          />
        </>
      }
    >
      <SheetMessage art={art} title={title} message={message} />
      {children}
    </BottomSheet>
  );
}
