import { endpoints } from '@evenfare/shared/contract/endpoints';
import { formatMoney } from '@evenfare/shared/format/money';
import {
  clickButton,
  getButton,
  getHeading,
  getVisibleText,
} from '../pages/app.ts';
import { getCarMarker, openLiveTrip } from '../pages/liveTrip.ts';
import { expect, test } from '../support/fixtures.ts';
import { openApp } from '../support/openApp.ts';
import { listOpenRides } from '../support/riderActions.ts';

async function createArrivedRideWithPin(rider, rides) {
  await rider.callApi(endpoints.updateProfile, { body: { pickupPin: true } });
  const ride = await rides.bookRide(rider);
  await rides.advanceRide(ride, 'arrived');
  return ride;
}

test('a dropped ride looks for a new driver at the same fare, with no marker', async ({
  page,
  rider,
  rides,
}) => {
  const ride = await rides.bookRide(rider);
  await rides.advanceRide(ride, 'driver_assigned');
  await rides.reportLocation(ride);
  await openLiveTrip(page, rider);
  await expect(getCarMarker(page)).toBeVisible();

  await rides.sendEvent(ride, 'unassigned');
  await rides.reportLocation(ride);

  await expect(getHeading(page, 'Finding a new driver')).toBeVisible();
  await expect(getCarMarker(page)).toHaveCount(0);
  await expect(
    getVisibleText(page, formatMoney(ride.quotedFareCents, ride.currency))
  ).toBeVisible();
});

test('Retry books the same route again after no driver was found', async ({
  page,
  backend,
  rider,
  rides,
}) => {
  const { pickup, stops, destination } = await rides.bookRide(rider, {
    stops: ['Union Station'],
  });
  await openLiveTrip(page, rider);
  await backend.advanceClock(301);

  await clickButton(page, 'Retry');
  await clickButton(page, /^Confirm/);

  await expect(getHeading(page, 'Finding a driver')).toBeVisible();
  expect(await listOpenRides(rider)).toMatchObject([
    { pickup, stops, destination },
  ]);
});

test('Schedule keeps the route and asks for a time', async ({
  page,
  backend,
  rider,
  rides,
}) => {
  const ride = await rides.bookRide(rider);
  await openLiveTrip(page, rider);
  await backend.advanceClock(301);

  await clickButton(page, 'Schedule');

  await expect(getButton(page, 'Choose a pickup time')).toBeVisible();
  await expect(getVisibleText(page, ride.destination.label)).toBeVisible();
});

test('a fee that arose while the dialog was open needs a second confirmation', async ({
  page,
  backend,
  rider,
  rides,
}) => {
  const ride = await rides.bookRide(rider);
  await rides.advanceRide(ride, 'driver_assigned');
  await openLiveTrip(page, rider);
  await clickButton(page, /^Cancel ride Free for/);
  await backend.advanceClock(121);

  await clickButton(page, 'Cancel for free');
  await clickButton(page, 'Cancel for $5.00');

  await expect(page.getByText('The cancellation fee is $5.00.')).toBeVisible();
  await expect
    .poll(() => backend.listLedgerEntries(ride))
    .toContainEqual(['capture', 500]);
});

test('Stop sharing turns the link off', async ({ page, rider, rides }) => {
  const ride = await rides.bookRide(rider);
  await rides.advanceRide(ride, 'in_trip');
  const { url } = await rider.callApi(endpoints.shareRide, {
    params: { id: ride.id },
  });
  await openLiveTrip(page, rider);
  await clickButton(page, 'Resize panel');

  await clickButton(page, /^Stop sharing/);
  await clickButton(page.getByRole('dialog'), 'Stop sharing');

  await expect(getButton(page, /^Stop sharing/)).toHaveCount(0);
  expect((await page.request.get(url)).status()).toBe(404);
});

