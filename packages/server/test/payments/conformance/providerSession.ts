// Calls a payment provider as one new customer, the way the server does.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

const MAX_ATTEMPT_COUNT = 5;
const MAX_KEY_LENGTH = 64;

export function createKey() {
  return randomUUID().padStart(MAX_KEY_LENGTH, 'k');
}

export function createProviderSession({ payments, createTestToken, currency }) {
  const customerId = randomUUID();
  const rideId = randomUUID();

  /** Repeats the request with the same key until its outcome is definite. */
  async function sendRequest(methodName, fields) {
    const request = {
      key: createKey(),
      customerId,
      rideId,
      currency,
      ...fields,
    };
    let lastError;
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
      try {
        const outcome = await payments[methodName](request);
        if (outcome.status !== 'unknown') {
          return outcome;
        }
      } catch (error) {
        lastError = error;
      }
    }
    throw new Error(
      `${methodName} had no definite outcome after ${MAX_ATTEMPT_COUNT} attempts`,
      { cause: lastError }
    );
  }

  async function expectStatus(expectedStatus, methodName, fields) {
    const outcome = await sendRequest(methodName, fields);
    assert.equal(
      outcome.status,
      expectedStatus,
      `${methodName} returned "${outcome.status}", expected "${expectedStatus}"`
    );
    return outcome;
  }

  const expectSuccess = (methodName, fields) =>
    expectStatus('succeeded', methodName, fields);
  const expectDecline = (methodName, fields) =>
    expectStatus('declined', methodName, fields);

  function createToken(behavior = 'succeeds') {
    return createTestToken({ behavior, customerId });
  }

  async function createMethodRef(behavior?) {
    const token = await createToken(behavior);
    return (await expectSuccess('saveMethod', { token })).providerRef;
  }

  async function createPaymentRef(methodName, amountCents) {
    const methodRef = await createMethodRef();
    const outcome = await expectSuccess(methodName, { methodRef, amountCents });
    return outcome.providerRef;
  }

  return {
    expectSuccess,
    expectDecline,
    createToken,
    createMethodRef,
    createHoldRef: amountCents => createPaymentRef('authorize', amountCents),
    createChargeRef: amountCents => createPaymentRef('charge', amountCents),
    createForm: fields => payments.createForm({ customerId, ...fields }),
  };
}
