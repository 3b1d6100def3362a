import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '../../../components/common';
import { getInterestIcon } from '../interests';

export function InterestChips({ interests, variant, style }) {
  const { t } = useTranslation();
  return (
    <ChipGroup style={style}>
      {interests.map(interest => (
        <Chip
          key={interest}
          size="small"
          variant={variant}
          label={t(`interests.${interest}`)}
          icon={getInterestIcon(interest)}
        />
      ))}
    </ChipGroup>
  );
}
