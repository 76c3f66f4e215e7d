// Choosing the default method and deleting a method, each confirmed if needed.
import type { PaymentMethod } from '@evenfare/shared/contract/payments';
import {
  describeLastMethodRule,
  formatPaymentMethod,
} from '@evenfare/shared/format/paymentMethods';
import { useMutation } from '@tanstack/react-query';
import { confirmDebtCharge } from '../services/debts.ts';
import {
  showPaymentBanner,
  showPaymentError,
} from '../services/paymentBanner.ts';
import {
  deletePaymentMethod,
  setDefaultPaymentMethod,
} from '../services/paymentMethods.ts';
import { requestConfirmation } from '../stores/confirmationStore.ts';
import { useCurrentUser } from './useCurrentUser.ts';
import { useOpenRides } from './useOpenRides.ts';
import { usePaymentMethods } from './usePaymentMethods.ts';

const NOT_DELETED_TITLE = 'Payment method not deleted';

export function usePaymentMethodActions() {
  const { methods } = usePaymentMethods();
  const isOwing = useCurrentUser().owing.length > 0;
  const hasOpenRide = useOpenRides().rides.length > 0;
  const selection = useMutation({
    mutationFn: setDefaultPaymentMethod,
    onError: error =>
      showPaymentError('We couldn’t use that payment method', error),
  });
  const deletion = useMutation({
    mutationFn: deletePaymentMethod,
    onError: error => showPaymentError(NOT_DELETED_TITLE, error),
  });

  async function selectMethod(method: PaymentMethod): Promise<void> {
    if (await confirmDebtCharge(formatPaymentMethod(method), 'Pay now')) {
      selection.mutate(method);
    }
  }

  async function deleteMethod(method: PaymentMethod): Promise<void> {
    if (methods?.length === 1 && (isOwing || hasOpenRide)) {
      const detail = describeLastMethodRule(isOwing);
      showPaymentBanner({ title: NOT_DELETED_TITLE, detail, tone: 'caution' });
      return;
    }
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
