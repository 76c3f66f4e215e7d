import { clickButton, getButton, getTextField } from '../pages/app.ts';
import { addStop, openVehicleChoice } from '../pages/booking.ts';
import { expect, test } from '../support/fixtures.ts';
import { openApp } from '../support/openApp.ts';

test('2. a route with two stops cannot take a third', async ({
  page,
  rider,
}) => {
  await openApp(page, rider);
  await openVehicleChoice(page);
  await clickButton(page, 'Back');

  await addStop(page, 1, 'Union Station');
  await addStop(page, 2, 'Clipper Stadium');
  await expect(getTextField(page, 'Stop 2')).toHaveValue('Clipper Stadium');
  await expect(getButton(page, 'Add stop')).toBeDisabled();

  await clickButton(page, 'Remove stop 1');
  await expect(getButton(page, 'Add stop')).toBeEnabled();
});
