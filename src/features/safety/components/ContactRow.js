import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../services/ServicesContext';
import { showSnackbar } from '../../../store/snackbarStore';

export function ContactRow() {
  const { t } = useTranslation();
  const { clipboard, config, system } = useServices();

  // Opening the link fails on a phone without a mail app.
  async function copyAddress() {
    await clipboard.copyText(config.supportEmail);
    showSnackbar(t('settings.contactCopied'));
  }
  const { run } = useAction(() =>
    system.openUrl(`mailto:${config.supportEmail}`).catch(copyAddress),
  );

  return (
    <ListRow
      icon="email-outline"
      title={t('settings.contact')}
      subtitle={config.supportEmail}
      onPress={run}
    />
  );
}
