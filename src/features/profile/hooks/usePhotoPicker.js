import { useTranslation } from 'react-i18next';

import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../services/ServicesContext';
import { showError, showSnackbar } from '../../../store/snackbarStore';

/** Runs a camera or library action, and offers the phone's settings when access is denied. */
export function usePhotoPicker(pick) {
  const { t } = useTranslation();
  const { system } = useServices();
  const { run } = useAction(pick, {
    onError: (error, options) => {
      if (error.code !== 'permission_denied') {
        showError(error, options);
        return;
      }
      showSnackbar(t('profile.photos.cameraDenied'), {
        action: {
          label: t('common.openSettings'),
          onPress: () => system.openSettings(),
        },
      });
    },
  });
  return run;
}
