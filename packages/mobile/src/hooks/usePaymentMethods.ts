import { useQuery } from '@tanstack/react-query';
import { paymentMethodsQuery } from '../services/paymentMethods.ts';
import { useCurrentUser } from './useCurrentUser.ts';

/** `methods` is undefined until the list has loaded. */
export function usePaymentMethods() {
  const { defaultPaymentMethodId } = useCurrentUser();
  const { data: methods, error, refetch } = useQuery(paymentMethodsQuery);
  return {
    methods,
    defaultMethod: methods?.find(({ id }) => id === defaultPaymentMethodId),
    error,
    refetch: () => void refetch(),
  };
}
