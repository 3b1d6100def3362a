import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button } from '../../../components/common';
import { limits } from '../../../constants/rules.json';
import { createStyles, spacing } from '../../../constants/theme';
import { formatDistance, formatNumber } from '../../../i18n/format';
import { useCurrentUser } from '../../../store/sessionStore';
import { requestPremium } from '../../subscription/requestPremium';
import { DEFAULT_FILTERS, OPEN_ENDED_AGE } from '../filters';
import { useFiltersStore } from '../store/useFiltersStore';
import { FilterRangeSlider, FilterSlider } from './FilterSlider';
import { LockedFilters, PremiumFilters } from './PremiumFilters';

export function FilterSheet({ visible, onVisibleChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isPremium } = useCurrentUser();
  const { filters, updateFilters } = useFiltersStore();
  const [changes, setChanges] = useState({});
  const isUpgradeRequestedRef = useRef(false);
  const draft = { ...filters, ...changes };
  const changeDraft = newChanges =>
    setChanges(current => ({ ...current, ...newChanges }));

  function applyDraft() {
    updateFilters(changes);
    onVisibleChange(false);
  }

  function requestUpgrade() {
    isUpgradeRequestedRef.current = true;
    applyDraft();
  }

  async function handleClosed() {
    setChanges({});
    if (!isUpgradeRequestedRef.current) return;
    isUpgradeRequestedRef.current = false;
    if (await requestPremium('filters')) onVisibleChange(true);
  }

  const formatAge = age =>
    age === OPEN_ENDED_AGE
      ? t('discover.filters.openEndedAge', { age })
      : formatNumber(age);

  return (
    <BottomSheet
      visible={visible}
      title={t('discover.filters.title')}
      onClose={() => onVisibleChange(false)}
      onClosed={handleClosed}
      headerAction={
        <Button
          label={t('discover.filters.clear')}
          variant="text"
          size="small"
          onPress={() => setChanges(DEFAULT_FILTERS)}
          style={styles.clear}
        />
      }
      footer={
        <Button label={t('discover.filters.apply')} onPress={applyDraft} />
      }
    >
      <FilterSlider
        title={t('discover.filters.distance')}
        value={draft.radiusKm}
        min={1}
        max={limits.maxRadiusKm}
        formatValue={formatDistance}
        onChange={radiusKm => changeDraft({ radiusKm })}
      />
      <FilterRangeSlider
        title={t('discover.filters.age')}
        labels={[t('discover.filters.minAge'), t('discover.filters.maxAge')]}
        range={[draft.minAge, draft.maxAge]}
        min={limits.minAge}
        max={OPEN_ENDED_AGE}
        formatValue={formatAge}
        onChange={([minAge, maxAge]) => changeDraft({ minAge, maxAge })}
      />
      {isPremium ? (
        <PremiumFilters filters={draft} onChange={changeDraft} />
      ) : (
        <LockedFilters onPress={requestUpgrade} />
      )}
    </BottomSheet>
  );
}

// Cancels the button's padding, so that its label aligns with the values below.
const useStyles = createStyles(() => ({ clear: { marginEnd: -spacing.md } }));
