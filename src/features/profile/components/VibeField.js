import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '../../../components/common';
import rules from '../../../constants/rules.json';
import { VIBE_ICONS } from '../vibes';
import { FormSection } from './Section';

export function VibeField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'vibe' });
  return (
    <FormSection title={t('profile.fields.vibe')}>
      <ChipGroup role="radiogroup" aria-label={t('profile.fields.vibe')}>
        {rules.vibes.map(vibe => (
          <Chip
            key={vibe}
            role="radio"
            label={t(`vibes.${vibe}`)}
            icon={VIBE_ICONS[vibe]}
            selected={vibe === field.value}
            onPress={() => field.onChange(vibe)}
          />
        ))}
      </ChipGroup>
    </FormSection>
  );
}
