import { useEffect } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

import { ART } from '../../../assets/art';
import { Icon } from '../../../components/common';
import {
  createStyles,
  durations,
  radius,
  useTheme,
} from '../../../constants/theme';
import { resolveMediaUrl } from '../../../services/api/client';
import { useServices } from '../../../services/ServicesContext';

const TILT_DEGREES = 8;
const FRAME_ASPECT_RATIO = 0.84;
const FRAME_WIDTH_RATIO = 0.8;
/** What the title, the interests and the buttons need below the photos. */
const RESERVED_HEIGHT = 380;
const MIN_FRAME_WIDTH = 160;
const WAVE_ICON_RATIO = 0.12;
const ENTRY_SPRING = { duration: 2 * durations.normal, dampingRatio: 0.6 };

/** Reanimated skips the spring when the system asks for reduced motion. */
function SpringIn({ order, tiltDegrees = 0, style, children }) {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withDelay(order * durations.fast, withSpring(1, ENTRY_SPRING)),
    );
  }, [order, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { scale: 0.6 + 0.4 * progress.get() },
      { rotate: `${tiltDegrees * progress.get()}deg` },
    ],
  }));

  return (
    <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
  );
}

export function MatchPhotos({ ownPhotoUrl, otherPhotoUrl }) {
  const styles = useStyles();
  const { CachedImage } = useServices();
  const { isRtl } = useTheme();
  const { width, height, fontScale } = useWindowDimensions();
  const fittingWidth =
    (height - RESERVED_HEIGHT * fontScale) * FRAME_ASPECT_RATIO;
  const frameWidth = Math.max(
    MIN_FRAME_WIDTH,
    Math.min(width * FRAME_WIDTH_RATIO, fittingWidth),
  );
  const tiltDegrees = isRtl ? -TILT_DEGREES : TILT_DEGREES;

  const renderPhoto = url => (
    <View style={styles.photoClip}>
      {url && (
        <CachedImage
          uri={resolveMediaUrl(url)}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );

  return (
    <View aria-hidden style={[styles.frame, { width: frameWidth }]}>
      <SpringIn
        order={0}
        tiltDegrees={tiltDegrees}
        style={[styles.photo, styles.otherPhoto]}
      >
        {renderPhoto(otherPhotoUrl)}
      </SpringIn>
      <SpringIn
        order={1}
        tiltDegrees={-tiltDegrees}
        style={[styles.photo, styles.ownPhoto]}
      >
        {renderPhoto(ownPhotoUrl)}
      </SpringIn>
      <SpringIn order={2} style={styles.wave}>
        <Icon
          name="hand-wave"
          size={frameWidth * WAVE_ICON_RATIO}
          color="primary"
        />
      </SpringIn>
      <SpringIn order={3} style={styles.confetti}>
        <Image source={ART.party} style={styles.confettiImage} />
      </SpringIn>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  frame: { aspectRatio: FRAME_ASPECT_RATIO, alignSelf: 'center' },
  photo: {
    position: 'absolute',
    width: '58%',
    height: '70%',
    borderRadius: radius.lg,
    backgroundColor: colors.fillStrong,
    ...shadows.raised,
  },
  photoClip: { flex: 1, borderRadius: radius.lg, overflow: 'hidden' },
  otherPhoto: { top: 0, end: 0 },
  ownPhoto: { bottom: 0, start: 0 },
  wave: {
    position: 'absolute',
    bottom: '12%',
    start: '50%',
    width: '23%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
  confetti: {
    position: 'absolute',
    top: '6%',
    start: '8%',
    width: '18%',
    aspectRatio: 1,
  },
  confettiImage: { width: '100%', height: '100%' },
}));
