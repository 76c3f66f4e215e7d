import {
  getButton,
  getVehicleCards,
  getWallClockAfter,
  openVehicleChoice,
} from '../pages/booking.ts';
import { expect, test } from '../support/fixtures.ts';
import { openApp } from '../support/openApp.ts';

const MINUTES_PER_DAY = 1440;
const WAITING_RIDER_COUNT = 5;

async function advanceClockToHour(backend, rider, targetHour) {
  const wallClock = await getWallClockAfter(backend, rider, 0);
  const [hour, minute] = wallClock.split('T')[1].split(':').map(Number);
  const deltaMin = (targetHour - hour) * 60 - minute;
  await backend.advanceClock(
    ((deltaMin + MINUTES_PER_DAY) % MINUTES_PER_DAY) * 60
  );
}

function getFares(page) {
  return getVehicleCards(page).getByText(/^\$\d+\.\d\d$/);
}

test('3. fares at a quiet 08:00 equal those in a busy evening', async ({
  page,
  backend,
  rider,
  rides,
}) => {
  await advanceClockToHour(backend, rider, 8);
  await rides.reportNearbyCars();
  await openApp(page, rider);
  await openVehicleChoice(page);
  await expect(getFares(page)).toHaveCount(4);
  const morningFares = await getFares(page).allTextContents();
  await getButton(page, 'Back').click();

  await advanceClockToHour(backend, rider, 18);
  for (let index = 0; index < WAITING_RIDER_COUNT; index += 1) {
    await rides.bookRide(await backend.signUpRider());
  }
  await getButton(page, 'See fares').click();

  await expect(page.getByText('No car nearby')).toHaveCount(4);
  await expect(getFares(page)).toHaveText(morningFares);
});
