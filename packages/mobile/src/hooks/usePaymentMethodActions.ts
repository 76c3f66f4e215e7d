// Choosing the default method and deleting a method, each confirmed if needed.
import type { PaymentMethod } from '@evenfare/shared/contract/payments';
import { formatPaymentMethod } from '@evenfare/shared/format/paymentMethods';
import { useMutation } from '@tanstack/react-query';
import { confirmDebtCharge } from '../services/debts.ts';
import { showPaymentError } from '../services/paymentBanner.ts';
import {
  deletePaymentMethod,
  setDefaultPaymentMethod,
} from '../services/paymentMethods.ts';
import { requestConfirmation } from '../stores/confirmationStore.ts';

export function usePaymentMethodActions() {
  const selection = useMutation({
    mutationFn: setDefaultPaymentMethod,
    onError: error =>
      showPaymentError('We couldn’t use that payment method', error),
  });
  const deletion = useMutation({
    mutationFn: deletePaymentMethod,
    onError: error => showPaymentError('Payment method not deleted', error),
  });

  async function selectMethod(method: PaymentMethod): Promise<void> {
    if (await confirmDebtCharge(formatPaymentMethod(method), 'Pay now')) {
      selection.mutate(method);
    }
  }

  async function deleteMethod(method: PaymentMethod): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${formatPaymentMethod(method)}?`,
      message:
        'You can add it again at any time. Rides you’ve already booked still go ahead.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(method.id);
  }

  return {
    selectMethod,
    deleteMethod,
    isSelecting: selection.isPending,
    isBusy: selection.isPending || deletion.isPending,
  };
}
