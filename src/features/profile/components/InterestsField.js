import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  ErrorText,
  Text,
} from '../../../components/common';
import { getFieldErrorMessage } from '../../../utils/errors';
import { INTEREST_RANGE } from '../profileSchema';
import { InterestChips } from './InterestChips';
import { InterestPicker } from './InterestPicker';
import { FormSection } from './Section';

/** The chosen interests, with the full list in a sheet. */
export function InterestsField({ control }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'interests' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const error = getFieldErrorMessage(fieldState.error);
  const closeSheet = () => setIsSheetVisible(false);

  return (
    <FormSection title={t('profile.fields.interests')}>
      <InterestChips interests={field.value} variant="tint" />
      {!isSheetVisible && <ErrorText>{error}</ErrorText>}
      <Button
        variant="outline"
        size="small"
        icon="pencil-outline"
        iconColor="primary"
        label={t('profile.edit.changeInterests')}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        visible={isSheetVisible}
        title={t('profile.fields.interests')}
        headerAction={
          <Text color={error ? 'danger' : 'textSecondary'}>
            {t('format.counter', {
              length: field.value.length,
              limit: INTEREST_RANGE.max,
            })}
          </Text>
        }
        footer={
          <>
            <ErrorText>{error}</ErrorText>
            <Button
              label={t('common.done')}
              disabled={fieldState.invalid}
              onPress={closeSheet}
            />
          </>
        }
        onClose={closeSheet}
      >
        <InterestPicker value={field.value} onChange={field.onChange} />
      </BottomSheet>
    </FormSection>
  );
}
