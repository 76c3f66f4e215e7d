import { getHeading } from '../pages/app.ts';
import { getCarMarker, openFollowerPage } from '../pages/liveTrip.ts';
import { test } from '../support/fixtures.ts';

test('follower page', async ({ page, backend, rider, rides, checkScreen }) => {
  const ride = await rides.bookRide(rider, {
    leadS: 35 * 60,
    stops: ['The Alden Grand Hotel'],
  });
  await openFollowerPage(page, rider, ride);
  await page.getByText('OpenStreetMap').waitFor();
  await checkScreen('follower-scheduled');

  await backend.advanceClock(20 * 60);
  await rides.advanceRide(ride, 'driver_assigned');
  await rides.reportLocation(ride);
  await getCarMarker(page).waitFor();
  await checkScreen('follower-en-route');

  await rides.advanceRide(ride, 'in_trip');
  await rides.sendEvent(ride, 'stop_reached');
  await rides.reportLocation(ride, { ...ride.stops[0], etaS: 660 });
  await page.getByText('The car is at a planned stop.').waitFor();
  const phoneViewport = page.viewportSize();
  await page.setViewportSize({ width: 1280, height: 800 });
  await checkScreen('follower-at-stop');
  await page.setViewportSize(phoneViewport);

  await rides.reportLocation(ride, { fraction: 0.6 });
  await backend.advanceClock(120);
  await page.reload();
  await getCarMarker(page).waitFor();
  await page.getByText('hasn’t reported its position since').waitFor();
  await checkScreen('follower-not-reporting');

  await rides.advanceRide(ride, 'completed');
  await getHeading(page, 'Trip ended').waitFor();
  await checkScreen('follower-ended');

  await page.goto(`${backend.apiUrl}/t/unknown`);
  await checkScreen('follower-unknown-link');
});
