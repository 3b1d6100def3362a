import { View } from 'react-native';

import { useTheme } from '../../../constants/theme';
import { useServices } from '../../../services/ServicesContext';

/** Text over a photo grows less with the system font, so that her face stays visible. */
export const MAX_CAPTION_FONT_SCALE = 1.3;

/** Darkens the bottom of a photo enough for white text to be legible on a white photo. */
export function PhotoCaption({ fadeHeight, style, children }) {
  const { Gradient } = useServices();
  const { colors, gradients } = useTheme();
  const [clear, opaque] = gradients.photoScrim;

  return (
    <View pointerEvents="box-none">
      <Gradient
        colors={[clear, colors.mediaScrim]}
        pointerEvents="none"
        style={{ height: fadeHeight }}
      />
      <Gradient colors={[colors.mediaScrim, opaque]} style={style}>
        {children}
      </Gradient>
    </View>
  );
}
