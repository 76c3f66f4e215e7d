import pTimeout from 'p-timeout';
import type { PaymentOutcome, PaymentProvider } from '../../ports/payments.ts';
import type { ServiceContext } from '../context.ts';

/** A request waits this long at most twice, which fits the app's 10 s timeout. */
export const REQUEST_PAYMENT_TIMEOUT_MS = 4000;

/** Runs one provider call, and maps a rejection or a timeout to `unknown`. */
export async function callProvider<Result>(
  { providers, logger }: ServiceContext,
  timeoutMs: number,
  sendRequest: (provider: PaymentProvider) => Promise<PaymentOutcome<Result>>
): Promise<PaymentOutcome<Result>> {
  try {
    return await pTimeout(sendRequest(providers.payments), {
      milliseconds: timeoutMs,
    });
  } catch (error) {
    logger.warn({ err: error }, 'Payment provider call failed');
    return { status: 'unknown' };
  }
}
