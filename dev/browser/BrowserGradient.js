import { View } from 'react-native';

const TOP_CENTER = { x: 0.5, y: 0 };
const BOTTOM_CENTER = { x: 0.5, y: 1 };

export function BrowserGradient({
  colors,
  locations,
  start = TOP_CENTER,
  end = BOTTOM_CENTER,
  style,
  pointerEvents,
  ...viewProps
}) {
  const angleRadians = Math.atan2(end.x - start.x, start.y - end.y);
  const stops = colors.map((color, index) =>
    locations ? `${color} ${locations[index] * 100}%` : color,
  );
  const backgroundImage = `linear-gradient(${angleRadians}rad, ${stops.join(', ')})`;
  return (
    <View
      style={[style, { backgroundImage }, pointerEvents && { pointerEvents }]}
      {...viewProps}
    />
  );
}
