import { useTranslation } from 'react-i18next';

import { Button, ErrorText, FormScreen } from '../../../components/common';
import { useCurrentUser } from '../../../store/sessionStore';
import { showSnackbar } from '../../../store/snackbarStore';
import { CitySearch } from '../components/CitySearch';
import { LocationErrorBanner } from '../components/LocationErrorBanner';
import { useLocationActions } from '../hooks/useLocationActions';

export function EditLocationScreen({ navigation }) {
  const { t } = useTranslation();
  const { cityName } = useCurrentUser();
  const location = useLocationActions({
    onSaved: () => {
      showSnackbar(t('profile.location.saved'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  return (
    <FormScreen
      title={t('profile.location.title')}
      subtitle={cityName && t('profile.location.current', { city: cityName })}
    >
      <Button
        variant="secondary"
        icon="crosshairs-gps"
        label={t('profile.location.useDevice')}
        loading={location.isLocating}
        onPress={location.locateDevice}
      />
      <ErrorText align="center">{location.saveErrorMessage}</ErrorText>
      <LocationErrorBanner error={location.deviceError} />
      <CitySearch onSelect={location.selectCity} />
    </FormScreen>
  );
}
