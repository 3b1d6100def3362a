import { createStyles, radius } from '../../../../constants/theme';

const BUBBLE_RADIUS = 20;

/** A bubble's fill and corners: square towards its sender, and where it continues a cluster. */
export function useBubbleStyle({ isOwn, isFirstInCluster }) {
  const styles = useStyles();
  return isOwn
    ? [styles.bubble, styles.own, !isFirstInCluster && styles.ownContinued]
    : [styles.bubble, styles.other, !isFirstInCluster && styles.otherContinued];
}

const useStyles = createStyles(({ colors }) => ({
  bubble: { borderRadius: BUBBLE_RADIUS, overflow: 'hidden', flexShrink: 1 },
  own: { backgroundColor: colors.primary, borderBottomEndRadius: radius.xs },
  other: { backgroundColor: colors.fill, borderBottomStartRadius: radius.xs },
  ownContinued: { borderTopEndRadius: radius.xs },
  otherContinued: { borderTopStartRadius: radius.xs },
}));
