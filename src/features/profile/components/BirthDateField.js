import { parseISO, startOfToday, subYears } from 'date-fns';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerField } from '../../../components/common';
import rules from '../../../constants/rules.json';
import { formatFullDate, getLocale } from '../../../i18n/format';
import { useServices } from '../../../services/ServicesContext';
import { getFieldErrorMessage } from '../../../utils/errors';
import { getAge, toBirthDate } from '../birthDate';

// Where the picker opens. It becomes the value only when she confirms it.
const INITIAL_PICKER_AGE = 25;

export function BirthDateField({ control }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { field, fieldState } = useController({ control, name: 'birthDate' });
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const today = startOfToday();
  const date = field.value && parseISO(field.value);

  return (
    <>
      <PickerField
        icon="cake-variant-outline"
        label={t('profile.fields.birthDate')}
        placeholder={t('profile.fields.birthDatePlaceholder')}
        value={date && formatFullDate(date)}
        hint={date && t('profile.fields.age', { count: getAge(field.value) })}
        error={getFieldErrorMessage(fieldState.error)}
        onPress={() => setIsPickerVisible(true)}
      />
      <DateTimePicker
        visible={isPickerVisible}
        mode="date"
        value={date ?? subYears(today, INITIAL_PICKER_AGE)}
        // Without a minimum, Android offers no date before 1970.
        minimumDate={subYears(today, rules.limits.maxAge)}
        maximumDate={today}
        title={t('profile.fields.birthDate')}
        confirmLabel={t('common.done')}
        cancelLabel={t('common.cancel')}
        locale={getLocale()}
        onConfirm={pickedDate => {
          setIsPickerVisible(false);
          field.onChange(toBirthDate(pickedDate));
        }}
        onCancel={() => setIsPickerVisible(false)}
      />
    </>
  );
}
