import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/common';
import { useServices } from '../../../services/ServicesContext';

export function LocationErrorBanner({ error }) {
  const { t } = useTranslation();
  const { system } = useServices();
  if (!error) {
    return null;
  }
  const isDenied = error.code === 'permission_denied';
  return (
    <Banner
      tone="warning"
      icon="map-marker-off-outline"
      message={
        isDenied
          ? t('profile.location.denied')
          : t('profile.location.unavailable')
      }
      action={
        isDenied && {
          label: t('common.openSettings'),
          onPress: () => system.openSettings(),
        }
      }
    />
  );
}
