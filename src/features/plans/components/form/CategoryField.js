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

const LARGE_FONT_SCALE = 1.2;

export function CategoryField({ control }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field } = useController({ control, name: 'category' });
  const columnCount =
    useWindowDimensions().fontScale > LARGE_FONT_SCALE ? 2 : 3;
  const label = t('plans.form.category');

  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {CATEGORIES.map(category => {
          const isSelected = category === field.value;
          return (
            <Touchable
              key={category}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(category)}
              style={[
                styles.option,
                { flexBasis: `${90 / columnCount}%` },
                isSelected && styles.selected,
              ]}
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
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },

  option: {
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
