// Sends a claimed operation to the provider, outside any transaction.
import type { PaymentOutcome, PaymentProvider } from '../../ports/payments.ts';
import type { ServiceContext } from '../context.ts';
import { callProvider } from './callProvider.ts';
import type { ClaimedOperation } from './claimNextOperation.ts';

const OPERATION_TIMEOUT_MS = 30_000;

export type OperationOutcome = PaymentOutcome<{
  providerRef?: string;
  expiresAt?: Date;
}>;

function sendRequest(
  provider: PaymentProvider,
  { kind, targetRef, ...request }: ClaimedOperation
): Promise<OperationOutcome> {
  switch (kind) {
    case 'authorize':
    case 'charge':
      return provider[kind]({ ...request, methodRef: targetRef });
    case 'capture':
    case 'release':
      return provider[kind]({ ...request, holdRef: targetRef });
    case 'refund':
      return provider.refund({ ...request, chargeRef: targetRef });
  }
}

export function sendOperation(
  context: ServiceContext,
  operation: ClaimedOperation
): Promise<OperationOutcome> {
  return callProvider(context, OPERATION_TIMEOUT_MS, provider =>
    sendRequest(provider, operation)
  );
}
