import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ART } from '../../../assets/art';
import { Button, ErrorText, FormScreen } from '../../../components/common';
import { CitySearch } from '../../profile/components/CitySearch';
import { LocationErrorBanner } from '../../profile/components/LocationErrorBanner';
import { useLocationActions } from '../../profile/hooks/useLocationActions';
import { StepArt } from '../components/StepArt';

export function LocationStep({ header, onDone }) {
  const { t } = useTranslation();
  const location = useLocationActions({ onSaved: onDone });
  const [prefersCity, setPrefersCity] = useState(false);
  const deviceButtonProps = {
    icon: 'crosshairs-gps',
    label: t('profile.location.useDevice'),
    loading: location.isLocating,
    onPress: location.locateDevice,
  };

  if (prefersCity || location.deviceError) {
    return (
      <FormScreen header={header} title={t('profile.location.cityTitle')}>
        <LocationErrorBanner error={location.deviceError} />
        <CitySearch onSelect={location.selectCity} />
        <Button variant="text" {...deviceButtonProps} />
        <ErrorText align="center">{location.saveErrorMessage}</ErrorText>
      </FormScreen>
    );
  }
  return (
    <FormScreen
      header={header}
      title={t('onboarding.location.title')}
      subtitle={t('onboarding.location.body')}
      footer={
        <>
          <ErrorText align="center">{location.saveErrorMessage}</ErrorText>
          <Button {...deviceButtonProps} />
          <Button
            variant="secondary"
            label={t('profile.location.chooseCity')}
            onPress={() => setPrefersCity(true)}
          />
        </>
      }
    >
      <StepArt source={ART.map} />
    </FormScreen>
  );
}
