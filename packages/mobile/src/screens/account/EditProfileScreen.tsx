// Edits the rider's name and phone number.
import { useEffect } from 'react';
import { ProfileFields } from '../../components/account/ProfileFields.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { ErrorText } from '../../components/ui/ErrorText.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation.ts';
import { useProfileForm } from '../../hooks/useProfileForm.ts';
import type { ScreenProps } from '../../navigation/routes.ts';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const form = useProfileForm();

  useDiscardConfirmation(
    form.isDirty && !form.isSaved,
    'Your name and phone number will stay as they were.'
  );

  useEffect(() => {
    if (form.isSaved) navigation.goBack();
  }, [form.isSaved, navigation]);

  return (
    <Screen
      title="Name and phone"
      footer={
        <>
          <ErrorText message={form.formError} />
          <Button
            label="Save"
            isBusy={form.isSaving}
            isDisabled={!form.isDirty}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <ProfileFields {...form.fieldProps} />
    </Screen>
  );
}
