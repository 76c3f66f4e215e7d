import { endpoints } from '@evenfare/shared/contract/endpoints';
import { expect, test } from '../support/fixtures.ts';
import { openApp } from '../support/openApp.ts';

test('11. a blocked account sees the blocked screen and can still view its history', async ({
  page,
  backend,
  rider,
  rides,
}) => {
  const ride = await rides.bookRide(rider);
  await rides.advanceRide(ride, 'completed');
  await backend.callOps(endpoints.updateOpsUser, {
    params: { id: rider.user.id },
    body: { status: 'blocked' },
  });

  await openApp(page, rider);

  await expect(page.getByText("Your account can't book rides")).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Contact support' })
  ).toBeVisible();
  await expect(page.getByText('Where to?')).toBeHidden();

  await page.getByRole('button', { name: 'History' }).click();
  await expect(
    page.getByRole('button', { name: ride.destination.label })
  ).toBeVisible();
});
