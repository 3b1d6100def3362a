import { useTranslation } from 'react-i18next';

import { ART } from '../../../assets/art';
import { BottomSheet, Button, SheetMessage } from '../../../components/common';

/** Explains to a member in review why she cannot join or host yet. */
export function VerificationSheet({ visible, onClose }) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      label={t('plans.unverified.title')}
      footer={<Button label={t('common.ok')} onPress={onClose} />}
    >
      <SheetMessage
        art={ART.hourglass}
        title={t('plans.unverified.title')}
        message={t('plans.unverified.message')}
      />
    </BottomSheet>
  );
}
