import { readFile } from 'node:fs/promises';
import { endpoints } from '@evenfare/shared/contract/endpoints';
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import {
  addStop,
  dragMap,
  enterPickupTime,
  fillWaypoint,
  getButton,
  getConfirmButton,
  getPickupButton,
  getVehicleCards,
  getWallClockAfter,
  listOpenRides,
  openVehicleChoice,
  schedulePickup,
  selectSearchResult,
} from '../pages/booking.ts';
import { expect, test } from '../support/fixtures.ts';
import { openApp } from '../support/openApp.ts';

/** Returns a function that reports how many taps the page has received since. */
async function startCountingTaps(page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    addEventListener('pointerdown', () => (state.tapCount += 1), true);
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}

/** The ride's pickup time on the clocks of its own area. */
function getPickupWallClock({ scheduledFor, utcOffsetMin }) {
  const shiftedMs = Date.parse(scheduledFor) + utcOffsetMin * 60_000;
  return new Date(shiftedMs).toISOString().slice(0, 16);
}

async function getDateInTwoDays(backend, rider) {
  return (await getWallClockAfter(backend, rider, 48 * 3600)).split('T')[0];
}

test('a recent place is booked in two taps, in the last class', async ({
  page,
  rider,
  rides,
}) => {
  const { items } = await rider.callApi(endpoints.listVehicleClasses, {});
  const vehicleClassId = items.at(-1).id;
  const pastRide = await rides.bookRide(rider, {
    vehicleClassId,
    destination: 'Clipper Stadium',
  });
  await rides.advanceRide(pastRide, 'completed');
  await openApp(page, rider);
  await expect(getPickupButton(page)).toBeVisible();
  const countTaps = await startCountingTaps(page);

  await getButton(page, 'Clipper Stadium').click();
  await getConfirmButton(page).click();

  await expect
    .poll(() => listOpenRides(rider))
    .toMatchObject([
      {
        status: 'matching',
        vehicleClassId,
        destination: pastRide.destination,
        paymentMethodId: rider.user.defaultPaymentMethodId,
      },
    ]);
  expect(await countTaps()).toBe(2);
});

test('a saved Home is scheduled in four taps', async ({ page, rider }) => {
  await openApp(page, rider);
  await getButton(page, 'Home Add address').click();
  await page.getByLabel('Search for a place').fill('Clipper Stadium');
  await selectSearchResult(page, 'Clipper Stadium');
  await expect(getPickupButton(page)).toBeVisible();
  const countTaps = await startCountingTaps(page);

  await getButton(page, 'Home Clipper Stadium').click();
  await schedulePickup(page);
  await getConfirmButton(page).click();

  await expect(page.getByText('Ride scheduled')).toBeVisible();
  expect(await countTaps()).toBe(4);
});

test('operations receive the pinned pickup, the note and the flight', async ({
  page,
  backend,
  rider,
}) => {
  await openApp(page, rider, { location: 'coarse' });
  await getButton(page, 'Set pickup on map').click();
  await dragMap(page);
  await getButton(page, 'Set pickup here').click();
  await openVehicleChoice(page);
  await getButton(page, 'Add note').click();
  await page.getByLabel('Pickup note').fill(' Side door ');
  await page.getByLabel('Flight number').fill('ba 117');
  await getButton(page, 'Done').click();
  await getConfirmButton(page).click();
  await expect
    .poll(() => listOpenRides(rider))
    .toMatchObject([{ status: 'matching' }]);

  const [{ id }] = await listOpenRides(rider);
  const ride = await backend.callOps(endpoints.getOpsRide, { params: { id } });
  const { riderPosition } = await backend.callDev('GET', '/dev/state');
  expect(ride).toMatchObject({
    pickupNote: 'Side door',
    flightNumber: 'BA117',
  });
  expect(computeDistanceM(ride.pickup, riderPosition)).toBeGreaterThan(50);
});

