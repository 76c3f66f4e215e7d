import { endpoints } from '@evenfare/shared/contract/endpoints';
import { clickButton, getVisibleText } from '../pages/app.ts';
import { expect, test } from '../support/fixtures.ts';
import { openApp } from '../support/openApp.ts';
import { listOpenRides } from '../support/riderActions.ts';

const LEAD_S = 3 * 3600;

test('a reminder arrives 75 minutes ahead, while cancelling is free', async ({
  page,
  backend,
  rider,
  rides,
}) => {
  await rides.bookRide(rider, { leadS: LEAD_S });
  await openApp(page, rider);

  await backend.advanceClock(LEAD_S - 75 * 60);

  await expect(page.getByText(/free until/)).toBeVisible();
});

test('the PIN can be turned off before matching starts', async ({
  page,
  rider,
  rides,
}) => {
  await rider.callApi(endpoints.updateProfile, { body: { pickupPin: true } });
  const ride = await rides.bookRide(rider, { leadS: LEAD_S });
  const pinText = getVisibleText(page, `Pickup PIN ${ride.pin}`);
  await openApp(page, rider);
  await clickButton(page, /To Port Alden International Airport/);
  await expect(pinText).toBeVisible();

  await clickButton(page, 'Turn off PIN');
  await clickButton(page.getByRole('dialog'), 'Turn off PIN');

  await expect(pinText).toHaveCount(0);
  expect(await listOpenRides(rider)).toMatchObject([{ pin: null }]);
});
