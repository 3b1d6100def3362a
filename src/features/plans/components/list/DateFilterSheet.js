import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  OptionRow,
  SheetRows,
} from '../../../../components/common';
import { formatLongDate } from '../../../../i18n/format';
import { DATE_PRESETS } from '../../model/filters';
import { FutureDatePicker } from '../FutureDatePicker';

export function DateFilterSheet({ visible, value, onChange, onClose }) {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const opensPickerOnClose = useRef(false);
  const chosenDay = DATE_PRESETS.includes(value) ? null : new Date(value);

  function handleClosed() {
    setIsPickerVisible(opensPickerOnClose.current);
    opensPickerOnClose.current = false;
  }

  return (
    <>
      <BottomSheet
        visible={visible}
        onClose={onClose}
        onClosed={handleClosed}
        title={t('plans.filters.dateTitle')}
      >
        <SheetRows>
          {DATE_PRESETS.map(preset => (
            <OptionRow
              key={preset}
              title={t(`plans.dates.${preset}`)}
              selected={value === preset}
              onPress={() => {
                onChange(preset);
                onClose();
              }}
            />
          ))}
          <OptionRow
            title={t('plans.filters.pickDate')}
            subtitle={chosenDay && formatLongDate(chosenDay)}
            selected={chosenDay !== null}
            onPress={() => {
              opensPickerOnClose.current = true;
              onClose();
            }}
          />
        </SheetRows>
      </BottomSheet>
      <FutureDatePicker
        visible={isPickerVisible}
        mode="date"
        title={t('plans.filters.pickDate')}
        value={chosenDay}
        onChange={day => onChange(day.toISOString())}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
