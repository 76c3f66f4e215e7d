import { computeFare } from '@evenfare/shared/rules/fare';
import { extractText, getDocumentProxy } from 'unpdf';
import { describe, expect, test } from 'vitest';
import { TEST_CLASSES, TEST_PLACES } from '../support/testCity.ts';
import { declineRequest, startPaymentScenarios } from './paymentScenarios.ts';

const scenarios = await startPaymentScenarios();
const { server, createRiderWithRide } = scenarios;

function requestReceipt(rider, ride) {
  return rider.api.get(`/rides/${ride.id}/receipt.pdf`);
}

/** Also asserts that the receipt is a PDF of one page. */
async function getReceiptText(rider, ride) {
  const { body } = await requestReceipt(rider, ride)
    .expect(200)
    .expect('Content-Type', 'application/pdf');
  const { text: pages } = await extractText(new Uint8Array(body));
  expect(pages).toHaveLength(1);
  return pages[0].replace(/\s+/g, ' ');
}

/** No route of the test city has these exact measures, so the stored quote is edited. */
async function completeRideMeasuring(rider, measures) {
  const { id } = await scenarios.createQuote(rider);
  const quote = await server.context.db.Quote.findByPk(id);
  const fare = computeFare(TEST_CLASSES.sedan, { ...measures, stopCount: 0 });
  await quote.update({
    route: { ...quote.route, ...measures },
    options: quote.options.map(option => ({ ...option, ...fare })),
  });
  const { body: ride } = await scenarios.sendBooking(rider, quote).expect(201);
  return scenarios.advanceRide(rider, ride, 'completed');
}

describe('content', () => {
  test('a receipt names the parties, places, local times and method', async () => {
    const { rider, ride } = await createRiderWithRide('completed');
    await server.context.db.Ride.update(
      { startedAt: '2027-03-14T06:50:00Z', endedAt: '2027-03-14T07:10:00Z' },
      { where: { id: ride.id } }
    );

    const text = await getReceiptText(rider, ride);

    expect(text).toMatch(/No\. 20270314-[\dA-F]{12}/);
    expect(text).toContain('Issued by Evenfare Mobility Inc. 1 Harbor Square');
    expect(text).toContain('Tax ID 00-0000000 Rider Ada Rider');
    expect(text).toContain(`Pickup · 1:50 AM ${ride.pickup.label}`);
    expect(text).toContain(`Destination · 3:10 AM ${ride.destination.label}`);
    expect(text).toContain('Charged Visa •••• 4242');
  });

  test('10,100 m and 1,210 s are quoted, captured and printed as 3276', async () => {
    const rider = await scenarios.createPayingRider();
    const measures = { distanceM: 10_100, durationS: 1210 };

    const ride = await completeRideMeasuring(rider, measures);

    expect(ride.quotedFareCents).toBe(3276);
    expect(await scenarios.listLedger(ride)).toContainEqual(['capture', 3276]);
    expect(await getReceiptText(rider, ride)).toContain(
      'Base fare $5.00 ' +
        'Distance 10.100 km × $1.85 per km $18.69 ' +
        'Time 20 min 10 s × $0.45 per min $9.07 ' +
        'Total USD, including tax and tolls $32.76'
    );
  });

  test('the CO₂ estimate is printed with its factors', async () => {
    const rider = await scenarios.createPayingRider();
    const measures = { distanceM: 20_000, durationS: 1500 };
    const ride = await completeRideMeasuring(rider, measures);

    expect(await getReceiptText(rider, ride)).toMatch(
      /avoided about 3\.5 kg of CO.*estimate.*249 g per km.*0\.2 kWh per km at 370 g/
    );
  });

  test('a minimum fare shows its top-up', async () => {
    const rider = await scenarios.createPayingRider();
    const measures = { distanceM: 400, durationS: 60 };
    const ride = await completeRideMeasuring(rider, measures);

    expect(await getReceiptText(rider, ride)).toContain(
      'Minimum fare top-up Up to the $8.00 minimum $1.81'
    );
  });

  test('a cancellation fee has a receipt', async () => {
    const { rider, ride } = await createRiderWithRide('arrived');
    await server.advanceClock(180);
    await scenarios.sendCancellation(rider, ride);

    const text = await getReceiptText(rider, ride);

    expect(text).toMatch(/Cancellation fee .* Amount paid \$5\.00/);
    expect(text).not.toContain('avoided');
  });

  test('refunds are added up and deducted', async () => {
    const { rider, ride, fareCents } = await createRiderWithRide('completed');
    await scenarios.sendRefund(ride, 200);
    await scenarios.sendRefund(ride, 150);

    expect(await getReceiptText(rider, ride)).toContain(
      `−$3.50 Amount paid $${((fareCents - 350) / 100).toFixed(2)}`
    );
  });

  test('a partly paid ride states what is still due', async () => {
    const { rider, ride } = await createRiderWithRide('in_trip');
    await scenarios.changeRoute(rider, ride, {
      stops: [TEST_PLACES.firstStop],
    });
    scenarios.interceptProvider('charge', declineRequest);
    await scenarios.advanceRide(rider, ride, 'completed');

    expect(await getReceiptText(rider, ride)).toMatch(
      /Partly paid .* \$\d+\.\d\d is still due/
    );
  });
});

