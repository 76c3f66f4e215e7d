// Edits the rider's name and phone number.
import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { ProfileFields } from '../../components/account/ProfileFields.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { ErrorText } from '../../components/ui/ErrorText.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { useProfileForm } from '../../hooks/useProfileForm.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { requestConfirmation } from '../../stores/confirmationStore.ts';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const form = useProfileForm();

  async function confirmDiscard(blockedAction: NavigationAction) {
    const isConfirmed = await requestConfirmation({
      title: 'Discard your changes?',
      message: 'Your name and phone number will stay as they were.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(blockedAction);
  }

  usePreventRemove(
    form.isDirty && !form.isSaved,
    ({ data }) => void confirmDiscard(data.action)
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
