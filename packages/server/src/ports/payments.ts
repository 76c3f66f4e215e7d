// The payment interface that an operator implements. docs/providers.md states
// the full contract, and `npm run payments:conformance` checks it.
import type { PaymentMethodSummary } from '@evenfare/shared/contract/payments';

/**
 * `declined` guarantees that nothing took effect. Every other failure is
 * `unknown`, which is also how a rejection or a timeout is treated.
 */
export type PaymentOutcome<Result = object> =
  | ({ status: 'succeeded' } & Result)
  | { status: 'declined' }
  | { status: 'unknown' };

interface KeyedRequest {
  /** At most 64 characters. A repeated key returns the first outcome. */
  key: string;
  /** The rider's id. */
  customerId: string;
}

export interface MoneyRequest extends KeyedRequest {
  rideId: string;
  /** Minor units of `currency`. */
  amountCents: number;
  currency: string;
}

export interface PaymentProvider {
  /**
   * Returns the URL of the hosted card and wallet form. The form redirects to
   * `returnUrl` with the query parameters `state` and, unless cancelled, `token`.
   */
  createForm(request: {
    customerId: string;
    returnUrl: string;
    state: string;
  }): Promise<{ url: string }>;

  saveMethod(
    request: KeyedRequest & { token: string }
  ): Promise<PaymentOutcome<PaymentMethodSummary & { providerRef: string }>>;

  /** Succeeds if the method is already removed. */
  removeMethod(
    request: KeyedRequest & { methodRef: string }
  ): Promise<PaymentOutcome>;

  /** Places a hold. Its `providerRef` is the `holdRef` of later requests. */
  authorize(
    request: MoneyRequest & { methodRef: string }
  ): Promise<PaymentOutcome<{ providerRef: string; expiresAt: Date }>>;

  /** Takes at most the held amount, and releases the remainder. */
  capture(
    request: MoneyRequest & { holdRef: string }
  ): Promise<PaymentOutcome<{ providerRef: string }>>;

  /** Releases a whole hold. Succeeds if the hold has expired. */
  release(request: MoneyRequest & { holdRef: string }): Promise<PaymentOutcome>;

  /** Takes an amount without a hold. */
  charge(
    request: MoneyRequest & { methodRef: string }
  ): Promise<PaymentOutcome<{ providerRef: string }>>;

  /** `chargeRef` is the `providerRef` of a capture or a charge. */
  refund(
    request: MoneyRequest & { chargeRef: string }
  ): Promise<PaymentOutcome>;
}
