import { clickButton, getButton, getHeading } from '../pages/app.ts';
import { openLiveTrip } from '../pages/liveTrip.ts';
import { expect, test } from '../support/fixtures.ts';

test('7. a late scheduled ride can be cancelled for free', async ({
  page,
  backend,
  rider,
  rides,
}) => {
  const ride = await rides.bookRide(rider, { leadS: 35 * 60 });
  await backend.advanceClock(20 * 60);
  await rides.advanceRide(ride, 'driver_assigned');
  await backend.advanceClock(5 * 60);
  await openLiveTrip(page, rider);
  await expect(getButton(page, 'Cancel ride $5.00 fee')).toBeVisible();

  // The pickup is 10 minutes away, so this estimate is 10 minutes past it.
  await rides.reportLocation(ride, { etaS: 20 * 60 });

  const lateBanner = page
    .getByRole('alert')
    .filter({ hasText: 'Your ride is running late' });
  await clickButton(lateBanner, 'Cancel for free');
  await clickButton(page.getByRole('dialog'), 'Cancel for free');
  await expect(getHeading(page, 'Ride cancelled')).toBeVisible();
  await expect
    .poll(() => backend.listLedgerEntries(ride))
    .toEqual([
      ['authorize', ride.quotedFareCents],
      ['release', ride.quotedFareCents],
    ]);
});
