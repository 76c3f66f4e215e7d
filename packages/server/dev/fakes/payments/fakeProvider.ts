// A PaymentProvider whose behavior depends on the test card. A reference has the
// form `token:key`, so every request identifies its card.
import type { Clock } from '../../../src/ports/clock.ts';
import type {
  MoneyRequest,
  PaymentOutcome,
  PaymentProvider,
} from '../../../src/ports/payments.ts';
import type { FakeLedger, LedgerRequest } from './fakeLedger.ts';
import { FORM_PATH } from './fakePaymentsRouter.ts';
import { findTestCard } from './testCards.ts';

type FakeRequest = Pick<MoneyRequest, 'key' | 'customerId'> &
  Partial<MoneyRequest>;

export function createFakeProvider(
  ledger: FakeLedger,
  clock: Clock,
  publicUrl: string
): PaymentProvider {
  async function processRequest(
    op: LedgerRequest['op'],
    targetRef: string,
    request: FakeRequest
  ): Promise<PaymentOutcome<{ providerRef: string; expiresAt: Date }>> {
    const [token = ''] = targetRef.split(':');
    const card = findTestCard(token);
    if (!card) {
      return { status: 'declined' };
    }

    const now = clock.now();
    const providerRef = `${token}:${request.key}`;
    const { succeeded, expiresAt, callCount } = await ledger.recordRequest({
      ...request,
      op,
      ref: providerRef,
      // Many saves share a token. Stored as targets, they would skew the planner's statistics.
      targetRef: op === 'save' ? null : targetRef,
      isAllowedByCard: !card.declinedOperations.some(name => name === op),
      now,
      expiresAt: new Date(now.getTime() + card.holdDurationS * 1000),
    });

    const isMoneyOperation = op !== 'save' && op !== 'remove';
    if (card.losesFirstResponse && isMoneyOperation && callCount === 1) {
      return { status: 'unknown' };
    }
    return succeeded
      ? { status: 'succeeded', providerRef, expiresAt }
      : { status: 'declined' };
  }

  return {
    createForm({ returnUrl, state }) {
      const query = new URLSearchParams({ returnUrl, state }).toString();
      return Promise.resolve({ url: `${publicUrl}${FORM_PATH}?${query}` });
    },
    async saveMethod(request) {
      const card = findTestCard(request.token);
      if (!card) {
        return { status: 'declined' };
      }
      const outcome = await processRequest('save', card.token, request);
      return { ...outcome, ...card.summary };
    },
    removeMethod: request =>
      processRequest('remove', request.methodRef, request),
    authorize: request =>
      processRequest('authorize', request.methodRef, request),
    capture: request => processRequest('capture', request.holdRef, request),
    release: request => processRequest('release', request.holdRef, request),
    charge: request => processRequest('charge', request.methodRef, request),
    refund: request => processRequest('refund', request.chargeRef, request),
  };
}
