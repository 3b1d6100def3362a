import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView from 'react-native-maps';

import { MapPin } from './MapPin';

const KM_PER_DEGREE = 111.32;
const DEFAULT_RADIUS_KM = 8;

function createRegion(lat, lng, radiusKm) {
  const latitudeDelta = (2 * radiusKm) / KM_PER_DEGREE;
  const longitudeDelta = latitudeDelta / Math.cos((lat * Math.PI) / 180);
  return { latitude: lat, longitude: lng, latitudeDelta, longitudeDelta };
}

function getEventCoordinate({ nativeEvent }) {
  return {
    lat: nativeEvent.coordinate.latitude,
    lng: nativeEvent.coordinate.longitude,
  };
}

export function MapView({
  center: { lat, lng },
  radiusKm = DEFAULT_RADIUS_KM,
  pins = [],
  movablePin,
  onPinPress,
  onMovablePinChange,
  accessibilityLabel,
  style,
}) {
  const mapRef = useRef(null);
  const region = useMemo(
    () => createRegion(lat, lng, radiusKm),
    [lat, lng, radiusKm],
  );
  const shownRegionRef = useRef(region);

  useEffect(() => {
    if (shownRegionRef.current !== region) {
      shownRegionRef.current = region;
      mapRef.current.animateToRegion(region);
    }
  }, [region]);

  function handlePress(event) {
    // Android also reports a press on a pin as a press on the map.
    if (event.nativeEvent.action !== 'marker-press') {
      onMovablePinChange?.(getEventCoordinate(event));
    }
  }

  return (
    <View style={[styles.frame, style]}>
      <NativeMapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={accessibilityLabel}
        initialRegion={region}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        onPress={handlePress}
      >
        {pins.map(pin => (
          <MapPin key={pin.id} pin={pin} onPress={() => onPinPress?.(pin.id)} />
        ))}
        {movablePin && (
          <MapPin
            pin={movablePin}
            draggable
            onDragEnd={event => onMovablePinChange(getEventCoordinate(event))}
          />
        )}
      </NativeMapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
