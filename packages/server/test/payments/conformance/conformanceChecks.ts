// What the server relies on in a payment provider. Each check receives a new
// session from createProviderSession, and rejects if the provider differs.
import assert from 'node:assert/strict';
import { createKey } from './providerSession.ts';

const MIN_HOLD_DURATION_MS = 36 * 3_600_000;

async function sendTwice(session, methodName, fields) {
  const request = { key: createKey(), ...fields };
  const first = await session.expectSuccess(methodName, request);
  const second = await session.expectSuccess(methodName, request);
  assert.equal(second.providerRef, first.providerRef);
}

export const CONFORMANCE_CHECKS = {
  async 'createForm returns a web URL'(session) {
    const { url } = await session.createForm({
      returnUrl: 'evenfare://payment-form',
      state: createKey(),
    });
    assert.match(url, /^https?:\/\//);
  },

  async 'saveMethod describes the method'(session) {
    const token = await session.createToken();
    const method = await session.expectSuccess('saveMethod', { token });
    assert.match(method.kind, /^(card|wallet)$/);
    assert.match(method.brand, /\S/);
    assert.match(method.last4, /^\d{4}$/);
    assert.match(method.providerRef, /\S/);
  },

  async 'saveMethod declines an invalid token'(session) {
    await session.expectDecline('saveMethod', { token: 'invalid-token' });
  },

  async 'saveMethod is idempotent'(session) {
    const token = await session.createToken();
    await sendTwice(session, 'saveMethod', { token });
  },

  async 'removeMethod stops further charges'(session) {
    const methodRef = await session.createMethodRef();
    await session.expectSuccess('removeMethod', { methodRef });
    await session.expectDecline('charge', { methodRef, amountCents: 1000 });
  },

  async 'removeMethod succeeds for a removed method'(session) {
    const methodRef = await session.createMethodRef();
    await session.expectSuccess('removeMethod', { methodRef });
    await session.expectSuccess('removeMethod', { methodRef });
  },

  async 'removeMethod leaves a second copy of the card usable'(session) {
    const removedRef = await session.createMethodRef();
    const methodRef = await session.createMethodRef();
    await session.expectSuccess('removeMethod', { methodRef: removedRef });
    await session.expectSuccess('charge', { methodRef, amountCents: 1000 });
  },

  async 'authorize reports an expiry at least 36 hours ahead'(session) {
    const { expiresAt } = await session.expectSuccess('authorize', {
      methodRef: await session.createMethodRef(),
      amountCents: 2000,
    });
    assert.ok(expiresAt instanceof Date, 'expiresAt must be a Date');
    assert.ok(expiresAt.getTime() - Date.now() >= MIN_HOLD_DURATION_MS);
  },

  async 'authorize reports a decline'(session) {
    const methodRef = await session.createMethodRef('declines');
    await session.expectDecline('authorize', { methodRef, amountCents: 2000 });
  },

  async 'authorize is idempotent'(session) {
    const methodRef = await session.createMethodRef();
    await sendTwice(session, 'authorize', { methodRef, amountCents: 2000 });
  },

  async 'capture declines more than the hold'(session) {
    const holdRef = await session.createHoldRef(2000);
    await session.expectDecline('capture', { holdRef, amountCents: 4000 });
  },

  async 'a partial capture closes the hold'(session) {
    const holdRef = await session.createHoldRef(2000);
    await session.expectSuccess('capture', { holdRef, amountCents: 500 });
    await session.expectDecline('capture', { holdRef, amountCents: 500 });
  },

  async 'capture is idempotent'(session) {
    const holdRef = await session.createHoldRef(2000);
    await sendTwice(session, 'capture', { holdRef, amountCents: 2000 });
  },

  async 'release closes the hold'(session) {
    const holdRef = await session.createHoldRef(2000);
    await session.expectSuccess('release', { holdRef, amountCents: 2000 });
    await session.expectDecline('capture', { holdRef, amountCents: 2000 });
  },

  async 'release is idempotent'(session) {
    const holdRef = await session.createHoldRef(2000);
    await sendTwice(session, 'release', { holdRef, amountCents: 2000 });
  },

  async 'charge reports a decline'(session) {
    const methodRef = await session.createMethodRef('declines');
    await session.expectDecline('charge', { methodRef, amountCents: 1000 });
  },

  async 'charge is idempotent'(session) {
    const methodRef = await session.createMethodRef();
    await sendTwice(session, 'charge', { methodRef, amountCents: 1000 });
  },

  async 'concurrent charges with one key take effect once'(session) {
    const methodRef = await session.createMethodRef();
    const request = { key: createKey(), methodRef, amountCents: 1000 };
    const [first, second] = await Promise.all([
      session.expectSuccess('charge', request),
      session.expectSuccess('charge', request),
    ]);
    assert.equal(second.providerRef, first.providerRef);
  },

  async 'refund returns at most what a partial capture took'(session) {
    const { providerRef: chargeRef } = await session.expectSuccess('capture', {
      holdRef: await session.createHoldRef(2000),
      amountCents: 1500,
    });
    await session.expectDecline('refund', { chargeRef, amountCents: 1600 });
    await session.expectSuccess('refund', { chargeRef, amountCents: 1500 });
  },

  async 'refund declines more than what remains'(session) {
    const chargeRef = await session.createChargeRef(1000);
    await session.expectSuccess('refund', { chargeRef, amountCents: 600 });
    await session.expectDecline('refund', { chargeRef, amountCents: 600 });
  },

  async 'refund is idempotent'(session) {
    const chargeRef = await session.createChargeRef(1000);
    await sendTwice(session, 'refund', { chargeRef, amountCents: 400 });
    await session.expectSuccess('refund', { chargeRef, amountCents: 600 });
  },
};
