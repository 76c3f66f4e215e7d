import { dragMap, getButton, waitForMapIdle } from '../pages/app.ts';
import { getCarMarker, openLiveTrip } from '../pages/liveTrip.ts';
import { expect, test } from '../support/fixtures.ts';

test.use({ shouldLoadTiles: true });

test('6. location events move the marker and update the ETA', async ({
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
  // After a drag the camera is still, so only the car's moves shift its marker.
  await dragMap(page);
  await expect(getButton(page, 'Recentre map')).toBeVisible();
  await waitForMapIdle(page);
  const firstBox = await getCarMarker(page).boundingBox();

  await rides.reportLocation(ride, { fraction: 0.1, etaS: 120 });

  await expect(arrivalPanel).toContainText('2 min');
  await expect
    .poll(() => getCarMarker(page).boundingBox())
    .not.toEqual(firstBox);
});
