// Asks a new rider for a name and phone number.
import { ProfileFields } from '../../components/account/ProfileFields.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { ErrorText } from '../../components/ui/ErrorText.tsx';
import { FormIntro } from '../../components/ui/FormIntro.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { useProfileForm } from '../../hooks/useProfileForm.ts';
import { signOut } from '../../services/session.ts';

export function ProfileSetupScreen() {
  const form = useProfileForm();
  return (
    <Screen
      onBack={() => void signOut()}
      footer={
        <>
          <ErrorText message={form.formError} />
          <Button
            label="Start riding"
            isBusy={form.isSaving}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <FormIntro
        title="About you"
        message="So your driver knows who to look for."
      />
      <ProfileFields {...form.fieldProps} />
    </Screen>
  );
}