test('each of two live rides leads to the other', async ({
  page,
  backend,
  rider,
  rides,
}) => {
  await rides.bookRide(rider, { leadS: 35 * 60, destination: 'Union Station' });
  await backend.advanceClock(16 * 60);
  await rides.advanceRide(await rides.bookRide(rider), 'in_trip');
  await openLiveTrip(page, rider);

  await clickButton(page, /^Your other ride/);
  await expect(getHeading(page, 'Finding a driver')).toBeVisible();

  await clickButton(page, /^Your other ride/);
  await expect(getHeading(page, 'Riding with Amara')).toBeVisible();
});

test('a scheduled ride that ended while the app was closed is explained at launch', async ({
  page,
  backend,
  rider,
  rides,
}) => {
  const ride = await rides.bookRide(rider, { leadS: 35 * 60 });
  await openApp(page, rider);
  await page.waitForFunction(
    rideId => JSON.stringify(localStorage).includes(rideId),
    ride.id
  );
  await page.goto('about:blank');
  await backend.advanceClock(36 * 60);

  await page.goto('/app.html');

  await expect(getHeading(page, 'No drivers available')).toBeVisible();
});

test('the driver can start with the PIN that the rider sees', async ({
  page,
  rider,
  rides,
}) => {
  const ride = await createArrivedRideWithPin(rider, rides);
  await openLiveTrip(page, rider);

  const pin = await page.getByRole('img', { name: /^PIN/ }).textContent();
  await rides.sendEvent(ride, 'started', { pin });

  await expect(getHeading(page, 'Riding with Amara')).toBeVisible();
});

test('the driver can start without a PIN once the rider turns it off', async ({
  page,
  rider,
  rides,
}) => {
  const ride = await createArrivedRideWithPin(rider, rides);
  await openLiveTrip(page, rider);
  await clickButton(page, 'Resize panel');

  await clickButton(page, 'Turn off PIN');
  await clickButton(page.getByRole('dialog'), 'Turn off PIN');
  await expect(page.getByRole('img', { name: /^PIN/ })).toHaveCount(0);
  await rides.sendEvent(ride, 'started', { pin: null });

  await expect(getHeading(page, 'Riding with Amara')).toBeVisible();
});

test('the free waiting time counts down once the car has arrived', async ({
  page,
  rider,
  rides,
}) => {
  await rides.advanceRide(await rides.bookRide(rider), 'arrived');
  await openLiveTrip(page, rider);

  const countdown = page.getByText(/^Driver waits [345]:\d\d$/);

  await expect(countdown).not.toHaveText(await countdown.textContent());
});

test('the car’s range is compared with the trip', async ({
  page,
  rider,
  rides,
}) => {
  await rides.sendEvent(await rides.bookRide(rider), 'assigned', {
    rangeKm: 212,
  });

  await openLiveTrip(page, rider);

  await expect(
    page.getByText(/^132 mi of range for your [\d.]+ mi trip$/)
  ).toBeVisible();
});

test('a scheduled ride with no driver warns from 10 minutes before the pickup', async ({
  page,
  backend,
  rider,
  rides,
}) => {
  await rides.bookRide(rider, { leadS: 35 * 60 });
  await backend.advanceClock(22 * 60);
  await openLiveTrip(page, rider);
  await expect(getHeading(page, 'Finding a driver')).toBeVisible();
  await expect(page.getByText('No driver yet')).toHaveCount(0);

  await backend.advanceClock(3 * 60 + 1);

  await expect(getVisibleText(page, /No driver yet/)).toBeVisible();
});

test('Safety opens under Reduce Motion with the focus on the emergency button', async ({
  page,
  rider,
  rides,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await rides.advanceRide(await rides.bookRide(rider), 'in_trip');
  await openLiveTrip(page, rider);

  await clickButton(page, 'Safety');

  await expect(getButton(page, 'Call emergency services')).toBeFocused();
  await expect(getButton(page, 'Call emergency services')).toBeInViewport();
});
