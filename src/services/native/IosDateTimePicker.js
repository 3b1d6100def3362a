import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet, Button } from '../../components/common';

export function IosDateTimePicker({
  visible,
  mode,
  value,
  minimumDate,
  maximumDate,
  title,
  confirmLabel,
  cancelLabel,
  locale,
  onConfirm,
  onCancel,
}) {
  const [draftDate, setDraftDate] = useState(null);
  const date = draftDate ?? value;

  return (
    <BottomSheet
      visible={visible}
      title={title}
      scrollable={false}
      onClose={onCancel}
      onClosed={() => setDraftDate(null)}
    >
      <NativeDateTimePicker
        display="spinner"
        mode={mode}
        value={date}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        locale={locale}
        style={styles.wheels}
        onValueChange={(event, changedDate) => setDraftDate(changedDate)}
      />
      <Button label={confirmLabel} onPress={() => onConfirm(date)} />
      <Button label={cancelLabel} variant="text" onPress={onCancel} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
