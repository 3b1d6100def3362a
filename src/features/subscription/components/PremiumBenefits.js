import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '../../../components/common';
import { createStyles, radius, sizes, spacing } from '../../../constants/theme';
import { useIsCompactPaywall } from '../hooks/useIsCompactPaywall';

const BENEFITS = [
  { name: 'swipes', icon: 'infinity' },
  { name: 'likes', icon: 'hand-wave' },
  { name: 'filters', icon: 'tune-variant' },
  { name: 'ads', icon: 'eye-off-outline' },
];

/** A grid of tiles, or a list in the compact layout. */
export function PremiumBenefits({ highlightedName }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompactPaywall();

  return (
    <View style={isCompact ? styles.list : styles.grid}>
      {BENEFITS.map(({ name, icon }) => (
        <View
          key={name}
          style={[
            isCompact ? styles.row : styles.tile,
            name === highlightedName && styles.highlighted,
          ]}
        >
          <Icon
            name={icon}
            size={isCompact ? sizes.iconSm : sizes.icon}
            color="onMedia"
          />
          <Text variant="label" color="onMedia" style={styles.label}>
            {t(`subscription.benefits.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'flex-start',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.ms,
    borderRadius: radius.md,
    borderWidth: sizes.border,
    borderColor: colors.transparent,
    backgroundColor: colors.premiumTile,
  },
  list: { marginBottom: -spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingVertical: spacing.xxs,
    paddingHorizontal: spacing.ms,
    borderRadius: radius.sm,
  },
  highlighted: {
    borderColor: colors.onMedia,
    backgroundColor: colors.premiumTile,
  },
  label: { flexShrink: 1 },
}));
