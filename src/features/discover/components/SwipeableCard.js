import { useCallback, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import {
  Easing,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { Carousel } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';

import { createStyles, durations, useTheme } from '../../../constants/theme';
import {
  DRAG_START_DISTANCE,
  getReleaseDirection,
  MAX_TILT_DEGREES,
} from '../swipeGesture';
import { SwipeStamp } from './SwipeStamp';

// A carousel of three pages with the card in the middle: dragging the card toward the end of the
// line reveals the first page, which is a like. The outer pages are empty.
const PAGES = ['like', 'card', 'pass'];
const CARD_PAGE_INDEX = 1;
// A tilted card needs more than its own width to leave the screen.
const EXIT_DISTANCE_RATIO = 1.5;
const EXIT_TIMING = {
  duration: durations.normal,
  easing: Easing.out(Easing.quad),
};
const RETURN_SPRING = { duration: durations.normal, dampingRatio: 0.7 };

/**
 * A card that follows a drag. `ref.swipe(action)` plays the same exit.
 * `onSwipe(action)` runs once it has left. If it resolves false, the card returns.
 * With `isLocked`, `onSwipe` runs at once and the card stays.
 * `dragProgress` receives the distance from rest, from 0 to 1.
 */
export function SwipeableCard({
  ref,
  size,
  isActive,
  isLocked,
  hasStamps,
  dragProgress,
  onSwipe,
  children,
}) {
  const styles = useStyles();
  const { isRtl } = useTheme();
  const isMotionReduced = useReducedMotion();
  const pageSize = size.width * EXIT_DISTANCE_RATIO;
  const restOffset = -CARD_PAGE_INDEX * pageSize;
  const endSign = isRtl ? -1 : 1;
  const offset = useSharedValue(restOffset);
  const isLeavingRef = useRef(false);

  const finishExit = useCallback(
    async action => {
      if (await onSwipe(action)) return;
      isLeavingRef.current = false;
      offset.set(withSpring(restOffset, RETURN_SPRING));
    },
    [offset, onSwipe, restOffset],
  );

  const releaseCard = useCallback(
    action => {
      if (isLeavingRef.current) return;
      if (!action || isLocked) {
        offset.set(withSpring(restOffset, RETURN_SPRING));
        if (action) onSwipe(action);
        return;
      }
      isLeavingRef.current = true;
      const exitOffset = -PAGES.indexOf(action) * pageSize;
      offset.set(
        withTiming(exitOffset, EXIT_TIMING, () =>
          scheduleOnRN(finishExit, action),
        ),
      );
    },
    [finishExit, isLocked, offset, onSwipe, pageSize, restOffset],
  );

  useImperativeHandle(ref, () => ({ swipe: releaseCard }), [releaseCard]);

  const configureGesture = useCallback(
    gesture => {
      gesture
        .activeOffsetX([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
        .onEnd((event, isCompleted) => {
          'worklet';
          // Holding the offset cancels the carousel's own snap, which has no distance threshold.
          const translation = event.translationX * endSign;
          offset.set(restOffset + translation);
          const direction = getReleaseDirection(
            translation,
            event.velocityX * endSign,
            size.width,
          );
          const action = direction > 0 ? 'like' : 'pass';
          scheduleOnRN(
            releaseCard,
            isCompleted && direction !== 0 ? action : null,
          );
        });
    },
    [endSign, offset, releaseCard, restOffset, size.width],
  );

  const animatePage = useCallback(
    progress => {
      'worklet';
      const widthRatio = Math.max(
        -1,
        Math.min(1, progress * EXIT_DISTANCE_RATIO),
      );
      const tiltDegrees = isMotionReduced
        ? 0
        : widthRatio * MAX_TILT_DEGREES * endSign;
      return {
        width: size.width,
        transform: [
          { translateX: progress * pageSize * endSign },
          { rotate: `${tiltDegrees}deg` },
        ],
      };
    },
    [endSign, isMotionReduced, pageSize, size.width],
  );

  useAnimatedReaction(
    () => Math.min(1, Math.abs(offset.get() - restOffset) / size.width),
    progress => {
      if (isActive) dragProgress.set(progress);
    },
    [isActive, restOffset, size.width],
  );

  const renderPage = ({ item, relativeProgress }) =>
    item === 'card' ? (
      <View style={size}>
        {children}
        {hasStamps && (
          <>
            <SwipeStamp
              action="like"
              progress={relativeProgress}
              scale={EXIT_DISTANCE_RATIO}
            />
            <SwipeStamp
              action="pass"
              progress={relativeProgress}
              scale={EXIT_DISTANCE_RATIO}
            />
          </>
        )}
      </View>
    ) : (
      <View />
    );

  return (
    <Carousel
      data={PAGES}
      defaultIndex={CARD_PAGE_INDEX}
      loop={false}
      itemSize={pageSize}
      scrollEnabled={isActive}
      scrollOffsetValue={offset}
      itemAnimation={animatePage}
      onConfigurePanGesture={configureGesture}
      renderItem={renderPage}
      style={[size, styles.unclipped]}
      contentContainerStyle={styles.unclipped}
    />
  );
}

const useStyles = createStyles(() => ({ unclipped: { overflow: 'visible' } }));
