import { useEffect } from 'react';

import { useProfileForm } from '../../profile/hooks/useProfileForm';
import { useOnboardingStore } from '../store/useOnboardingStore';

/** The form of a step that asks for the profile field `fieldName`. */
export function useStepForm(fieldName, onSaved) {
  const { draft, updateDraft } = useOnboardingStore.getState();
  const { form, submit, isSaving } = useProfileForm({
    fieldNames: [fieldName],
    draft,
    onSaved,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => updateDraft(values),
      }),
    [form, updateDraft],
  );

  return { control: form.control, submit, isSaving };
}
