import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField } from '../../../../components/common';
import rules from '../../../../constants/rules.json';
import { FormTimeField } from './FormTimeField';
import { RemovableField } from './RemovableField';

const { minPollOptionCount, maxPollOptionCount } = rules.limits;

export const EMPTY_OPTION = { text: '', startsAt: null };

export function PollOptionFields({ control, topic, setFocus }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'options',
  });

  return (
    <>
      {fields.map((field, index) => {
        const number = index + 1;
        const isLast = number === fields.length;
        const label = t('chat.poll.option', { number });
        return (
          <RemovableField
            key={field.id}
            removeLabel={t('chat.poll.removeOption', { number })}
            onRemove={
              fields.length > minPollOptionCount
                ? () => remove(index)
                : undefined
            }
          >
            {topic === 'time' ? (
              <FormTimeField
                control={control}
                name={`options.${index}.startsAt`}
                label={label}
                placeholder={t('chat.poll.chooseTime')}
              />
            ) : (
              <FormTextField
                control={control}
                name={`options.${index}.text`}
                label={label}
                returnKeyType={isLast ? 'done' : 'next'}
                submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
                onSubmitEditing={
                  isLast
                    ? undefined
                    : () => setFocus(`options.${index + 1}.text`)
                }
              />
            )}
          </RemovableField>
        );
      })}
      {fields.length < maxPollOptionCount && (
        <Button
          variant="secondary"
          size="small"
          icon="plus"
          label={t('chat.poll.addOption')}
          onPress={() => append(EMPTY_OPTION)}
        />
      )}
    </>
  );
}
