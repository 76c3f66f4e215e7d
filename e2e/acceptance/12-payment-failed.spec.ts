import {
  clickButton,
  dismissBanners,
  getHeading,
  getVisibleText,
} from '../pages/app.ts';
import { getConfirmButton, openVehicleChoice } from '../pages/booking.ts';
import { chooseTestCard, getTripCard } from '../pages/payments.ts';
import { expect, test } from '../support/fixtures.ts';
import { openApp } from '../support/openApp.ts';
import { markNoticesRead } from '../support/riderActions.ts';

test('12. a refused capture blocks booking until the card is updated', async ({
  page,
  backend,
  rides,
}) => {
  const rider = await backend.signUpRider({ cardToken: 'tok_capture_refused' });
  const ride = await rides.bookRide(rider);
  await rides.advanceRide(ride, 'completed');
  await markNoticesRead(rider);
  await openApp(page, rider);

  await clickButton(page, 'History');
  await expect(getTripCard(page, 'Payment failed')).toBeVisible();
  await clickButton(page, 'Back');
  await openVehicleChoice(page, 'Union Station');
  await expect(getConfirmButton(page)).toBeDisabled();

  await clickButton(page, 'Update payment method');
  await clickButton(page, 'Add card or wallet');
  await expect(getVisibleText(page, /^Pay \$[\d.]+ now\?$/)).toBeVisible();
  await clickButton(page, 'Continue');
  await chooseTestCard(page, 'Visa •••• 4242');
  await expect(getVisibleText(page, 'Payment received')).toBeVisible();
  await dismissBanners(page);
  await clickButton(page, 'Back');

  await expect(
    page.getByRole('button', { name: 'Pay with Visa •••• 4242' })
  ).toBeVisible();
  await getConfirmButton(page).click();
  await expect(getHeading(page, 'Finding a driver')).toBeVisible();
  expect(await backend.listLedgerEntries(ride)).toEqual([
    ['authorize', ride.quotedFareCents],
    ['release', ride.quotedFareCents],
    ['charge', ride.quotedFareCents],
  ]);
});