describe('riders’ text', () => {
  test.each(['Łucja Nguyễn', 'Дарья', 'Ελένη', '<b>Ada</b> (\\) &amp;'])(
    'the name %s prints exactly',
    async name => {
      const { rider, ride } = await createRiderWithRide('completed', { name });

      expect(await getReceiptText(rider, ride)).toContain(`Rider ${name} `);
    }
  );

  test.each([
    ['山田 花子', 'hanako@example.com'],
    ['ليلى', '+12025550177'],
  ])('the contact replaces the name %s', async (name, authSubject) => {
    const { rider, ride } = await createRiderWithRide('completed', {
      name,
      authSubject,
    });

    expect(await getReceiptText(rider, ride)).toContain(
      `Rider ${authSubject} Vehicle`
    );
  });

  test('coordinates replace an address that the font cannot draw', async () => {
    const destination = {
      ...TEST_PLACES.destination,
      label: '東京駅, Harbor Road',
    };
    const { rider, ride } = await createRiderWithRide(
      'completed',
      {},
      { destination }
    );

    expect(await getReceiptText(rider, ride)).toMatch(
      /Position [\d.]+, -[\d.]+, Harbor Road/
    );
  });

  test.each([
    ['Café with Zoë 🎉 3x4 -> PO-12', 'Memo Café with Zoë 3x4 -> PO-12 Trip'],
    ['出張', 'Memo This memo can’t be printed here.'],
  ])('the memo %s prints as %s', async (memo, expectedText) => {
    const { rider, ride } = await createRiderWithRide('completed');
    await scenarios.sendUpdate(rider, ride, { memo }).expect(200);

    const text = await getReceiptText(rider, ride);

    expect(text).toContain(expectedText);
    expect(text).toContain('km × $1.85');
  });

  test('the longest texts stay above the footnotes', async () => {
    const longText = 'Wide Wharf Warehouse '.repeat(15);
    const relabelPlace = place => ({ ...place, label: longText.slice(0, 300) });
    const { pickup, firstStop, secondStop, destination } = TEST_PLACES;
    const trip = {
      pickup: relabelPlace(pickup),
      destination: relabelPlace(destination),
    };
    const name = longText.slice(0, 100);
    const { rider, ride } = await createRiderWithRide(
      'in_trip',
      { name },
      trip
    );
    const stops = [firstStop, secondStop].map(relabelPlace);
    await scenarios.changeRoute(rider, ride, { ...trip, stops });
    await scenarios.advanceRide(rider, ride, 'completed');
    await scenarios.sendUpdate(rider, ride, { memo: longText.slice(0, 200) });
    await scenarios.sendRefund(ride, 100);

    const { body } = await requestReceipt(rider, ride);

    const document = await getDocumentProxy(new Uint8Array(body));
    const { items } = await (await document.getPage(1)).getTextContent();
    const getBaselineY = prefix =>
      items.find(item => item.str.startsWith(prefix)).transform[5];
    expect(document.numPages).toBe(1);
    expect(getBaselineY('Amount paid')).toBeGreaterThan(
      getBaselineY('This all-electric') + 20
    );
  });
});

describe('access', () => {
  test.each(['in_trip', 'cancelled'])(
    'an uncharged %s ride has no receipt',
    async status => {
      const { rider, ride } = await createRiderWithRide(status);

      await requestReceipt(rider, ride).expect(409);
    }
  );

  test('another rider’s receipt is not found', async () => {
    const { ride } = await createRiderWithRide('completed');

    await requestReceipt(await server.createRider(), ride).expect(404);
  });
});
