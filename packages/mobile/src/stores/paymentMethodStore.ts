// The progress of saving a method, which outlives the screen that opened the form.
import type { PaymentMethod } from '@evenfare/shared/contract/payments';
import { createRiderStore } from './createRiderStore.ts';

interface PaymentMethodState {
  isSaving: boolean;
  lastAddedMethod: PaymentMethod | null;
}

export const usePaymentMethodStore = createRiderStore<PaymentMethodState>({
  isSaving: false,
  lastAddedMethod: null,
});
