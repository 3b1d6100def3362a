import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '../../../../components/common';
import {
  FieldFrame,
  useFieldStyles,
} from '../../../../components/common/FieldFrame';
import rules from '../../../../constants/rules.json';
import { sizes, spacing } from '../../../../constants/theme';
import { getFieldErrorMessage } from '../../../../utils/errors';

const { planCapacityMin, planCapacityMax } = rules.limits;

export function CapacityField({ control }) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const { field, fieldState } = useController({ control, name: 'capacity' });
  const error = getFieldErrorMessage(fieldState.error);

  return (
    <FieldFrame label={t('plans.form.capacity')} error={error}>
      <View
        style={[fieldStyles.box, styles.stepper, error && fieldStyles.invalid]}
      >
        <IconButton
          variant="tint"
          icon="minus"
          size={sizes.touchTarget}
          label={t('plans.form.decreaseCapacity')}
          disabled={field.value <= planCapacityMin}
          onPress={() => field.onChange(field.value - 1)}
        />
        <Text
          variant="bodyStrong"
          align="center"
          aria-live="polite"
          style={styles.value}
        >
          {t('plans.form.capacityValue', { count: field.value })}
        </Text>
        <IconButton
          variant="tint"
          icon="plus"
          size={sizes.touchTarget}
          label={t('plans.form.increaseCapacity')}
          disabled={field.value >= planCapacityMax}
          onPress={() => field.onChange(field.value + 1)}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  value: { flex: 1 },
});
