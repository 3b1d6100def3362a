import { useWindowDimensions, View } from 'react-native';

import { createStyles, opacity, sizes, spacing } from '../../constants/theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_TITLE_WIDTH = 110;

/**
 * `trailing` replaces the chevron; pass null for none. `accessory` is a button
 * or badge that moves below the title when the text is too large to share a line.
 */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  accessory,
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
  const { fontScale } = useWindowDimensions();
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
        <View
          style={[
            styles.titles,
            accessory && {
              flexGrow: 1,
              flexBasis: MIN_TITLE_WIDTH * fontScale,
            },
          ]}
        >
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
        {accessory}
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
    rowGap: spacing.xxs,
  },
  titles: { maxWidth: '100%' },
  title: fonts.semiBold,
  disabled: { opacity: opacity.disabled },
}));
