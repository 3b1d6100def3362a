import { addHours, startOfHour } from 'date-fns';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerField } from '../../../../components/common';
import { formatDateTime, getLocale } from '../../../../i18n/format';
import { useServices } from '../../../../services/ServicesContext';
import { getFieldErrorMessage } from '../../../../utils/errors';

/** A form field for a date and time in the future. */
export function FormTimeField({ control, name, label, placeholder }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { field, fieldState } = useController({ control, name });
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [minimumDate] = useState(() => new Date());

  return (
    <>
      <PickerField
        label={label}
        icon="clock-outline"
        value={field.value && formatDateTime(field.value)}
        placeholder={placeholder}
        error={getFieldErrorMessage(fieldState.error)}
        onPress={() => setIsPickerVisible(true)}
      />
      <DateTimePicker
        visible={isPickerVisible}
        mode="datetime"
        value={field.value ?? startOfHour(addHours(minimumDate, 2))}
        minimumDate={minimumDate}
        title={t('chat.poll.chooseTime')}
        confirmLabel={t('common.done')}
        cancelLabel={t('common.cancel')}
        locale={getLocale()}
        onConfirm={date => {
          setIsPickerVisible(false);
          field.onChange(date);
        }}
        onCancel={() => setIsPickerVisible(false)}
      />
    </>
  );
}
