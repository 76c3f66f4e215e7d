import type { PaymentMethod } from '@evenfare/shared/contract/payments';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePorts } from '../context/PortsContext.ts';
import { confirmDebtCharge } from '../services/debts.ts';
import { showPaymentError } from '../services/paymentBanner.ts';
import { openPaymentForm } from '../services/paymentMethods.ts';
import { usePaymentMethodStore } from '../stores/paymentMethodStore.ts';

/** Opens the provider's secure form. Results and errors appear as banners. */
export function useAddPaymentMethod(onAdded?: (method: PaymentMethod) => void) {
  const { secureForm } = usePorts();
  const isSaving = usePaymentMethodStore(state => state.isSaving);
  const { mutate, isPending: isOpening } = useMutation({
    mutationFn: async () => {
      if (await confirmDebtCharge('the payment method you add', 'Continue')) {
        await openPaymentForm(secureForm);
      }
    },
    onError: error =>
      showPaymentError('We couldn’t open the payment form', error),
  });

  useEffect(
    () =>
      usePaymentMethodStore.subscribe(({ lastAddedMethod }, previous) => {
        if (lastAddedMethod && lastAddedMethod !== previous.lastAddedMethod) {
          onAdded?.(lastAddedMethod);
        }
      }),
    [onAdded]
  );

  return { addPaymentMethod: () => mutate(), isAdding: isOpening || isSaving };
}
