import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { useAction } from '../../../hooks/useAction';
import { useCurrentUser, useSessionStore } from '../../../store/sessionStore';
import { showError } from '../../../store/snackbarStore';
import { applyFieldErrors } from '../../../utils/errors';
import { profileSchema } from '../profileSchema';

/** A form over `fieldNames` of the member's profile. A `draft` value outranks a saved one. */
export function useProfileForm({ fieldNames, draft = {}, onSaved }) {
  const user = useCurrentUser();
  const updateUser = useSessionStore(state => state.updateUser);
  const form = useForm({
    mode: 'onChange',
    resolver: yupResolver(profileSchema.pick(fieldNames)),
    defaultValues: Object.fromEntries(
      fieldNames.map(name => [name, draft[name] ?? user[name]]),
    ),
  });

  const { run: save, isPending: isSaving } = useAction(
    async values => {
      await updateUser(values);
      form.reset(values);
      await onSaved?.();
    },
    {
      onError: error => {
        if (!applyFieldErrors(error, form.setError)) {
          showError(error, { onRetry: submit });
        }
      },
    },
  );

  function submit() {
    return form.handleSubmit(values => save(values))();
  }

  return { form, submit, isSaving };
}
