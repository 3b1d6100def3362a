import { Image, Pressable, View } from 'react-native';

export function FakeMapView({
  pins = [],
  movablePin,
  onPinPress,
  onPress,
  onMovablePinChange,
  accessibilityLabel,
}) {
  return (
    <View
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      onMovablePinChange={onMovablePinChange}
    >
      {pins.map(pin => (
        <Pressable
          key={pin.id}
          accessibilityRole="button"
          accessibilityLabel={pin.label}
          onPress={() => onPinPress?.(pin.id)}
        >
          {pin.view}
        </Pressable>
      ))}
      {movablePin && (
        <View accessibilityLabel={movablePin.label}>{movablePin.view}</View>
      )}
    </View>
  );
}

/** Tests fire `confirm` (with a date) or `cancel` on the element with this test id. */
export function FakeDateTimePicker({ visible, title, onConfirm, onCancel }) {
  if (!visible) {
    return null;
  }
  return (
    <View
      testID="date-time-picker"
      accessibilityLabel={title}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}

export function FakeGradient({ style, children }) {
  return <View style={style}>{children}</View>;
}

export function createFakeCachedImage() {
  function FakeCachedImage({ uri, ...imageProps }) {
    return <Image source={{ uri }} {...imageProps} />;
  }
  FakeCachedImage.prefetch = jest.fn();
  FakeCachedImage.clearCache = jest.fn(async () => {});
  return FakeCachedImage;
}
