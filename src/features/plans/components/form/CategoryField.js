import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Text, Touchable } from '../../../../components/common';
import { FieldFrame } from '../../../../components/common/FieldFrame';
import {
  createStyles,
  radius,
  sizes,
  spacing,
} from '../../../../constants/theme';
import { CATEGORIES } from '../../model/categories';
import { CategoryArt } from '../CategoryArt';

// Below this window width, at the default text size, a third column would break the longer names.
const MIN_THREE_COLUMN_WIDTH = 320;

function CategoryTile({ category, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <CategoryArt
        category={category}
        size={sizes.touchTarget}
        borderRadius={radius.sm}
      />
      <Text
        variant="smallStrong"
        color={isSelected ? 'primary' : 'text'}
        align="center"
      >
        {t(`plans.categories.${category}`)}
      </Text>
    </Touchable>
  );
}

export function CategoryField({ control }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field } = useController({ control, name: 'category' });
  const { width, fontScale } = useWindowDimensions();
  const cellWidth =
    width / fontScale < MIN_THREE_COLUMN_WIDTH ? '50%' : '33.3%';
  const label = t('plans.form.category');

  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {CATEGORIES.map(category => (
          <View key={category} style={[styles.cell, { width: cellWidth }]}>
            <CategoryTile
              category={category}
              isSelected={category === field.value}
              onPress={() => field.onChange(category)}
            />
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: sizes.borderThick,
    borderColor: colors.transparent,
    backgroundColor: colors.fill,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
