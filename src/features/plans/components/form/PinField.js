import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldFrame } from '../../../../components/common/FieldFrame';
import { radius } from '../../../../constants/theme';
import { useServices } from '../../../../services/ServicesContext';
import { roundCoordinate } from '../../../../utils/coordinates';
import { CategoryPin } from '../CategoryPin';

const MAP_HEIGHT = 200;
const CAMERA_RADIUS_KM = 4;

export function PinField({ control }) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { field } = useController({ control, name: 'pin' });
  const category = useWatch({ control, name: 'category' });
  // The camera stays where she leaves it when the pin moves.
  const [center] = useState(field.value);
  const label = t('plans.form.pin');

  return (
    <FieldFrame label={label} hint={t('plans.form.pinHint')}>
      <MapView
        accessibilityLabel={label}
        style={styles.map}
        center={center}
        radiusKm={CAMERA_RADIUS_KM}
        movablePin={{
          ...field.value,
          label,
          view: <CategoryPin isSelected category={category} />,
        }}
        onMovablePinChange={({ lat, lng }) =>
          field.onChange({
            lat: roundCoordinate(lat),
            lng: roundCoordinate(lng),
          })
        }
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT, borderRadius: radius.md },
});
