import { expect, test } from '../support/fixtures.ts';
import { getButton } from '../pages/booking.ts';
import { getCarMarker, getHeading, openLiveTrip } from '../pages/liveTrip.ts';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('8. A shared link shows the live car, then "Trip ended"', async ({
  browser,
  page,
  rider,
  rides,
}) => {
  const ride = await rides.bookRide(rider);
  await rides.advanceRide(ride, 'in_trip');
  await openLiveTrip(page, rider);
  await getButton(page, 'Share trip').click();
  await getButton(page.getByRole('dialog', { name: 'Share' }), 'Copy').click();
  const url = await page.evaluate(() => navigator.clipboard.readText());

  const followerContext = await browser.newContext();
  const followerPage = await followerContext.newPage();
  await followerPage.goto(url);
  await rides.reportLocation(ride, { fraction: 0.5, etaS: 420 });
  await expect(followerPage.getByText('7 min')).toBeVisible();
  await expect(getCarMarker(followerPage)).toBeInViewport();

  await rides.advanceRide(ride, 'completed');
  await expect(getHeading(followerPage, 'Trip ended')).toBeVisible();
  await expect(getCarMarker(followerPage)).toHaveCount(0);
  await followerContext.close();
});
