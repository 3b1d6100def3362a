import { addHours, addMilliseconds, startOfMinute } from 'date-fns';
import { useEffect, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, PickerField } from '../../../../components/common';
import { spacing } from '../../../../constants/theme';
import { formatDateTime } from '../../../../i18n/format';
import { getFieldErrorMessage } from '../../../../utils/errors';
import { getSuggestedStart } from '../../model/planForm';
import { FutureDatePicker } from '../FutureDatePicker';

const SUGGESTED_DURATION_HOURS = 2;

function TimeField({
  controller,
  label,
  icon,
  suggestion,
  scrollRef,
  onChange,
}) {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { value, ref: registerField } = controller.field;
  const offset = useRef(0);
  // The form "focuses" its first invalid field. A picker has no focus, so it scrolls into view.
  useEffect(() => {
    registerField({
      focus: () => scrollRef.current?.scrollTo({ y: offset.current }),
    });
  }, [registerField, scrollRef]);

  return (
    <View
      onLayout={event => {
        offset.current = event.nativeEvent.layout.y;
      }}
    >
      <PickerField
        label={label}
        icon={icon}
        value={value && formatDateTime(value)}
        placeholder={t('plans.form.timePlaceholder')}
        error={getFieldErrorMessage(controller.fieldState.error)}
        onPress={() => setIsPickerVisible(true)}
      />
      <FutureDatePicker
        visible={isPickerVisible}
        mode="datetime"
        title={label}
        value={value ?? suggestion}
        onChange={date => onChange(startOfMinute(date))}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

export function TimeFields({ control, scrollRef }) {
  const { t } = useTranslation();
  const start = useController({
    control,
    name: 'startsAt',
    rules: { deps: ['endsAt'] },
  });
  const end = useController({ control, name: 'endsAt' });
  const startsAt = start.field.value;
  const endsAt = end.field.value;
  const suggestedStart = startsAt ?? getSuggestedStart();

  function changeStart(date) {
    start.field.onChange(date);
    // As in a calendar app, moving the start keeps the duration.
    if (startsAt && endsAt > startsAt) {
      end.field.onChange(addMilliseconds(date, endsAt - startsAt));
    }
  }

  return (
    <>
      <TimeField
        controller={start}
        scrollRef={scrollRef}
        label={t('plans.form.start')}
        icon="calendar-blank-outline"
        suggestion={suggestedStart}
        onChange={changeStart}
      />
      <TimeField
        controller={end}
        scrollRef={scrollRef}
        label={t('plans.form.end')}
        icon="clock-outline"
        suggestion={addHours(suggestedStart, SUGGESTED_DURATION_HOURS)}
        onChange={end.field.onChange}
      />
      {endsAt && (
        <Button
          variant="text"
          size="small"
          label={t('plans.form.removeEnd')}
          onPress={() => end.field.onChange(null)}
          style={styles.remove}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  remove: {
    alignSelf: 'flex-end',
    marginTop: -spacing.ms,
    marginBottom: -spacing.md,
  },
});
