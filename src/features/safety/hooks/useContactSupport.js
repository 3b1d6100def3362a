import { useTranslation } from 'react-i18next';

import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../services/ServicesContext';
import { showSnackbar } from '../../../store/snackbarStore';

/** Returns a function that starts an email to support, or copies the address without a mail app. */
export function useContactSupport() {
  const { t } = useTranslation();
  const { clipboard, config, system } = useServices();

  async function copyAddress() {
    await clipboard.copyText(config.supportEmail);
    showSnackbar(t('settings.contactCopied'));
  }

  const { run } = useAction(() =>
    system.openUrl(`mailto:${config.supportEmail}`).catch(copyAddress),
  );
  return run;
}
