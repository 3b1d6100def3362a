import {
  clamp,
  getDaysInMonth,
  setDate,
  setHours,
  setMinutes,
  setMonth,
  setYear,
  startOfMinute,
} from 'date-fns';
import { useState } from 'react';
import { Modal } from 'react-native';

import { PickerWheel } from './PickerWheel';

const EARLIEST_DATE = new Date(1900, 0, 1);
const LATEST_DATE = new Date(2100, 11, 31);

function createOptions(first, last, formatLabel = String) {
  return Array.from({ length: last - first + 1 }, (_, index) => ({
    value: first + index,
    label: formatLabel(first + index),
  }));
}

function padNumber(number) {
  return String(number).padStart(2, '0');
}

function DateWheels({ date, minimumDate, maximumDate, locale, onChange }) {
  function formatMonth(month) {
    return new Date(2000, month - 1).toLocaleString(locale, { month: 'short' });
  }
  return (
    <>
      <PickerWheel
        label="Day"
        options={createOptions(1, getDaysInMonth(date))}
        value={date.getDate()}
        onChange={day => onChange(setDate(date, day))}
      />
      <PickerWheel
        label="Month"
        options={createOptions(1, 12, formatMonth)}
        value={date.getMonth() + 1}
        onChange={month => onChange(setMonth(date, month - 1))}
      />
      <PickerWheel
        label="Year"
        options={createOptions(
          minimumDate.getFullYear(),
          maximumDate.getFullYear(),
        )}
        value={date.getFullYear()}
        onChange={year => onChange(setYear(date, year))}
      />
    </>
  );
}

function TimeWheels({ date, onChange }) {
  return (
    <>
      <PickerWheel
        label="Hour"
        options={createOptions(0, 23, padNumber)}
        value={date.getHours()}
        onChange={hours => onChange(setHours(date, hours))}
      />
      <PickerWheel
        label="Minute"
        options={createOptions(0, 59, padNumber)}
        value={date.getMinutes()}
        onChange={minutes => onChange(setMinutes(date, minutes))}
      />
    </>
  );
}

function PickerSheet({
  mode,
  value,
  minimumDate = EARLIEST_DATE,
  maximumDate = LATEST_DATE,
  title,
  confirmLabel,
  cancelLabel,
  locale,
  onConfirm,
  onCancel,
}) {
  const [date, setDraftDate] = useState(startOfMinute(value));

  function handleConfirm() {
    onConfirm(clamp(date, { start: minimumDate, end: maximumDate }));
  }

  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <div className="system-backdrop" onClick={onCancel} />
      <div className="system-ui system-sheet" data-testid="date-time-picker">
        <h2>{title}</h2>
        <div className="picker-wheels">
          {mode !== 'time' && (
            <DateWheels
              date={date}
              minimumDate={minimumDate}
              maximumDate={maximumDate}
              locale={locale}
              onChange={setDraftDate}
            />
          )}
          {mode !== 'date' && (
            <TimeWheels date={date} onChange={setDraftDate} />
          )}
        </div>
        <button
          className="system-primary"
          data-testid="confirm"
          onClick={handleConfirm}
        >
          {confirmLabel}
        </button>
        <button onClick={onCancel}>{cancelLabel}</button>
      </div>
    </Modal>
  );
}

export function BrowserDateTimePicker({ visible, ...sheetProps }) {
  return visible ? <PickerSheet {...sheetProps} /> : null;
}
