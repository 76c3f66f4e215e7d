import { expect, test } from '../support/fixtures.ts';
import { getCarMarker, openLiveTrip, panMap } from '../pages/liveTrip.ts';

test('6. Location events move the marker and update the ETA', async ({
  page,
  rider,
  rides,
}) => {
  const ride = await rides.bookRide(rider);
  await rides.advanceRide(ride, 'driver_assigned');
  await openLiveTrip(page, rider);
  const arrivalPanel = page.getByTestId('arrival-panel');
  await rides.reportLocation(ride, { fraction: 0.3, etaS: 360 });
  await expect(arrivalPanel).toContainText('6 min');
  await panMap(page);
  const firstBox = await getCarMarker(page).boundingBox();

  await rides.reportLocation(ride, { fraction: 0.1, etaS: 120 });

  await expect(arrivalPanel).toContainText('2 min');
  await expect
    .poll(() => getCarMarker(page).boundingBox())
    .not.toEqual(firstBox);
});
