// Verifies an email address or phone number with a code.
import { accountEndpoints } from '@evenfare/shared/contract/account';
import { useMutation } from '@tanstack/react-query';
import { changeContact } from '../services/account.ts';
import { callApi } from '../services/api/callApi.ts';
import { signIn } from '../services/session.ts';

const STEPS_BY_PURPOSE = {
  signIn: {
    codeEndpoint: accountEndpoints.requestSignInCode,
    submitCode: signIn,
  },
  changeContact: {
    codeEndpoint: accountEndpoints.requestContactChangeCode,
    submitCode: changeContact,
  },
};

export type VerificationPurpose = keyof typeof STEPS_BY_PURPOSE;

export function useContactVerification(purpose: VerificationPurpose) {
  const { codeEndpoint, submitCode } = STEPS_BY_PURPOSE[purpose];
  const codeRequest = useMutation({
    mutationFn: (contact: string) =>
      callApi(codeEndpoint, { body: { contact } }),
  });
  const codeSubmission = useMutation({ mutationFn: submitCode });
  return { codeRequest, codeSubmission };
}
