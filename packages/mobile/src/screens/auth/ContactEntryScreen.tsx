// Asks for the email address or phone number that will receive a code.
import { contactSchema } from '@evenfare/shared/contract/account';
import { useState } from 'react';
import { Button } from '../../components/ui/Button.tsx';
import { FormIntro } from '../../components/ui/FormIntro.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { TextField } from '../../components/ui/TextField.tsx';
import { getValidationMessage } from '../../helpers/getValidationMessage.ts';
import { useContactVerification } from '../../hooks/useContactVerification.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { getErrorMessage } from '../../services/api/apiErrors.ts';

const INTROS_BY_PURPOSE = {
  signIn: {
    title: 'Sign in',
    message: 'We’ll send you a code. If you’re new, this creates your account.',
  },
  changeContact: {
    title: 'Change sign-in',
    message:
      'We’ll send a code to your new email or number. Your other devices will be signed out.',
  },
};

export function ContactEntryScreen({
  navigation,
  route,
}: ScreenProps<'ContactEntry'>) {
  const { purpose } = route.params;
  const { codeRequest } = useContactVerification(purpose);
  const [contact, setContact] = useState('');
  const [error, setError] = useState<string>();

  function handleChangeText(text: string) {
    setContact(text);
    setError(undefined);
  }

  function handleSubmit() {
    const validationMessage = getValidationMessage(contactSchema, contact);
    setError(validationMessage);
    if (validationMessage || codeRequest.isPending) return;
    codeRequest.mutate(contact, {
      onSuccess: ({ challengeId }) =>
        navigation.navigate('CodeEntry', {
          purpose,
          contact: contact.trim().toLowerCase(),
          challengeId,
        }),
      onError: requestError => setError(getErrorMessage(requestError)),
    });
  }

  return (
    <Screen
      footer={
        <Button
          label="Send code"
          isBusy={codeRequest.isPending}
          onPress={handleSubmit}
        />
      }
    >
      <FormIntro {...INTROS_BY_PURPOSE[purpose]} />
      <TextField
        label="Email or phone number"
        hint="For a phone number, include the country code."
        value={contact}
        error={error}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
    </Screen>
  );
}
