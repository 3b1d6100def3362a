import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../../components/common';
import rules from '../../../../constants/rules.json';
import { useServices } from '../../../../services/ServicesContext';
import { CapacityField } from './CapacityField';
import { CategoryField } from './CategoryField';
import { PinField } from './PinField';
import { SwitchField } from './SwitchField';
import { TimeFields } from './TimeFields';

const { limits } = rules;

export function PlanFields({ control, vibeMode, scrollRef }) {
  const { t } = useTranslation();
  const { config } = useServices();
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('plans.form.title')}
        placeholder={
          vibeMode
            ? t('plans.form.groupTitlePlaceholder')
            : t('plans.form.titlePlaceholder')
        }
        maxGraphemes={limits.planTitleLength}
      />
      <CategoryField control={control} />
      {!vibeMode && <TimeFields control={control} scrollRef={scrollRef} />}
      <FormTextField
        control={control}
        name="areaName"
        icon="map-marker-outline"
        label={t('plans.form.area')}
        hint={t('plans.form.areaHint')}
        autoCapitalize="words"
      />
      {!vibeMode && (
        <FormTextField
          control={control}
          name="spotText"
          icon="lock-outline"
          label={t('plans.form.spot')}
          hint={t('plans.form.spotHint')}
        />
      )}
      {!vibeMode && config.isMapAvailable && <PinField control={control} />}
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t('plans.form.description')}
        placeholder={t('plans.form.descriptionPlaceholder')}
        maxGraphemes={limits.planDescriptionLength}
      />
      <CapacityField control={control} />
      <SwitchField
        control={control}
        name="autoApprove"
        icon="flash-outline"
        title={t('plans.form.autoApprove')}
        subtitle={t('plans.form.autoApproveHint')}
      />
    </>
  );
}
