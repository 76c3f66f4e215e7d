// Takes the code that was sent to a contact, and submits it at the last digit.
import { SIGN_IN_CODE_LENGTH } from '@evenfare/shared/contract/account';
import { formatCountdown } from '@evenfare/shared/format/time';
import { useState } from 'react';
import { AppText } from '../../components/ui/AppText.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { FormIntro } from '../../components/ui/FormIntro.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { TextButton } from '../../components/ui/TextButton.tsx';
import { TextField } from '../../components/ui/TextField.tsx';
import { useContactVerification } from '../../hooks/useContactVerification.ts';
import { useServerNow } from '../../hooks/useServerNow.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { getErrorMessage, hasErrorCode } from '../../services/api/apiErrors.ts';
import { showBanner } from '../../stores/bannerStore.ts';
import { createStylesHook } from '../../theme/createStylesHook.ts';

const RESEND_DELAY_MS = 30_000;

/** Accepts pasted text with separators, and full-width digits. */
function extractCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\D/g, '')
    .slice(0, SIGN_IN_CODE_LENGTH);
}

export function CodeEntryScreen({
  navigation,
  route,
}: ScreenProps<'CodeEntry'>) {
  const { purpose, contact, challengeId } = route.params;
  const styles = useStyles();
  const nowMs = useServerNow();
  const { codeRequest, codeSubmission } = useContactVerification(purpose);
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const resendDelayS = (sentAtMs + RESEND_DELAY_MS - nowMs) / 1000;

  function handleError(requestError: Error) {
    setError(getErrorMessage(requestError));
    // Autofill appends, so it needs an empty field.
    if (hasErrorCode(requestError, 'invalid_code')) setCode('');
  }

  // After a sign-in the stack replaces this screen by itself.
  function handleVerified() {
    if (purpose === 'changeContact') {
      navigation.popTo('Profile');
      showBanner({ title: 'Sign-in updated', tone: 'positive' });
    }
  }

  function submitCode(completeCode: string) {
    if (codeSubmission.isPending) return;
    setError(undefined);
    codeSubmission.mutate(
      { challengeId, code: completeCode },
      { onSuccess: handleVerified, onError: handleError }
    );
  }

  function handleChangeText(text: string) {
    const nextCode = extractCode(text);
    if (nextCode === code) return;
    setCode(nextCode);
    setError(undefined);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) submitCode(nextCode);
  }

  function handleResend() {
    setError(undefined);
    codeRequest.mutate(contact, {
      onSuccess: challenge => {
        navigation.setParams(challenge);
        setCode('');
        setSentAtMs(nowMs);
      },
      onError: handleError,
    });
  }

  return (
    <Screen
      footer={
        <Button
          label="Continue"
          isBusy={codeSubmission.isPending}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
      }
    >
      <FormIntro
        title="Enter your code"
        message={`We sent ${codeRequest.isSuccess ? 'a new one' : 'it'} to ${contact}. It works for 10 minutes.`}
      />
      <TextField
        label="6-digit code"
        value={code}
        error={error}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        maxFontSizeMultiplier={1.4}
        onChangeText={handleChangeText}
        style={styles.code}
      />
      {resendDelayS > 0 ? (
        <AppText
          color="muted"
          align="center"
          isTabular
          style={styles.countdown}
        >{`Send a new code in ${formatCountdown(resendDelayS)}`}</AppText>
      ) : (
        <TextButton
          label="Send a new code"
          isBusy={codeRequest.isPending}
          onPress={handleResend}
          style={styles.resend}
        />
      )}
    </Screen>
  );
}

const useStyles = createStylesHook(({ space, typography }) => ({
  code: {
    fontFamily: typography.title.fontFamily,
    fontSize: 26,
    fontVariant: ['tabular-nums'],
    letterSpacing: space.md,
    textAlign: 'center',
  },
  countdown: { marginTop: space.gutter },
  resend: { marginTop: space.sm },
}));
