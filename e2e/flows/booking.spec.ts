import { endpoints } from '@evenfare/shared/contract/endpoints';
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import { clickButton, downloadFile, dragMap, getButton } from '../pages/app.ts';
import {
  addStop,
  enterPickupTime,
  fillWaypoint,
  getConfirmButton,
  getPickupButton,
  getVehicleCards,
  getWallClockAfter,
  openVehicleChoice,
  schedulePickup,
  selectSearchResult,
} from '../pages/booking.ts';
import { expect, test } from '../support/fixtures.ts';
import { openApp } from '../support/openApp.ts';
import { listOpenRides } from '../support/riderActions.ts';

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

  await clickButton(page, 'Clipper Stadium');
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
  await clickButton(page, 'Home Add address');
  await page.getByLabel('Search for a place').fill('Clipper Stadium');
  await selectSearchResult(page, 'Clipper Stadium');
  await expect(getPickupButton(page)).toBeVisible();
  const countTaps = await startCountingTaps(page);

  await clickButton(page, 'Home Clipper Stadium');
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
  await clickButton(page, 'Set pickup on map');
  await dragMap(page);
  await clickButton(page, 'Set pickup here');
  await openVehicleChoice(page);
  await clickButton(page, 'Add note');
  await page.getByLabel('Pickup note').fill(' Side door ');
  await page.getByLabel('Flight number').fill('ba 117');
  await clickButton(page, 'Done');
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
  await clickButton(page, 'Resize panel');
  await clickButton(page, /^Change route/);

  await fillWaypoint(page, 'Destination', 'Clipper Stadium');
  const acceptLabel = await getButton(page, /^Accept/).textContent();
  expect(await listOpenRides(rider)).toMatchObject([
    { destination: ride.destination },
  ]);
  await clickButton(page, /^Accept/);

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

    await clickButton(page, 'Back');
    await clickButton(page, 'Back');
    await clickButton(page, 'Profile');
    await clickButton(page, 'Back');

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

    const { content } = await downloadFile(page, 'Add to calendar');
    const calendar = content.toString();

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
    await clickButton(page, 'Scheduled rides');
    await clickButton(page, 'Edit');

    await clickButton(page, /local time/);
    await enterPickupTime(page, wallClock);
    await clickButton(page, 'Set pickup time');
    await addStop(page, 1, 'Union Station');
    await clickButton(page, /^Accept/);

    await expect(getButton(page, /9:15 AM .* From/)).toBeVisible();
    const [ride] = await listOpenRides(rider);
    expect(getPickupWallClock(ride)).toBe(wallClock);
    expect(ride.stops).toMatchObject([{ label: 'Union Station' }]);
  });
});
