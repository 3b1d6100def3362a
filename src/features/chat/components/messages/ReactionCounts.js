import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '../../../../components/common';
import {
  createStyles,
  radius,
  sizes,
  spacing,
} from '../../../../constants/theme';
import { formatNumber } from '../../../../i18n/format';
import { useCurrentUser } from '../../../../store/sessionStore';
import { showError } from '../../../../store/snackbarStore';
import { countReactions } from '../../model/reactions';
import { setReaction } from '../../store/editActions';

/** The reactions under a bubble. A tap sets or removes her own. */
export function ReactionCounts({ message, isReadOnly }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useCurrentUser();
  return (
    <View style={styles.row}>
      {countReactions(message, user.id).map(({ emoji, count, isOwn }) => (
        <Pressable
          key={emoji}
          role="checkbox"
          aria-checked={isOwn}
          aria-label={t('chat.message.reactionCount', { emoji, count })}
          disabled={isReadOnly}
          onPress={() =>
            setReaction(message, isOwn ? null : emoji).catch(error =>
              showError(error),
            )
          }
          style={styles.target}
        >
          {({ pressed }) => (
            <View style={[styles.pill, (isOwn || pressed) && styles.ownPill]}>
              <Text variant="small">{emoji}</Text>
              <Text variant="captionStrong">{formatNumber(count)}</Text>
            </View>
          )}
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The 44 dp targets overlap the bubble, so that the smaller pills sit on its edge.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    marginTop: -spacing.md,
    marginBottom: -spacing.xs,
    marginHorizontal: spacing.sm,
  },
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.full,
    borderWidth: sizes.border,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  ownPill: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
