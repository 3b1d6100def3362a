import { useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { createStyles, spacing } from '../../../constants/theme';
import { AdCard } from './AdCard';
import { ProfileCard } from './ProfileCard';
import { SwipeableCard } from './SwipeableCard';

const COMPACT_CARD_HEIGHT = 400;
const NEXT_CARD_SCALE = 0.92;

function StackLayer({
  card,
  isTop,
  size,
  dragProgress,
  isLocked,
  cardRef,
  onSwipe,
  onOpen,
}) {
  const userId = card.profile?.id;
  // A stable handler keeps the carousel from rebuilding its gesture during a drag.
  const handleSwipe = useCallback(
    action => onSwipe(userId, action),
    [onSwipe, userId],
  );
  const { fontScale } = useWindowDimensions();
  const isCompact = size.height / fontScale < COMPACT_CARD_HEIGHT;

  // The next card grows into place while the top card leaves.
  const animatedStyle = useAnimatedStyle(() => {
    const scale = isTop
      ? 1
      : interpolate(dragProgress.get(), [0, 1], [NEXT_CARD_SCALE, 1]);
    return { transform: [{ scale }] };
  });

  return (
    <Animated.View
      aria-hidden={!isTop}
      style={[
        StyleSheet.absoluteFill,
        { pointerEvents: isTop ? 'auto' : 'none' },
        animatedStyle,
      ]}
    >
      <SwipeableCard
        ref={isTop ? cardRef : undefined}
        size={size}
        isActive={isTop}
        isLocked={isLocked && Boolean(card.profile)}
        hasStamps={Boolean(card.profile)}
        dragProgress={dragProgress}
        onSwipe={handleSwipe}
      >
        {card.profile ? (
          <ProfileCard
            profile={card.profile}
            isActive={isTop}
            isCompact={isCompact}
            onOpen={onOpen}
          />
        ) : (
          <AdCard
            promotion={card.promotion}
            isActive={isTop}
            isCompact={isCompact}
          />
        )}
      </SwipeableCard>
    </Animated.View>
  );
}

/** Shows the first two `cards`. The second is already mounted when it reaches the top. */
export function CardStack({ cards, isLocked, topCardRef, onSwipe, onOpen }) {
  const styles = useStyles();
  const [size, setSize] = useState(null);
  const dragProgress = useSharedValue(0);

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden tab is laid out with no size.
    if (layout.width > 0)
      setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View testID="card-stack" onLayout={handleLayout} style={styles.stack}>
      {size &&
        cards
          .slice(0, 2)
          .reverse()
          .map(card => (
            <StackLayer
              key={`${card.key}-${size.width}`}
              card={card}
              isTop={card === cards[0]}
              size={size}
              dragProgress={dragProgress}
              isLocked={isLocked}
              cardRef={topCardRef}
              onSwipe={onSwipe}
              onOpen={onOpen}
            />
          ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  stack: {
    flex: 1,
    marginHorizontal: spacing.md,
    zIndex: 1,
  },
}));
