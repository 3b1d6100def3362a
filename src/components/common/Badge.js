import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge as PaperBadge } from 'react-native-paper';

import {
  createStyles,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';

const MAX_COUNT = 99;
const COUNT_BADGE_SIZE = 22;

export function Badge({ label, tone = 'primary', icon, style }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { background, foreground } = TONES[tone];
  return (
    <View
      style={[styles.badge, { backgroundColor: colors[background] }, style]}
    >
      {icon && <Icon name={icon} size={sizes.iconXs} color={foreground} />}
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** Hidden from screen readers: the enclosing control's label holds the count. */
export function CountBadge({ count, size = COUNT_BADGE_SIZE, style }) {
  const styles = useStyles();
  if (!count) {
    return null;
  }
  return (
    <PaperBadge
      aria-hidden
      allowFontScaling={false}
      size={size}
      style={[styles.count, style]}
    >
      {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
    </PaperBadge>
  );
}

export function VerifiedBadge({
  size = sizes.iconSm,
  color = 'verified',
  style,
}) {
  const { t } = useTranslation();
  return (
    <Icon
      name="check-decagram"
      label={t('common.verified')}
      size={size}
      color={color}
      style={style}
    />
  );
}

const useStyles = createStyles(({ colors, fonts, typography }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm + spacing.xxs,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
  count: {
    ...fonts.extraBold,
    fontSize: typography.micro.fontSize,
    paddingHorizontal: spacing.xs,
    color: colors.onPrimary,
    backgroundColor: colors.primary,
  },
}));
