import { useCallback } from 'react';
import { Image, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

import {
  createStyles,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../../constants/theme';

const CARD_ASPECT_RATIO = 0.7;
const SIDE_SCALE = 0.8;
const SIDE_TILT_DEGREES = 7;
// A neighbour's offset in card widths, which tucks it behind the middle card.
const SIDE_OFFSET_RATIO = 0.76;
const MAX_Z_INDEX = 100;

/** Portrait cards in a fan. Decorative: the text below says the same. */
export function WelcomeCarousel({ ref, slides, width, height, onChange }) {
  const styles = useStyles();
  // The carousel reports logical progress, and transforms are not mirrored.
  const direction = useTheme().isRtl ? -1 : 1;
  const cardHeight = height - 2 * spacing.md;
  const cardWidth = cardHeight * CARD_ASPECT_RATIO;

  const getItemStyle = useCallback(
    relativeProgress => {
      'worklet';
      const distance = Math.abs(relativeProgress);
      const position = relativeProgress * direction;
      return {
        zIndex: Math.round(MAX_Z_INDEX / (1 + distance)),
        // With three slides, a card changes side at a distance of 1.5.
        opacity: Math.max(0, Math.min(1, 3 - 2 * distance)),
        transform: [
          { translateX: position * cardWidth * SIDE_OFFSET_RATIO },
          { rotate: `${position * SIDE_TILT_DEGREES}deg` },
          { scale: 1 - distance * (1 - SIDE_SCALE) },
        ],
      };
    },
    [cardWidth, direction],
  );

  return (
    <View aria-hidden>
      <Carousel
        ref={ref}
        loop
        data={slides}
        itemAnimation={getItemStyle}
        onConfigurePanGesture={pan =>
          pan.activeOffsetX([-spacing.sm, spacing.sm])
        }
        onSnapToItem={onChange}
        style={{ width, height }}
        renderItem={({ item }) => (
          <View style={styles.slide}>
            <View
              style={[styles.card, { width: cardWidth, height: cardHeight }]}
            >
              <Image source={item.portrait} style={styles.portrait} />
              <Image
                source={item.stickers[0]}
                style={[styles.sticker, styles.top]}
              />
              <Image
                source={item.stickers[1]}
                style={[styles.sticker, styles.bottom]}
              />
            </View>
          </View>
        )}
      />
    </View>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  slide: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  card: { ...shadows.raised, borderRadius: radius.lg },
  portrait: { width: '100%', height: '100%', borderRadius: radius.lg },
  sticker: { position: 'absolute', width: sizes.artSm, height: sizes.artSm },
  top: { top: spacing.sm, start: -spacing.lg },
  bottom: { bottom: -spacing.xs, end: -spacing.lg },
}));
