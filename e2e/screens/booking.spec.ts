import { endpoints } from '@evenfare/shared/contract/endpoints';
import {
  dismissBanners,
  dragMap,
  getButton,
  getTextField,
} from '../pages/app.ts';
import {
  addPaymentMethod,
  addStop,
  enterPickupTime,
  fillWaypoint,
  getConfirmButton,
  getPickupButton,
  getVehicleCards,
  getWallClockAfter,
  openRouteEntry,
  OUTSIDE_COORDINATE,
  selectSearchResult,
} from '../pages/booking.ts';
import { expect, test } from '../support/fixtures.ts';
import { holdRequests } from '../support/holdRequests.ts';
import { openApp } from '../support/openApp.ts';

const LONG_LABEL =
  'Port Alden Maritime Heritage Museum and Lighthouse, Gate 12B';

async function findLongNamedPlace(rides, rider) {
  return {
    ...(await rides.findPlace(rider, 'Maritime Museum')),
    label: LONG_LABEL,
  };
}

/** Makes the town's clocks go back from 02:00 to 01:00 on `date`. */
function fakeClockChange(page, date) {
  return page.route('**/areas', async route => {
    const {
      items: [area],
    } = await (await route.fetch()).json();
    const [offset] = area.utcOffsets;
    const changeMs = Date.parse(`${date}T02:00Z`) - offset.minutes * 60_000;
    const utcOffsets = [
      offset,
      { from: new Date(changeMs), minutes: offset.minutes - 60 },
    ];
    await route.fulfill({ json: { items: [{ ...area, utcOffsets }] } });
  });
}

test('a first booking', async ({ page, backend, rides, checkScreen }) => {
  const rider = await backend.signUpRider({ cardToken: null });
  await rides.reportNearbyCars();
  await openApp(page, rider);
  await expect(getPickupButton(page)).toBeVisible();
  await checkScreen('home-new-rider');

  await openRouteEntry(page);
  await checkScreen('route-entry');

  await getButton(page, 'Choose on map').click();
  await dragMap(page);
  await expect(getButton(page, 'Set destination here')).toBeEnabled();
  await checkScreen('route-pin');

  await getButton(page, 'Back').click();
  await getTextField(page, 'Destination').fill('zzqx');
  await expect(page.getByText('No places found')).toBeVisible();
  await checkScreen('route-no-results');

  await getTextField(page, 'Destination').fill('alden');
  await expect(page.getByText('The Alden Grand Hotel')).toBeVisible();
  await checkScreen('route-results');

  const releaseQuotes = await holdRequests(page, '**/quotes');
  await selectSearchResult(page, 'Port Alden International Airport');
  await expect(page.getByText('Fixed fares, no surge')).toBeVisible();
  await checkScreen('vehicles-loading');

  await rides.reportNearbyCars();
  releaseQuotes();
  await expect(getVehicleCards(page)).toHaveCount(4);
  await checkScreen('vehicles-no-payment-method');

  await getButton(page, 'Back').click();
  await addStop(page, 1, 'Union Station');
  await addStop(page, 2, 'Clipper Stadium');
  await checkScreen('route-two-stops');

  await getButton(page, 'See fares').click();
  await expect(getVehicleCards(page)).toHaveCount(4);
  await checkScreen('vehicles-two-stops');

  await addPaymentMethod(page);
  const bannerBox = await page.getByRole('alert').boundingBox();
  const routeBox = await getButton(page, /Clipper Stadium/).boundingBox();
  expect(bannerBox.y).toBeGreaterThan(routeBox.y + routeBox.height);
  await checkScreen('vehicles-method-added');

  await dismissBanners(page);
  await page.route('**/rides', route => route.fulfill({ status: 500 }));
  await getConfirmButton(page).click();
  await expect(page.getByText('Checking on your booking')).toBeVisible();
  await checkScreen('vehicles-pending-booking');
});

