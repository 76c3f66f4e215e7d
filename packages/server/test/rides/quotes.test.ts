import { quoteEndpoints } from '@evenfare/shared/contract/quotes';
import { computeFare } from '@evenfare/shared/rules/fare';
import { expect, test } from 'vitest';
import { createRideScenarios, getErrorCode } from '../support/rideScenarios.ts';
import { TEST_CLASSES, TEST_PLACES } from '../support/testCity.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { createPayingRider, createQuote, sendQuote, sendBooking, advanceRide } =
  createRideScenarios(server);

function saveClass(id, fields) {
  return server.ops
    .put(`/ops/vehicle-classes/${id}`)
    .send({ ...TEST_CLASSES.sedan, ...fields })
    .expect(200);
}

function findOption(quote, vehicleClassId) {
  return quote.options.find(option => option.vehicleClassId === vehicleClassId);
}

function reportFreeSedan() {
  const vehicle = {
    id: 'car-1',
    vehicleClassId: 'sedan',
    ...TEST_PLACES.firstStop,
    heading: 0,
    available: true,
  };
  return server.ops
    .put('/ops/vehicles')
    .send({ items: [vehicle] })
    .expect(204);
}

test('prices the route and its stops for every class', async () => {
  const rider = await server.createRider();
  const quote = await createQuote(rider, {
    stops: [TEST_PLACES.firstStop, TEST_PLACES.secondStop],
  });

  expect(quoteEndpoints.createQuote.response.parse(quote)).toEqual(quote);
  for (const vehicleClass of Object.values(TEST_CLASSES)) {
    expect(findOption(quote, vehicleClass.id)).toMatchObject(
      computeFare(vehicleClass, { ...quote, stopCount: 2 })
    );
  }
});

test('estimates the pickup only for a class with a free car', async () => {
  await reportFreeSedan();
  const quote = await createQuote(await server.createRider());

  expect(findOption(quote, 'sedan').pickupEtaS).toBeGreaterThan(0);
  expect(findOption(quote, 'suv').pickupEtaS).toBeNull();
});

test('quotes the same fare at another hour and with no free car', async () => {
  const rider = await server.createRider();
  await reportFreeSedan();
  const quietQuote = await createQuote(rider);
  await server.advanceClock(7.5 * 3600);
  const busyQuote = await createQuote(rider);

  expect(findOption(busyQuote, 'sedan')).toEqual({
    ...findOption(quietQuote, 'sedan'),
    pickupEtaS: null,
  });
});

test.each([1800, 168 * 3600])('quotes a pickup %i s ahead', async leadS => {
  const quote = await createQuote(await server.createRider(), { leadS });
  expect(quote.scheduledFor).toBe(server.clock.getInstantAfter(leadS));
});

test.each([-60, 600, 1799, 168 * 3600 + 1])(
  'refuses a pickup %i s ahead',
  async leadS => {
    const rider = await server.createRider();
    expect(await getErrorCode(sendQuote(rider, { leadS }))).toBe(
      'schedule_window'
    );
  }
);

test('books at the last instant of a quote, although its pickup is then 20 minutes away', async () => {
  const rider = await createPayingRider();
  const quote = await createQuote(rider, { leadS: 1800 });
  await server.advanceClock(600);

  const { body: ride } = await sendBooking(rider, quote).expect(201);
  expect(ride).toMatchObject({
    status: 'matching',
    scheduledFor: quote.scheduledFor,
  });
});

test('refuses a quote after 10 minutes', async () => {
  const rider = await createPayingRider();
  const quote = await createQuote(rider);
  await server.advanceClock(601);
  expect(await getErrorCode(sendBooking(rider, quote))).toBe('quote_expired');
});

test('deletes a quote a day after it expired', async () => {
  const quote = await createQuote(await server.createRider());
  await server.advanceClock(601 + 24 * 3600);
  expect(await server.context.db.Quote.findByPk(quote.id)).toBeNull();
});

test('hides a quote from other riders', async () => {
  const quote = await createQuote(await server.createRider());
  expect(
    await getErrorCode(sendBooking(await createPayingRider(), quote))
  ).toBe('not_found');
});

test('charges the quoted fare after the rates change', async () => {
  await saveClass('repriced', {});
  const rider = await createPayingRider();
  const quote = await createQuote(rider);
  await saveClass('repriced', { baseFare: 9000 });

  const { body: ride } = await sendBooking(rider, quote, {
    vehicleClassId: 'repriced',
  });
  const { finalFareCents } = await advanceRide(rider, ride, 'completed');
  expect(finalFareCents).toBe(findOption(quote, 'repriced').fareCents);
});

test('refuses a class that was retired after the quote', async () => {
  await saveClass('retired', {});
  const rider = await createPayingRider();
  const quote = await createQuote(rider);
  await saveClass('retired', { active: false });

  expect(
    await getErrorCode(sendBooking(rider, quote, { vehicleClassId: 'retired' }))
  ).toBe('quote_expired');
});

test('completes a ride whose class was retired after the booking', async () => {
  await saveClass('retiring', {});
  const rider = await createPayingRider();
  const { body: ride } = await sendBooking(rider, await createQuote(rider), {
    vehicleClassId: 'retiring',
  });
  await saveClass('retiring', { active: false });

  expect(await advanceRide(rider, ride, 'completed')).toMatchObject({
    vehicleClassName: TEST_CLASSES.sedan.displayName,
    finalFareCents: ride.quotedFareCents,
  });
});

test('leaves out a class whose fare exceeds the largest amount', async () => {
  await saveClass('mispriced', { perKm: 100_000_000, perMin: 100_000_000 });
  const quote = await createQuote(await server.createRider());
  expect(findOption(quote, 'mispriced')).toBeUndefined();
});
