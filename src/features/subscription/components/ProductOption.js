import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '../../../components/common';
import { createStyles, radius, sizes, spacing } from '../../../constants/theme';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { formatPrice } from '../../../i18n/format';

const MONTHS_PER_YEAR = 12;

export function ProductOption({
  product,
  trialDays,
  isSelected,
  disabled,
  onPress,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const { period, price, currency } = product;
  const title = t(`subscription.periods.${period}.name`);
  const priceText = t(`subscription.periods.${period}.price`, {
    price: formatPrice(price, currency),
  });
  const trialText =
    trialDays > 0 && t('subscription.trialBadge', { count: trialDays });

  return (
    <View>
      <Touchable
        role="radio"
        aria-label={[title, priceText, trialText].filter(Boolean).join(', ')}
        aria-checked={isSelected}
        disabled={disabled}
        onPress={onPress}
        style={[
          styles.option,
          isNarrow && styles.narrowOption,
          isSelected && styles.selectedOption,
        ]}
      >
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'primary' : 'fieldBorder'}
        />
        <View style={styles.period}>
          <Text variant="bodyStrong">{title}</Text>
          {isNarrow ? (
            <Text variant="small">{priceText}</Text>
          ) : (
            <Text variant="caption" color="textSecondary">
              {t(`subscription.periods.${period}.note`, {
                monthlyPrice: formatPrice(price / MONTHS_PER_YEAR, currency),
              })}
            </Text>
          )}
        </View>
        {!isNarrow && <Text variant="item">{priceText}</Text>}
      </Touchable>
      {trialText && (
        <View aria-hidden style={styles.trialBadge}>
          <Text variant="micro" color="onMedia" maxFontSizeMultiplier={1.3}>
            {trialText}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, gradients }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingVertical: spacing.ms - spacing.xxs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    borderWidth: sizes.borderThick,
    borderColor: colors.divider,
  },
  narrowOption: { paddingVertical: spacing.xs },
  selectedOption: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  period: { flex: 1 },
  trialBadge: {
    position: 'absolute',
    top: -spacing.ms,
    end: spacing.md,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.ms,
    borderRadius: radius.full,
    backgroundColor: gradients.premium.at(-1),
    pointerEvents: 'none',
  },
}));
