import { useTranslation } from 'react-i18next';

import { ART } from '../../../../assets/art';
import { EmptyState } from '../../../../components/common';
import rules from '../../../../constants/rules.json';
import { formatDistance } from '../../../../i18n/format';
import { DEFAULT_FILTERS, hasFilter } from '../../model/filters';

const { maxRadiusKm } = rules.limits;

export function NoPlans({ filters, onFiltersChange, createAction }) {
  const { t } = useTranslation();

  if (hasFilter(filters)) {
    const { date, categories } = DEFAULT_FILTERS;
    return (
      <EmptyState
        art={ART.search}
        title={t('plans.empty.filteredTitle')}
        message={t('plans.empty.filteredMessage')}
        action={{
          label: t('plans.filters.clear'),
          onPress: () => onFiltersChange({ date, categories }),
        }}
        secondaryAction={createAction}
      />
    );
  }
  return (
    <EmptyState
      art={filters.vibeMode ? ART.vibe : ART.calendar}
      title={
        filters.vibeMode
          ? t('plans.empty.vibeTitle')
          : t('plans.empty.meetupTitle')
      }
      message={
        filters.vibeMode
          ? t('plans.empty.vibeMessage')
          : t('plans.empty.meetupMessage')
      }
      action={createAction}
      secondaryAction={
        filters.radiusKm < maxRadiusKm && {
          label: t('plans.filters.changeRadius', {
            distance: formatDistance(maxRadiusKm),
          }),
          onPress: () => onFiltersChange({ radiusKm: maxRadiusKm }),
        }
      }
    />
  );
}