test('a booking whose answers are lost resumes after a restart as one ride', async ({
  page,
  backend,
  rides,
}) => {
  const rider = await backend.signUpRider({ cardToken: 'tok_lost_reply' });
  await openApp(page, rider);
  await openVehicleChoice(page);
  await page.route('**/rides', async route => {
    await route.fetch();
    await route.abort();
  });
  await getConfirmButton(page).click();
  await expect(page.getByText('Checking on your booking')).toBeVisible();

  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  const replay = page.waitForResponse('**/rides');
  await page.goto('/app.html');
  const ride = await (await replay).json();
  await expect
    .poll(() => listOpenRides(rider))
    .toMatchObject([{ id: ride.id, status: 'matching' }]);
  await rides.advanceRide(ride, 'completed');

  await expect
    .poll(() => backend.listLedgerEntries(ride))
    .toEqual([
      ['authorize', ride.quotedFareCents],
      ['capture', ride.quotedFareCents],
    ]);
});

test('a new destination applies to a live ride only once its fare is accepted', async ({
  page,
  rider,
  rides,
}) => {
  const ride = await rides.bookRide(rider);
  await rides.advanceRide(ride, 'in_trip');
  await openApp(page, rider);
  await getButton(page, 'Resize panel').click();
  await getButton(page, /^Change route/).click();

  await fillWaypoint(page, 'Destination', 'Clipper Stadium');
  const acceptLabel = await getButton(page, /^Accept/).textContent();
  expect(await listOpenRides(rider)).toMatchObject([
    { destination: ride.destination },
  ]);
  await getButton(page, /^Accept/).click();

  await expect(page.getByText('Your ride is updated')).toBeVisible();
  expect(await listOpenRides(rider)).toMatchObject([
    {
      destination: { label: 'Clipper Stadium' },
      quotedFareCents: Number(acceptLabel.replace(/\D/g, '')),
    },
  ]);
});

test.describe('with animations on', () => {
  test.use({ reducedMotion: 'no-preference' });

  test('the sheet shows each step’s content, also after another screen covered it', async ({
    page,
    rider,
  }) => {
    const inFullView = { ratio: 1 };
    await openApp(page, rider);
    await openVehicleChoice(page);
    await expect(getVehicleCards(page).nth(1)).toBeInViewport(inFullView);

    await getButton(page, 'Back').click();
    await getButton(page, 'Back').click();
    await getButton(page, 'Profile').click();
    await getButton(page, 'Back').click();

    await expect(getButton(page, /^Plan a ride/)).toBeInViewport(inFullView);
  });
});

test.describe('with the phone in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('a 05:00 pickup is stored, shown and exported in the pickup’s zone', async ({
    page,
    backend,
    rider,
  }) => {
    const wallClock = `${await getDateInTwoDays(backend, rider)}T05:00`;
    await openApp(page, rider);
    await openVehicleChoice(page);
    await schedulePickup(page, wallClock);
    await getConfirmButton(page).click();
    await expect(page.getByText('5:00 AM', { exact: true })).toBeVisible();
    await expect(page.getByText(/[67]:00 PM your time$/)).toBeVisible();

    const download = page.waitForEvent('download');
    await getButton(page, 'Add to calendar').click();
    const calendar = await readFile(await (await download).path(), 'utf8');

    const [ride] = await listOpenRides(rider);
    expect(getPickupWallClock(ride)).toBe(wallClock);
    expect(calendar).toContain(
      `DTSTART:${ride.scheduledFor.replace(/[-:]|\.000/g, '')}`
    );
    expect(calendar).toContain('BEGIN:VALARM');
  });

  test('a scheduled ride takes a new time and a stop in one edit', async ({
    page,
    backend,
    rider,
    rides,
  }) => {
    const wallClock = `${await getDateInTwoDays(backend, rider)}T09:15`;
    await rides.bookRide(rider, { leadS: 3 * 3600 });
    await openApp(page, rider);
    await getButton(page, 'Scheduled rides').click();
    await getButton(page, 'Edit').click();

    await getButton(page, /local time/).click();
    await enterPickupTime(page, wallClock);
    await getButton(page, 'Set pickup time').click();
    await addStop(page, 1, 'Union Station');
    await getButton(page, /^Accept/).click();

    await expect(getButton(page, /9:15 AM .* From/)).toBeVisible();
    const [ride] = await listOpenRides(rider);
    expect(getPickupWallClock(ride)).toBe(wallClock);
    expect(ride.stops).toMatchObject([{ label: 'Union Station' }]);
  });
});
