import { useRef, useState } from 'react';
import { View } from 'react-native';

import { MapDrawing } from './MapDrawing';
import { createProjection } from './projection';

const DRAG_THRESHOLD_PX = 4;
const MIN_RADIUS_KM = 1;
const MAX_RADIUS_KM = 60;
const ZOOM_PER_WHEEL_PIXEL = 1.002;

/** Holds the panned camera, and returns to the requested one whenever that changes. */
function useCamera(center, radiusKm) {
  const requestKey = `${center.lat},${center.lng},${radiusKm}`;
  const [panned, setPanned] = useState(null);
  const camera =
    panned?.requestKey === requestKey ? panned.camera : { ...center, radiusKm };
  return [camera, nextCamera => setPanned({ requestKey, camera: nextCamera })];
}

function MapSurface({
  size,
  center,
  radiusKm = 8,
  pins = [],
  movablePin,
  onPinPress,
  onMovablePinChange,
}) {
  const [camera, setCamera] = useCamera(center, radiusKm);
  const { projectCoordinate, unprojectPoint } = createProjection(camera, size);
  const dragDistanceRef = useRef(0);

  function getPinPosition(pin) {
    const { x, y } = projectCoordinate(pin);
    return { left: x, top: y, zIndex: pin.isSelected ? 1 : 0 };
  }

  function handlePointerDown() {
    dragDistanceRef.current = 0;
  }

  function handlePointerMove({ buttons, movementX, movementY }) {
    if (buttons !== 0) {
      dragDistanceRef.current += Math.hypot(movementX, movementY);
      const point = {
        x: size.width / 2 - movementX,
        y: size.height / 2 - movementY,
      };
      setCamera({ ...camera, ...unprojectPoint(point) });
    }
  }

  function handleWheel({ deltaY }) {
    const zoomedRadiusKm = camera.radiusKm * ZOOM_PER_WHEEL_PIXEL ** deltaY;
    const clampedRadiusKm = Math.min(
      Math.max(zoomedRadiusKm, MIN_RADIUS_KM),
      MAX_RADIUS_KM,
    );
    setCamera({ ...camera, radiusKm: clampedRadiusKm });
  }

  function handleClick({ currentTarget, clientX, clientY }) {
    if (dragDistanceRef.current < DRAG_THRESHOLD_PX) {
      const { left, top } = currentTarget.getBoundingClientRect();
      const coordinate = unprojectPoint({
        x: clientX - left,
        y: clientY - top,
      });
      onMovablePinChange?.(coordinate);
    }
  }

  function handlePinClick(event, pinId) {
    event.stopPropagation();
    onPinPress?.(pinId);
  }

  return (
    <div
      className="map"
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onWheel={handleWheel}
      onClick={handleClick}
    >
      <MapDrawing
        projectCoordinate={projectCoordinate}
        radiusKm={camera.radiusKm}
      />
      {pins.map(pin => (
        <button
          key={pin.id}
          className="map-pin"
          style={getPinPosition(pin)}
          aria-label={pin.label}
          onClick={event => handlePinClick(event, pin.id)}
        >
          {pin.view}
        </button>
      ))}
      {movablePin && (
        <div
          className="map-pin"
          style={getPinPosition(movablePin)}
          role="img"
          aria-label={movablePin.label}
        >
          {movablePin.view}
        </div>
      )}
    </div>
  );
}

export function BrowserMapView({ style, accessibilityLabel, ...surfaceProps }) {
  const [size, setSize] = useState(null);
  return (
    <View
      role="group"
      aria-label={accessibilityLabel}
      style={[{ overflow: 'hidden' }, style]}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      {size?.width > 0 && size.height > 0 && (
        <MapSurface size={size} {...surfaceProps} />
      )}
    </View>
  );
}
