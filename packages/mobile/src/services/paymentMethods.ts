// Lists, adds and deletes payment methods, and keeps their cache current.
import {
  paymentEndpoints,
  type PaymentMethod,
} from '@evenfare/shared/contract/payments';
import { formatPaymentMethod } from '@evenfare/shared/format/paymentMethods';
import { queryOptions } from '@tanstack/react-query';
import { combineCleanups } from '../helpers/combineCleanups.ts';
import type { SecureForm } from '../ports/secureForm.ts';
import { usePaymentMethodStore } from '../stores/paymentMethodStore.ts';
import { refreshCurrentUser, updateProfile } from './account.ts';
import { getErrorMessage, isDefiniteRefusal } from './api/apiErrors.ts';
import { callApi } from './api/callApi.ts';
import { getDebts, reportCollection } from './debts.ts';
import { showPaymentBanner, showPaymentError } from './paymentBanner.ts';
import { queryClient } from './queryClient.ts';
import { addFrameListener } from './riderSocket.ts';

export const paymentMethodsQuery = queryOptions({
  queryKey: ['paymentMethods'],
  queryFn: async ({ signal }) => {
    const { items } = await callApi(paymentEndpoints.listPaymentMethods, {
      signal,
    });
    return items;
  },
});

function refreshPaymentMethods(): Promise<void> {
  return queryClient.invalidateQueries(paymentMethodsQuery);
}

export async function openPaymentForm(secureForm: SecureForm): Promise<void> {
  const form = await callApi(paymentEndpoints.createPaymentForm, {
    body: { returnUrl: secureForm.returnUrl },
  });
  await secureForm.open(form);
}

async function addPaymentMethod(token: string): Promise<PaymentMethod> {
  const debts = getDebts();
  const method = await callApi(paymentEndpoints.addPaymentMethod, {
    body: { token },
  });
  await Promise.all([refreshPaymentMethods(), refreshCurrentUser()]);

  const methodName = formatPaymentMethod(method);
  if (debts.length === 0) {
    showPaymentBanner({ title: `${methodName} added`, tone: 'positive' });
  } else if ((await reportCollection(debts, method)) !== 'declined') {
    // Otherwise the next booking would preselect the method that failed.
    await updateProfile({ defaultPaymentMethodId: method.id }).catch(error =>
      showPaymentError(`${methodName} was added, but isn’t your default`, error)
    );
  }
  return method;
}

async function handleFormToken(token: string): Promise<void> {
  usePaymentMethodStore.setState({ isSaving: true });
  try {
    const lastAddedMethod = await addPaymentMethod(token);
    usePaymentMethodStore.setState({ lastAddedMethod });
  } catch (error) {
    // Resending the token spares the rider from entering the card again.
    const canRetry = !isDefiniteRefusal(error);
    showPaymentBanner({
      title: 'We couldn’t finish adding your payment method',
      detail: canRetry ? 'Tap to try again.' : getErrorMessage(error),
      tone: 'danger',
      onPress: canRetry ? () => void handleFormToken(token) : undefined,
    });
  } finally {
    usePaymentMethodStore.setState({ isSaving: false });
  }
}

/** The server charges any debt to the method, even if it is already the default. */
export async function setDefaultPaymentMethod(
  method: PaymentMethod
): Promise<void> {
  const debts = getDebts();
  await updateProfile({ defaultPaymentMethodId: method.id });
  if (debts.length > 0) await reportCollection(debts, method);
}

export async function deletePaymentMethod(id: string): Promise<void> {
  await callApi(paymentEndpoints.deletePaymentMethod, { params: { id } });
  await Promise.all([refreshPaymentMethods(), refreshCurrentUser()]);
}

/** Runs for the whole session, because the form's redirect can launch the app. */
export function startPaymentMethodSync(secureForm: SecureForm): () => void {
  return combineCleanups(
    secureForm.onToken(token => void handleFormToken(token)),
    addFrameListener('account', () => void refreshPaymentMethods())
  );
}
