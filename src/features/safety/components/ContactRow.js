import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/common';
import { useServices } from '../../../services/ServicesContext';
import { useContactSupport } from '../hooks/useContactSupport';

export function ContactRow() {
  const { t } = useTranslation();
  const { config } = useServices();
  const contactSupport = useContactSupport();
  return (
    <ListRow
      icon="email-outline"
      title={t('settings.contact')}
      subtitle={config.supportEmail}
      onPress={contactSupport}
    />
  );
}
