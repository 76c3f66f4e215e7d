// The state and validation of the name and phone form.
import { nameSchema, phoneSchema } from '@evenfare/shared/contract/account';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getValidationMessage } from '../helpers/getValidationMessage.ts';
import { updateProfile } from '../services/account.ts';
import { getErrorMessage, getFieldError } from '../services/api/apiErrors.ts';
import { useCurrentUser } from './useCurrentUser.ts';

export function useProfileForm() {
  const user = useCurrentUser();
  const [initialValues] = useState({
    name: user.name ?? '',
    phone:
      user.displayPhone ??
      (user.authSubject.includes('@') ? '' : user.displayContact),
  });
  const [values, setValues] = useState(initialValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const update = useMutation({ mutationFn: updateProfile });

  const nameError = getValidationMessage(nameSchema, values.name);
  const phoneError = getValidationMessage(phoneSchema, values.phone);
  const serverPhoneError = getFieldError(update.error, 'phone');

  function handleChange(changes: Partial<typeof values>) {
    setValues(current => ({ ...current, ...changes }));
    if (update.isError) update.reset();
  }

  function submitForm() {
    setHasSubmitted(true);
    if (!nameError && !phoneError) update.mutate(values);
  }

  return {
    fieldProps: {
      values,
      errors: hasSubmitted
        ? { name: nameError, phone: phoneError ?? serverPhoneError }
        : {},
      onChange: handleChange,
      onSubmit: submitForm,
    },
    formError:
      update.isError && !serverPhoneError
        ? getErrorMessage(update.error)
        : null,
    isDirty:
      values.name !== initialValues.name ||
      values.phone !== initialValues.phone,
    isSaving: update.isPending,
    isSaved: update.isSuccess,
    submitForm,
  };
}
