import { useCallback } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Carousel } from 'react-native-reanimated-carousel';

import {
  createStyles,
  radius,
  spacing,
  useTheme,
} from '../../../constants/theme';

const CARD_ASPECT_RATIO = 0.7;
const SIDE_SCALE = 0.8;
const SIDE_TILT_DEGREES = 7;
// A neighbour's offset in card widths, which tucks it behind the middle card.
const SIDE_OFFSET_RATIO = 0.76;
const STICKER_SIZE_RATIO = 0.26;
const MAX_Z_INDEX = 100;

function Slide({ slide, relativeProgress, width, height }) {
  const styles = useStyles();
  const stickerSize = width * STICKER_SIZE_RATIO;
  const sticker = {
    position: 'absolute',
    width: stickerSize,
    height: stickerSize,
  };
  const overhang = -stickerSize / 2;
  // Only the middle card shows its stickers.
  const stickersStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - 2 * Math.abs(relativeProgress.get())),
  }));

  return (
    <View style={styles.slide}>
      <View style={[styles.card, { width, height }]}>
        <Image source={slide.portrait} style={styles.portrait} />
        <Animated.View style={[StyleSheet.absoluteFill, stickersStyle]}>
          <Image
            source={slide.stickers[0]}
            style={[sticker, { top: spacing.sm, start: overhang }]}
          />
          <Image
            source={slide.stickers[1]}
            style={[sticker, { bottom: 0, end: overhang }]}
          />
        </Animated.View>
      </View>
    </View>
  );
}

/** Portrait cards in a fan. Decorative: the text below says the same. */
export function WelcomeCarousel({ ref, slides, width, height, onChange }) {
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
        renderItem={({ item, relativeProgress }) => (
          <Slide
            slide={item}
            relativeProgress={relativeProgress}
            width={cardWidth}
            height={cardHeight}
          />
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
}));
