import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  Chip,
  ChipGroup,
  Icon,
  SwitchRow,
  Text,
  Touchable,
} from '../../../components/common';
import { limits, vibes } from '../../../constants/rules.json';
import { createStyles, radius, sizes, spacing } from '../../../constants/theme';
import { formatList } from '../../../i18n/format';
import { InterestPicker } from '../../profile/components/InterestPicker';

const FILTER_NAMES = ['interests', 'vibes', 'verifiedRecently'];

function toggleValue(values, value) {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
}

export function LockedFilters({ onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.list}>
      {FILTER_NAMES.map(name => (
        <Touchable
          key={name}
          onPress={onPress}
          style={[styles.row, styles.lockedRow]}
        >
          <Text variant="bodyStrong" style={styles.title}>
            {t(`discover.filters.${name}`)}
          </Text>
          <Badge label={t('common.premium')} icon="crown" tone="premium" />
        </Touchable>
      ))}
    </View>
  );
}

function ExpandableFilter({ title, selectedLabels, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <Text variant="bodyStrong">{title}</Text>
        <Text color="textSecondary" numberOfLines={1} style={styles.summary}>
          {selectedLabels.length > 0
            ? formatList(selectedLabels)
            : t('discover.filters.any')}
        </Text>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          color="textSecondary"
        />
      </Touchable>
      {isExpanded && <View style={styles.options}>{children}</View>}
    </>
  );
}

export function PremiumFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.list}>
      <ExpandableFilter
        title={t('discover.filters.interests')}
        selectedLabels={filters.interests.map(interest =>
          t(`interests.${interest}`),
        )}
      >
        <InterestPicker
          value={filters.interests}
          max={limits.maxInterestCount}
          onChange={interests => onChange({ interests })}
        />
      </ExpandableFilter>
      <ExpandableFilter
        title={t('discover.filters.vibes')}
        selectedLabels={filters.vibes.map(vibe => t(`vibes.${vibe}`))}
      >
        <ChipGroup>
          {vibes.map(vibe => (
            <Chip
              key={vibe}
              label={t(`vibes.${vibe}`)}
              selected={filters.vibes.includes(vibe)}
              onPress={() =>
                onChange({ vibes: toggleValue(filters.vibes, vibe) })
              }
            />
          ))}
        </ChipGroup>
      </ExpandableFilter>
      <View style={styles.switchFrame}>
        <SwitchRow
          title={t('discover.filters.verifiedRecently')}
          subtitle={t('discover.filters.verifiedRecentlyHint')}
          value={filters.verifiedRecently}
          onValueChange={verifiedRecently => onChange({ verifiedRecently })}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { gap: spacing.sm },
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  lockedRow: { backgroundColor: colors.warningTint },
  title: { flex: 1 },
  summary: { flexShrink: 1, marginStart: 'auto' },
  options: { paddingVertical: spacing.sm },
  switchFrame: {
    borderRadius: radius.md,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
}));
