// Steps and locators for the live trip and the follower page.
import { endpoints } from '@evenfare/shared/contract/endpoints';
import { openApp } from '../support/openApp.ts';
import { markNoticesRead } from '../support/riderActions.ts';

export function getCarMarker(page) {
  return page.getByTestId('map-car').filter({ visible: true });
}

export async function openFollowerPage(page, rider, ride) {
  const { url } = await rider.callApi(endpoints.shareRide, {
    params: { id: ride.id },
  });
  await page.goto(url);
}

export async function openLiveTrip(page, rider) {
  await markNoticesRead(rider);
  await openApp(page, rider);
  await page.getByRole('img', { name: 'Map of your ride' }).waitFor();
}
