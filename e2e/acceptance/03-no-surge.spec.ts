import { clickButton } from '../pages/app.ts';
import {
  getVehicleCards,
  getWallClockAfter,
  openVehicleChoice,
} from '../pages/booking.ts';
import { expect, test } from '../support/fixtures.ts';
import { openApp } from '../support/openApp.ts';

const WAITING_RIDER_COUNT = 5;

function getFares(page) {
  return getVehicleCards(page).getByText(/^\$\d+\.\d\d$/);
}

test('3. fares at a quiet 08:00 equal those in a busy evening', async ({
  page,
  backend,
  rider,
  rides,
}) => {
  expect(await getWallClockAfter(backend, rider, 0)).toMatch(/T08:0\d$/);
  await openApp(page, rider);
  await rides.reportNearbyCars();
  await openVehicleChoice(page);
  await expect(getFares(page)).toHaveCount(4);
  await expect(page.getByText('No car nearby')).toHaveCount(0);
  const morningFares = await getFares(page).allTextContents();
  await clickButton(page, 'Back');

  await backend.advanceClockTo('18:00');
  for (let index = 0; index < WAITING_RIDER_COUNT; index += 1) {
    await rides.bookRide(await backend.signUpRider());
  }
  await clickButton(page, 'See fares');

  await expect(page.getByText('No car nearby')).toHaveCount(4);
  await expect(getFares(page)).toHaveText(morningFares);
});
