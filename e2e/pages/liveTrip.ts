// Steps and locators for the live trip and the follower page.
import { endpoints } from '@evenfare/shared/contract/endpoints';
import { openApp } from '../support/openApp.ts';
import { markNoticesRead } from './payments.ts';

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

export function getCarMarker(page) {
  return page.getByTestId('map-car').filter({ visible: true });
}

/** After a pan the camera is still, so only the car's own moves shift its marker. */
export async function panMap(page) {
  await page.mouse.move(60, 220);
  await page.mouse.down();
  await page.mouse.move(80, 230, { steps: 3 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Recentre' }).waitFor();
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
