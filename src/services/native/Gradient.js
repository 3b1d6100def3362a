import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

function getCornerRadii(style) {
  const entries = Object.entries(StyleSheet.flatten(style) ?? {});
  return Object.fromEntries(
    entries.filter(([name]) => /^border\w*Radius$/.test(name)),
  );
}

/**
 * LinearGradient runs through the legacy interop layer, so it only paints the background.
 * A plain View lays out the children and takes the shadow and the accessibility props.
 */
export function Gradient({
  colors,
  start,
  end,
  locations,
  style,
  children,
  ...viewProps
}) {
  return (
    <View style={style} {...viewProps}>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.background,
          getCornerRadii(style),
        ]}
      >
        <LinearGradient
          colors={colors}
          start={start}
          end={end}
          locations={locations}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { overflow: 'hidden', pointerEvents: 'none' },
});
