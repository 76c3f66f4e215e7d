import { clickButton, getHeading } from '../pages/app.ts';
import { getCarMarker, openLiveTrip } from '../pages/liveTrip.ts';
import { expect, test } from '../support/fixtures.ts';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('8. a shared link shows the live car, then "Trip ended"', async ({
  browser,
  page,
  rider,
  rides,
}) => {
  const ride = await rides.bookRide(rider);
  await rides.advanceRide(ride, 'in_trip');
  await openLiveTrip(page, rider);
  await clickButton(page, 'Share trip');
  await clickButton(page.getByRole('dialog', { name: 'Share' }), 'Copy');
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
