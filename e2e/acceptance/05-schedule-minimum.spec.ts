import { getButton } from '../pages/app.ts';
import {
  enterPickupTime,
  getWallClockAfter,
  openRouteEntry,
} from '../pages/booking.ts';
import { expect, test } from '../support/fixtures.ts';
import { openApp } from '../support/openApp.ts';

test('5. the picker rejects a pickup 10 minutes from now', async ({
  page,
  backend,
  rider,
}) => {
  await openApp(page, rider);
  await openRouteEntry(page);
  await page.getByRole('radio', { name: 'Schedule' }).click();

  await enterPickupTime(page, await getWallClockAfter(backend, rider, 600));

  await expect(page.getByText('at least 30 minutes from now')).toBeVisible();
  await expect(getButton(page, 'Set pickup time')).toBeDisabled();
});
