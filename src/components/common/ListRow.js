import { View } from 'react-native';

import { createStyles, opacity, sizes, spacing } from '../../constants/theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `trailing` replaces the chevron; pass null for none. */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  onPress,
  trailing = onPress ? (
    <Icon name="chevron-right" color="textSecondary" />
  ) : null,
  destructive = false,
  loading = false,
  disabled = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  const pressProps = onPress && { onPress, disabled: disabled || loading };

  return (
    <Container
      style={[styles.row, disabled && styles.disabled, style]}
      {...pressProps}
      {...props}
    >
      {icon ? (
        <IconTile
          name={icon}
          tone={destructive ? 'danger' : 'primary'}
          size={sizes.chip}
        />
      ) : (
        leading
      )}
      <View style={styles.content}>
        <View style={styles.titles}>
          <Text color={destructive ? 'danger' : 'text'} style={styles.title}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
        {Boolean(value) && (
          <Text variant="small" color="textSecondary">
            {value}
          </Text>
        )}
      </View>
      {loading ? <Spinner /> : trailing}
    </Container>
  );
}

const useStyles = createStyles(({ fonts }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  // The value wraps below the title when both do not fit on one line.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  titles: { maxWidth: '100%' },
  title: fonts.semiBold,
  disabled: { opacity: opacity.disabled },
}));
