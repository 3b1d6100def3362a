import { Image, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ART } from '../../../../assets/art';
import {
  opacity,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../../../constants/theme';
import { useServices } from '../../../../services/ServicesContext';
import { CATEGORY_GRADIENTS } from '../../model/categories';

const WINDOW_HEIGHT_RATIO = 0.17;

export function PlanHero({ plan }) {
  const { Gradient } = useServices();
  const { gradients } = useTheme();
  const insets = useSafeAreaInsets();
  const size = Math.min(
    sizes.artLg,
    useWindowDimensions().height * WINDOW_HEIGHT_RATIO,
  );
  return (
    <Gradient
      colors={gradients[CATEGORY_GRADIENTS[plan.category]]}
      style={[styles.hero, { paddingTop: insets.top + spacing.lg }]}
    >
      <Image
        aria-hidden
        source={ART[plan.category]}
        style={[
          { width: size, height: size },
          plan.state === 'cancelled' && styles.faded,
        ]}
      />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  // The content's rounded corners overlap the bottom by their radius.
  hero: {
    alignItems: 'center',
    marginBottom: -radius.xl,
    paddingBottom: radius.xl + spacing.lg,
  },
  faded: { opacity: opacity.disabled },
});
