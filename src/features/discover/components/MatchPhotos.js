import { useEffect } from 'react';
import { Image, StyleSheet, View } from 'react-native';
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
  sizes,
} from '../../../constants/theme';
import { resolveMediaUrl } from '../../../services/api/client';
import { useServices } from '../../../services/ServicesContext';

const TILT_DEGREES = 8;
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
    <View aria-hidden style={styles.frame}>
      <SpringIn
        order={0}
        tiltDegrees={TILT_DEGREES}
        style={[styles.photo, styles.otherPhoto]}
      >
        {renderPhoto(otherPhotoUrl)}
      </SpringIn>
      <SpringIn
        order={1}
        tiltDegrees={-TILT_DEGREES}
        style={[styles.photo, styles.ownPhoto]}
      >
        {renderPhoto(ownPhotoUrl)}
      </SpringIn>
      <SpringIn order={2} style={styles.wave}>
        <Icon name="hand-wave" size={sizes.iconLg} color="primary" />
      </SpringIn>
      <SpringIn order={3} style={styles.confetti}>
        <Image source={ART.party} style={styles.confettiImage} />
      </SpringIn>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  // The pair is laid out physically, because the tilt of a photo does not mirror.
  frame: {
    width: '90%',
    aspectRatio: 0.84,
    alignSelf: 'center',
    direction: 'ltr',
  },
  photo: {
    position: 'absolute',
    width: '58%',
    height: '70%',
    borderRadius: radius.lg,
    backgroundColor: colors.fillStrong,
    ...shadows.raised,
  },
  photoClip: { flex: 1, borderRadius: radius.lg, overflow: 'hidden' },
  otherPhoto: { top: 0, right: 0 },
  ownPhoto: { bottom: 0, left: 0 },
  wave: {
    position: 'absolute',
    bottom: '12%',
    left: '50%',
    width: sizes.avatarLg,
    height: sizes.avatarLg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
  confetti: { position: 'absolute', top: '6%', left: '8%' },
  confettiImage: { width: sizes.artSm, height: sizes.artSm },
}));
