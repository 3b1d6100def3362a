import { addDays, startOfMinute } from 'date-fns';
import { useTranslation } from 'react-i18next';

import rules from '../../../constants/rules.json';
import { getLocale } from '../../../i18n/format';
import { useServices } from '../../../services/ServicesContext';

/** The platform's picker, bounded to the dates that a Plan may have. */
export function FutureDatePicker({
  visible,
  mode,
  title,
  value,
  onChange,
  onClose,
}) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const now = startOfMinute(new Date());
  return (
    <DateTimePicker
      visible={visible}
      mode={mode}
      title={title}
      value={value ?? now}
      minimumDate={now}
      maximumDate={addDays(now, rules.limits.planMaxDaysAhead)}
      locale={getLocale()}
      confirmLabel={t('common.done')}
      cancelLabel={t('common.cancel')}
      onConfirm={date => {
        onClose();
        onChange(date);
      }}
      onCancel={onClose}
    />
  );
}
