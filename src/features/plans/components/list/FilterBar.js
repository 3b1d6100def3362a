import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../../../components/common';
import { spacing } from '../../../../constants/theme';
import { formatShortDate } from '../../../../i18n/format';
import { CATEGORIES } from '../../model/categories';
import { DATE_PRESETS, hasDateFilter } from '../../model/filters';
import { DateFilterSheet } from './DateFilterSheet';

export function FilterBar({ filters, onChange }) {
  const { t } = useTranslation();
  const [isDateSheetVisible, setIsDateSheetVisible] = useState(false);
  const { date, categories, vibeMode } = filters;
  const dateLabel = DATE_PRESETS.includes(date)
    ? t(`plans.dates.${date}`)
    : formatShortDate(date);

  function toggleCategory(category) {
    onChange({
      categories: categories.includes(category)
        ? categories.filter(item => item !== category)
        : [...categories, category],
    });
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        {!vibeMode && (
          <Chip
            role="button"
            variant="filter"
            size="small"
            icon="calendar-blank-outline"
            label={dateLabel}
            selected={hasDateFilter(filters)}
            onPress={() => setIsDateSheetVisible(true)}
          />
        )}
        {CATEGORIES.map(category => (
          <Chip
            key={category}
            variant="filter"
            size="small"
            label={t(`plans.categories.${category}`)}
            selected={categories.includes(category)}
            onPress={() => toggleCategory(category)}
          />
        ))}
      </ScrollView>
      <DateFilterSheet
        visible={isDateSheetVisible}
        value={date}
        onChange={newDate => onChange({ date: newDate })}
        onClose={() => setIsDateSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: spacing.sm,
    paddingVertical: spacing.ms,
    paddingHorizontal: spacing.md,
  },
});
