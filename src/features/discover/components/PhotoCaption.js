import { View } from 'react-native';

import { useTheme } from '../../../constants/theme';
import { useServices } from '../../../services/ServicesContext';

/** Text over a photo grows less with the system font, so that her face stays visible. */
export const MAX_CAPTION_FONT_SCALE = 1.3;

/** Darkens the bottom of a photo enough for white text to be legible on a white photo. */
export function PhotoCaption({ fadeHeight, style, children }) {
  const { Gradient } = useServices();
  const { gradients } = useTheme();

  return (
    <View pointerEvents="box-none">
      <Gradient
        colors={gradients.photoFade}
        pointerEvents="none"
        style={{ height: fadeHeight }}
      />
      <Gradient colors={gradients.photoScrim} style={style}>
        {children}
      </Gradient>
    </View>
  );
}
