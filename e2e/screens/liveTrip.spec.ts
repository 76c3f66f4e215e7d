import { endpoints } from '@evenfare/shared/contract/endpoints';
import { dismissBanners, getButton, getHeading } from '../pages/app.ts';
import { getCarMarker, openLiveTrip } from '../pages/liveTrip.ts';
import { expect, test } from '../support/fixtures.ts';
import { DRIVER } from '../support/rideActions.ts';

const PORTRAIT_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 60 80" width="60" height="80">
  <rect width="60" height="80" fill="#bcd3e6"/>
  <circle cx="30" cy="31" r="16" fill="#2b1b14"/>
  <ellipse cx="30" cy="38" rx="11" ry="13" fill="#9a6240"/>
  <circle cx="30" cy="78" r="26" fill="#26344d"/>
</svg>`;
const PHOTO_URL = `data:image/svg+xml;base64,${btoa(PORTRAIT_SVG)}`;

test('confirming payment', async ({ page, backend, rides, checkScreen }) => {
  const rider = await backend.signUpRider({ cardToken: 'tok_lost_reply' });
  const ride = await rides.bookRide(rider);
  // The server confirms this ride within seconds, so its first state is replayed.
  await page.routeWebSocket('**/ws', () => {});
  await page.route('**/rides?*', route =>
    route.fulfill({ json: { items: [ride] } })
  );
  await page.route(`**/rides/${ride.id}`, route =>
    route.fulfill({ json: ride })
  );
  await openLiveTrip(page, rider);
  await getHeading(page, 'Confirming payment').waitFor();
  await checkScreen('confirming-payment');
});

test('matching', async ({ page, backend, rider, rides, checkScreen }) => {
  const ride = await rides.bookRide(rider);
  await openLiveTrip(page, rider);
  await checkScreen('matching');

  await rides.sendEvent(ride, 'assigned');
  await rides.sendEvent(ride, 'unassigned');
  await getHeading(page, 'Finding a new driver').waitFor();
  await checkScreen('matching-new-driver');

  await backend.advanceClock(301);
  await getHeading(page, 'No drivers available').waitFor();
  await dismissBanners(page);
  await checkScreen('matching-no-drivers');
});

test('matching close to a scheduled pickup', async ({
  page,
  backend,
  rider,
  rides,
  checkScreen,
}) => {
  await rides.bookRide(rider, { leadS: 35 * 60 });
  await backend.advanceClock(26 * 60);
  await openLiveTrip(page, rider);
  await page.getByText('No driver yet').waitFor();
  await checkScreen('matching-warning');

  await getButton(page, /^Cancel ride/).click();
  await checkScreen('cancel-dialog');

  await getButton(page, 'Cancel for free').click();
  await getHeading(page, 'Ride cancelled').waitFor();
  await checkScreen('cancelled-by-rider');
});

test('from pickup to the trip', async ({
  context,
  page,
  rider,
  rides,
  checkScreen,
}) => {
  await rider.callApi(endpoints.updateProfile, { body: { pickupPin: true } });
  const ride = await rides.bookRide(rider);
  await rides.sendEvent(ride, 'assigned', { rangeKm: 212 });
  const { lat, lon } = await rides.findPlace(rider, 'Union Station');
  await rides.reportLocation(ride, { lat, lon });
  await rider.callApi(endpoints.shareRide, { params: { id: ride.id } });
  await openLiveTrip(page, rider);
  await getCarMarker(page).waitFor();
  await checkScreen('live-en-route');

  await rides.sendEvent(ride, 'late');
  await getButton(page, 'Cancel for free').waitFor();
  await checkScreen('live-late');

  await rides.sendEvent(ride, 'arrived');
  await rides.reportLocation(ride, { fraction: 0, etaS: 0 });
  await getHeading(page, 'Amara is at the pickup').waitFor();
  await checkScreen('live-arrived');

  await rides.advanceRide(ride, 'in_trip');
  await rides.reportLocation(ride, { fraction: 0.3, etaS: 540 });
  await getHeading(page, 'Riding with Amara').waitFor();
  await checkScreen('live-in-trip');

  await getButton(page, 'Safety').click();
  await getButton(page, 'Call emergency services').waitFor();
  await checkScreen('safety');

  await getButton(page, 'Close').click();
  await context.setOffline(true);
  await page.getByText('last updated').waitFor();
  await checkScreen('live-offline');
});

test('a pickup with long names', async ({
  page,
  backend,
  rider,
  rides,
  checkScreen,
}) => {
  const airport = await rides.findPlace(rider, 'PAX');
  const ride = await rides.bookRide(rider, {
    stops: ['The Alden Grand Hotel', 'Maritime Museum'],
    destination: {
      ...airport,
      label: 'Port Alden International Airport, Terminal 2 Departures Hall',
    },
  });
  await rides.sendEvent(ride, 'assigned', {
    driver: {
      ...DRIVER,
      firstName: 'Maximiliana-Josephine',
      vehicleModel: 'Summit Grand Touring Long Range',
      plate: 'WWM 20481',
      photoUrl: PHOTO_URL,
    },
  });
  await rides.reportLocation(ride, { ...ride.stops[0], etaS: 4500 });
  await openLiveTrip(page, rider);
  await getButton(page, 'Resize panel').click();
  await checkScreen('live-long-names');

  // The Safety sheet must also open when its content is taller than the screen.
  const viewport = page.viewportSize();
  await page.setViewportSize({ width: 320, height: 568 });
  await getButton(page, 'Safety').click();
  await expect(getButton(page, 'Call emergency services')).toBeInViewport();
  await getButton(page, 'Close').click();
  await page.setViewportSize(viewport);

  await rides.sendEvent(ride, 'arrived');
  await backend.advanceClock(301);
  await rides.sendEvent(ride, 'no_show');
  await getHeading(page, 'We missed you').waitFor();
  await dismissBanners(page);
  await checkScreen('cancelled-no-show');
});
