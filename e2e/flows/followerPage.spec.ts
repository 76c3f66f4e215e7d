import { endpoints } from '@evenfare/shared/contract/endpoints';
import {
  clickButton,
  dragMap,
  getHeading,
  waitForMapIdle,
} from '../pages/app.ts';
import { getCarMarker, openFollowerPage } from '../pages/liveTrip.ts';
import { expect, test } from '../support/fixtures.ts';
import { DRIVER } from '../support/rideActions.ts';

test.use({ shouldLoadTiles: true });

async function startTrip(rider, rides) {
  const ride = await rides.bookRide(rider);
  await rides.advanceRide(ride, 'in_trip');
  await rides.reportLocation(ride);
  return ride;
}

test('a cancellation ends the open page and leaves no coordinate in it', async ({
  page,
  rider,
  rides,
}) => {
  const ride = await startTrip(rider, rides);
  const latitudePrefix = String(ride.pickup.lat).slice(0, 6);
  await openFollowerPage(page, rider, ride);
  await expect(getCarMarker(page)).toBeVisible();
  expect(await page.content()).toContain(latitudePrefix);

  await rides.sendEvent(ride, 'cancelled', { reason: 'The road is closed.' });

  await expect(getHeading(page, 'Trip ended')).toBeVisible();
  await expect(page.locator('canvas')).toHaveCount(0);
  expect(await page.content()).not.toContain(latitudePrefix);
});

test('a dropped ride keeps its link and loses its marker', async ({
  page,
  rider,
  rides,
}) => {
  const ride = await rides.bookRide(rider);
  await rides.advanceRide(ride, 'driver_assigned');
  await rides.reportLocation(ride);
  await openFollowerPage(page, rider, ride);
  await expect(getCarMarker(page)).toBeVisible();

  await rides.sendEvent(ride, 'unassigned');
  await rides.reportLocation(ride);

  await expect(getHeading(page, 'Finding a new driver')).toBeVisible();
  await expect(getCarMarker(page)).toHaveCount(0);
});

test('markup that arrives over the socket stays text', async ({
  page,
  rider,
  rides,
}) => {
  const markup = '<img src=x>';
  const ride = await rides.bookRide(rider);
  await openFollowerPage(page, rider, ride);

  await rides.sendEvent(ride, 'assigned', {
    driver: {
      ...DRIVER,
      firstName: markup,
      vehicleModel: markup,
      plate: markup,
    },
  });

  await expect(getHeading(page, `${markup} is on the way`)).toBeVisible();
  await expect(page.locator('img')).toHaveCount(0);
});

test('the text keeps updating without WebGL', async ({
  page,
  rider,
  rides,
}) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  const ride = await startTrip(rider, rides);
  await openFollowerPage(page, rider, ride);
  await expect(page.getByText('The map can’t be shown')).toBeVisible();

  await rides.reportLocation(ride, { etaS: 540 });

  await expect(page.getByText('9 min')).toBeVisible();
});

test('the page and its map ask no other host', async ({
  context,
  page,
  rider,
  rides,
}) => {
  const requestedUrls = [];
  const consoleErrors = [];
  context.on('request', request => requestedUrls.push(request.url()));
  page.on('websocket', socket => requestedUrls.push(socket.url()));
  // A request that the Content-Security-Policy blocks appears only here.
  page.on('console', message => {
    if (message.type() === 'error') consoleErrors.push(message.text());
  });

  await openFollowerPage(page, rider, await startTrip(rider, rides));
  await waitForMapIdle(page);

  const requestedHosts = new Set(requestedUrls.map(url => new URL(url).host));
  expect(requestedUrls).toContainEqual(expect.stringMatching(/\.mvt$/));
  expect([...requestedHosts]).toEqual([new URL(page.url()).host]);
  expect(consoleErrors).toEqual([]);
});

test('an offline follower is told so, and catches up on reconnecting', async ({
  context,
  page,
  rider,
  rides,
}) => {
  const ride = await startTrip(rider, rides);
  await openFollowerPage(page, rider, ride);
  await expect(getCarMarker(page)).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByRole('status')).toContainText('last updated');
  await rides.reportLocation(ride, { etaS: 540 });
  await context.setOffline(false);

  await expect(page.getByText('9 min')).toBeVisible();
  await expect(page.getByRole('status')).toBeEmpty();
});

test('revoking the link ends the open page', async ({ page, rider, rides }) => {
  const ride = await startTrip(rider, rides);
  await openFollowerPage(page, rider, ride);
  await expect(getCarMarker(page)).toBeVisible();

  await rider.callApi(endpoints.revokeShareLink, { params: { id: ride.id } });

  await expect(getHeading(page, 'Trip ended')).toBeVisible();
});

test('Recentre undoes a pan', async ({ page, rider, rides }) => {
  await openFollowerPage(page, rider, await startTrip(rider, rides));
  await waitForMapIdle(page);
  const getMarkerX = async () => (await getCarMarker(page).boundingBox()).x;
  const centeredX = await getMarkerX();
  await dragMap(page);
  await expect.poll(getMarkerX).not.toBeCloseTo(centeredX, 0);

  await clickButton(page, 'Recentre');

  await expect.poll(getMarkerX).toBeCloseTo(centeredX, 0);
});
