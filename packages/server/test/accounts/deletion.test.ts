import { beforeAll, describe, expect, test } from 'vitest';
import { dumpTables } from '../support/dumpTables.ts';
import { createPopulatedAccount } from '../support/populatedAccount.ts';
import { createRideScenarios } from '../support/rideScenarios.ts';
import { createSignInSteps } from '../support/signInSteps.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const scenarios = createRideScenarios(server);
const { requestCode, signIn } = createSignInSteps(server);

async function isErased(rider) {
  return (await server.context.db.User.findByPk(rider.id)).erasedAt !== null;
}

async function deleteAccountAfterRide(status, riderOptions = {}) {
  const rider = await scenarios.createPayingRider(riderOptions);
  const ride = await scenarios.createRideInStatus(rider, status);
  await rider.api.delete('/me').expect(202);
  await server.advanceClock(0);
  return { rider, ride };
}

describe('after a deletion settles', () => {
  let account;
  let tablesBefore;

  beforeAll(async () => {
    tablesBefore = await dumpTables(server.context.db);
    account = await createPopulatedAccount(server, 'zebulon');
    await requestCode(account.contact);
    await account.rider.api.delete('/me').expect(202);
    await server.advanceClock(1);
  });

  test('no table holds the rider’s personal data', async () => {
    // Unchanged tables are skipped, as the city's own hold street coordinates.
    const changedTables = Object.entries(
      await dumpTables(server.context.db)
    ).filter(([name, json]) => json !== tablesBefore[name]);
    const leaks = changedTables.flatMap(([name, json]) =>
      account.personalValues
        .filter(value => json.includes(value))
        .map(value => `${name}: ${value}`)
    );
    expect(changedTables.map(([name]) => name)).toContain('rides');
    expect(leaks).toEqual([]);
  });

  test('amounts and dates remain', async () => {
    const { id, createdAt, quotedFareCents } = account.completedRide;
    const { body } = await server.ops.get(`/ops/rides/${id}`);
    expect(body).toMatchObject({
      createdAt,
      payment: { status: 'captured', amountCents: quotedFareCents },
    });
  });

  test('the provider holds no saved method', async () => {
    expect(
      await server.fakes.payments.ledger.countSavedMethods(account.rider.id)
    ).toBe(0);
  });

  test('the hold of the scheduled ride is released', async () => {
    const entries = await scenarios.listLedgerEntries(account.scheduledRide);
    expect(entries.map(([op]) => op)).toEqual(['authorize', 'release']);
  });

  test('the session has ended', async () => {
    await account.rider.api.get('/me').expect(401);
  });

  test('the contact signs in to a new account', async () => {
    expect((await signIn(account.contact)).id).not.toBe(account.rider.id);
  });
});

test('a fee above maxFeeCents stops the deletion', async () => {
  const rider = await scenarios.createPayingRider();
  await scenarios.createRideInStatus(rider, 'driver_assigned');
  await server.advanceClock(121);
  const { body } = await rider.api.delete('/me?maxFeeCents=0').expect(409);
  expect(body.code).toBe('fee_changed');
  expect((await rider.api.get('/me')).body.deletionRequestedAt).toBeNull();
});

test('erasure waits for a trip in progress', async () => {
  const { rider, ride } = await deleteAccountAfterRide('in_trip');
  expect(await isErased(rider)).toBe(false);
  await scenarios.advanceRide(rider, ride, 'completed');
  await server.advanceClock(1);
  expect(await isErased(rider)).toBe(true);
});

test('a debt delays erasure by 30 days', async () => {
  const { rider } = await deleteAccountAfterRide('completed', {
    cardToken: 'tok_capture_refused',
  });
  await server.advanceClock(30 * 86_400 - 1);
  expect(await isErased(rider)).toBe(false);
  await server.advanceClock(1);
  expect(await isErased(rider)).toBe(true);
});

test('paying the debt lets erasure proceed', async () => {
  const { rider } = await deleteAccountAfterRide('completed', {
    cardToken: 'tok_capture_refused',
  });
  await rider.api
    .post('/payment-methods')
    .send({ token: 'tok_card' })
    .expect(201);
  await server.advanceClock(1);
  expect(await isErased(rider)).toBe(true);
});
