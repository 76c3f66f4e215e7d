import { expect, test } from 'vitest';
import { TEST_PLACES } from '../support/testCity.ts';
import { startPaymentScenarios } from './paymentScenarios.ts';

const scenarios = await startPaymentScenarios();
const { server, createRiderWithRide } = scenarios;

function requestExport(rider, query = {}) {
  return rider.api.get('/rides/export.csv').query(query);
}

async function listRecords(rider, query?) {
  const { text } = await requestExport(rider, query).expect(200);
  return text.split('\r\n').slice(1, -1);
}

async function createTripStartedAt(rider, startedAt) {
  const ride = await scenarios.createRideInStatus(rider, 'completed');
  await server.context.db.Ride.update(
    { startedAt },
    { where: { id: ride.id } }
  );
  return ride;
}

test('the file is UTF-8 with a byte-order mark and a header', async () => {
  const { text, headers } = await requestExport(await server.createRider());

  expect(headers['content-type']).toBe('text/csv; charset=utf-8');
  expect(text).toBe(
    '\uFEFFDate,Time,Pickup,Stops,Destination,Memo,Currency,Total,Status,Payment,Receipt number\r\n'
  );
});

test('a record has the local date, places, memo and total less refunds', async () => {
  const rider = await scenarios.createPayingRider();
  const ride = await createTripStartedAt(rider, '2027-03-02T03:30:00Z');
  await scenarios.sendUpdate(rider, ride, { memo: 'Déjeuner, "Zoë"' });
  await scenarios.sendRefund(ride, ride.finalFareCents - 1234);

  expect(await listRecords(rider)).toEqual([
    `2027-03-01,10:30 PM,${ride.pickup.label},,${ride.destination.label},` +
      '"Déjeuner, ""Zoë""",USD,12.34,Completed,Partly refunded,' +
      `20270301-${ride.id.slice(-12).toUpperCase()}`,
  ]);
});

test('both dates are included, in the pickup’s zone', async () => {
  const rider = await scenarios.createPayingRider();
  for (const startedAt of [
    '2027-01-31T23:59:59-05:00',
    '2027-02-01T00:00:00-05:00',
    '2027-02-28T23:59:59-05:00',
    '2027-03-01T00:00:00-05:00',
  ]) {
    await createTripStartedAt(rider, startedAt);
  }

  const records = await listRecords(rider, {
    from: '2027-02-01',
    to: '2027-02-28',
  });

  expect(records.map(record => record.slice(0, 10))).toEqual([
    '2027-02-01',
    '2027-02-28',
  ]);
});

test('fees are listed, but not free cancellations or open rides', async () => {
  const { rider } = await createRiderWithRide('cancelled');
  const ride = await scenarios.createRideInStatus(rider, 'arrived');
  await server.advanceClock(180);
  await scenarios.sendCancellation(rider, ride);
  await scenarios.createRideInStatus(rider, 'in_trip');

  expect(await listRecords(rider)).toEqual([
    expect.stringContaining(',USD,5.00,Cancelled,Paid,'),
  ]);
});

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', ' \t=1+1'])(
  'the text %j cannot become a formula',
  async text => {
    const pickup = { ...TEST_PLACES.pickup, label: text };
    const { rider, ride } = await createRiderWithRide(
      'completed',
      {},
      { pickup }
    );
    await scenarios.sendUpdate(rider, ride, { memo: text });

    const [record] = await listRecords(rider);

    const cells = record.split(',');
    const expectedCell = `'${text.trim()}`;
    expect([cells[2], cells[5]]).toEqual([expectedCell, expectedCell]);
  }
);

test.each(['Lunch\n=1+1', 'Lunch;=1+1'])(
  'the memo %j stays in one cell',
  async memo => {
    const { rider, ride } = await createRiderWithRide('completed');
    await scenarios.sendUpdate(rider, ride, { memo });

    expect(await listRecords(rider)).toEqual([
      expect.stringContaining(`,"${memo}",`),
    ]);
  }
);

test.each([
  { from: '2027-02-30' },
  { to: 'yesterday' },
  { from: '2027-03-02', to: '2027-03-01' },
])('the range %j is refused', async query => {
  await requestExport(await server.createRider(), query).expect(400);
});