test('scheduling a saved place', async ({
  page,
  backend,
  rider,
  rides,
  checkScreen,
}) => {
  const placesByKind = {
    home: await findLongNamedPlace(rides, rider),
    work: await rides.findPlace(rider, 'Clipper Stadium'),
    starred: await findLongNamedPlace(rides, rider),
  };
  for (const [kind, place] of Object.entries(placesByKind)) {
    await rider.callApi(endpoints.savePlace, { body: { kind, place } });
  }
  const [clockChangeDate] = (
    await getWallClockAfter(backend, rider, 48 * 3600)
  ).split('T');
  await fakeClockChange(page, clockChangeDate);
  await rides.reportNearbyCars();
  await openApp(page, rider);
  await expect(getPickupButton(page)).toBeVisible();
  await getButton(page, /^Home Port/).click();
  await expect(getConfirmButton(page)).toBeEnabled();
  await checkScreen('vehicles');

  await getButton(page, /^Pay with/).click();
  await checkScreen('vehicles-payment');
  await getButton(page, 'Close').click();

  await getButton(page, 'Add note').click();
  await page.getByLabel('Pickup note').fill('At the side door, two suitcases');
  await page.getByLabel('Flight number').fill('ba 117');
  await checkScreen('vehicles-note');
  await getButton(page, 'Done').click();

  await getButton(page, 'Schedule').click();
  await checkScreen('schedule-picker');
  await enterPickupTime(page, await getWallClockAfter(backend, rider, 600));
  await checkScreen('schedule-too-soon');
  await enterPickupTime(page, `${clockChangeDate}T01:30`);
  await page.getByRole('radio', { name: 'After the clocks go back' }).click();
  await checkScreen('schedule-repeated-hour');
  await enterPickupTime(page, await getWallClockAfter(backend, rider, 3000));
  await getButton(page, 'Set pickup time').click();
  await expect(getConfirmButton(page)).toBeEnabled();
  await checkScreen('vehicles-short-notice');

  await getConfirmButton(page).click();
  await expect(getButton(page, 'Add to calendar')).toBeVisible();
  await checkScreen('scheduled-confirmation');

  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Scheduled rides')).toBeInViewport();
  await checkScreen('home');

  await getButton(page, 'Profile').click();
  await getButton(page, /^Saved places/).click();
  await checkScreen('saved-places');
  await getButton(page, 'Add a place').click();
  await checkScreen('saved-place-search');
});

test.describe('from another time zone', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('scheduled rides', async ({ page, rider, rides, checkScreen }) => {
    const destination = await findLongNamedPlace(rides, rider);
    await rides.bookRide(rider, { leadS: 26 * 3600, destination });
    const lateRide = await rides.bookRide(rider, { leadS: 45 * 60 });
    await openApp(page, rider, { coordinate: OUTSIDE_COORDINATE });
    await expect(page.getByText('Not available here yet')).toBeVisible();
    await checkScreen('home-outside-area');

    await getButton(page, 'Profile').click();
    await getButton(page, /^Scheduled rides/).click();
    await rides.sendEvent(lateRide, 'late');
    await expect(getButton(page, 'Cancel for free')).toBeVisible();
    await dismissBanners(page);
    await checkScreen('scheduled-rides');

    await getButton(page, 'Edit').last().click();
    await expect(page.getByText('Edit your ride')).toBeVisible();
    await checkScreen('edit-ride');

    await addStop(page, 1, 'Clipper Stadium');
    await expect(page.getByText('New fare', { exact: true })).toBeVisible();
    await checkScreen('edit-ride-new-fare');
  });
});

test('a booking that fails', async ({ page, backend, checkScreen }) => {
  const rider = await backend.signUpRider({ cardToken: 'tok_declined' });
  await openApp(page, rider, { location: 'denied' });
  await expect(page.getByText('Location is off')).toBeVisible();
  await checkScreen('home-location-denied');

  await getButton(page, 'Profile').click();
  await getButton(page, /^Scheduled rides/).click();
  await expect(page.getByText('No scheduled rides')).toBeVisible();
  await checkScreen('scheduled-rides-empty');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Enter pickup').click();
  await fillWaypoint(page, 'Pickup', 'Union Station');
  await openRouteEntry(page);
  await fillWaypoint(page, 'Destination', 'Union Station');
  await expect(page.getByText('Two places are too close')).toBeVisible();
  await checkScreen('vehicles-too-close');

  await getButton(page, 'Change destination').click();
  await fillWaypoint(page, 'Destination', 'Clipper Stadium');
  await getConfirmButton(page).click();
  await expect(page.getByText('was declined')).toBeVisible();
  await checkScreen('vehicles-declined');

  await page.context().setOffline(true);
  await expect(getConfirmButton(page)).toBeDisabled();
  await checkScreen('vehicles-offline');

  await getButton(page, 'Back').click();
  await getTextField(page, 'Destination').click();
  await getTextField(page, 'Destination').fill('museum');
  await expect(page.getByText('We couldn’t search')).toBeVisible();
  await checkScreen('route-offline');
});
