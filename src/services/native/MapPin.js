import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

const BOTTOM_CENTER = { x: 0.5, y: 1 };
const REDRAW_DURATION_MS = 1000;

/** Android redraws a tracked pin continuously, so tracking stops once its images have loaded. */
function useIsRedrawing(view) {
  const [drawnView, setDrawnView] = useState(null);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDrawnView(view), REDRAW_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [view]);
  return drawnView !== view;
}

export function MapPin({ pin, ...markerProps }) {
  const { lat, lng, label, view, isSelected = false } = pin;
  const [height, setHeight] = useState(0);
  const isRedrawing = useIsRedrawing(view);

  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lng }}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={BOTTOM_CENTER}
      centerOffset={{ x: 0, y: -height / 2 }}
      zIndex={isSelected ? 1 : 0}
      tracksViewChanges={isRedrawing}
      accessibilityLabel={label}
      {...markerProps}
    >
      <View
        collapsable={false}
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
      >
        {view}
      </View>
    </Marker>
  );
}
