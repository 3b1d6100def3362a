import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { clamp } from 'date-fns';
import { useEffect, useEffectEvent } from 'react';
import { uses24HourClock } from 'react-native-localize';

import { logError } from '../../utils/logger';

// Given only `maximumDate`, the library sets the minimum to 1970.
const EARLIEST_DATE = new Date(1900, 0, 1);
const LATEST_DATE = new Date(2100, 11, 31);

/** Resolves the chosen date, or null when the dialog is dismissed. */
function openDialog(options) {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

async function chooseDate({
  mode,
  value,
  minimumDate = EARLIEST_DATE,
  maximumDate = LATEST_DATE,
  confirmLabel,
  cancelLabel,
}) {
  const buttons = {
    positiveButton: { label: confirmLabel },
    negativeButton: { label: cancelLabel },
  };
  let date = value;
  // Android has no combined dialog, so `datetime` opens both in turn.
  if (mode !== 'time') {
    const limits = { minimumDate, maximumDate };
    date = await openDialog({ ...buttons, ...limits, mode: 'date', value });
  }
  if (date && mode !== 'date') {
    date = await openDialog({
      ...buttons,
      mode: 'time',
      value: date,
      is24Hour: uses24HourClock(),
    });
  }
  // The time dialog has no limits of its own.
  return date && clamp(date, { start: minimumDate, end: maximumDate });
}

export function AndroidDateTimePicker({
  visible,
  onConfirm,
  onCancel,
  ...options
}) {
  const openDialogs = useEffectEvent(() => chooseDate(options));
  const reportResult = useEffectEvent(date =>
    date ? onConfirm(date) : onCancel(),
  );

  useEffect(() => {
    if (visible) {
      openDialogs().then(reportResult, error => {
        logError(error);
        reportResult(null);
      });
    }
  }, [visible]);

  return null;
}
