import { clickButton } from '../pages/app.ts';
import {
  fillWaypoint,
  getConfirmButton,
  openRouteEntry,
  OUTSIDE_COORDINATE,
} from '../pages/booking.ts';
import { expect, test } from '../support/fixtures.ts';
import { openApp } from '../support/openApp.ts';

test('4. a pickup outside every area cannot be confirmed until it is changed', async ({
  page,
  rider,
}) => {
  await openApp(page, rider, { coordinate: OUTSIDE_COORDINATE });
  await expect(page.getByText('Not available here yet')).toBeVisible();

  await openRouteEntry(page);
  await fillWaypoint(page, 'Destination', 'Union Station');
  await expect(getConfirmButton(page)).toBeDisabled();
  await expect(page.getByText('Not available here yet')).toBeVisible();

  await clickButton(page, 'Change pickup');
  await fillWaypoint(page, 'Pickup', 'Clipper Stadium');
  await expect(getConfirmButton(page)).toBeEnabled();
});
