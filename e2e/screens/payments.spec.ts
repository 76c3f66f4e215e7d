import { clickButton, dismissBanners, getVisibleText } from '../pages/app.ts';
import {
  chooseTestCard,
  getTripCard,
  openPaymentMethods,
} from '../pages/payments.ts';
import { expect, test } from '../support/fixtures.ts';
import { openApp } from '../support/openApp.ts';
import { markNoticesRead } from '../support/riderActions.ts';

const CARD = 'Visa •••• 4242';
const WALLET = 'Phone wallet •••• 4444';

test('managing payment methods', async ({ page, backend, checkScreen }) => {
  await openApp(page, await backend.signUpRider({ cardToken: null }));
  await openPaymentMethods(page);
  await expect(
    getVisibleText(page, 'No saved payment methods — add one to book')
  ).toBeVisible();
  await checkScreen('payment-methods-empty');

  await clickButton(page, 'Add card or wallet');
  await expect(page.frameLocator('iframe').getByText(CARD)).toBeVisible();
  await checkScreen('payment-form');
  await chooseTestCard(page, CARD);
  await expect(page.getByRole('radio', { name: CARD })).toBeChecked();

  await clickButton(page, 'Add card or wallet');
  await chooseTestCard(page, WALLET);
  await expect(getVisibleText(page, `${WALLET} added`)).toBeVisible();
  await dismissBanners(page);
  await page.getByRole('radio', { name: WALLET }).click();
  await expect(page.getByRole('radio', { name: WALLET })).toBeChecked();
  await checkScreen('payment-methods');

  await clickButton(page, `Delete ${WALLET}`);
  await checkScreen('payment-methods-delete');
  await clickButton(page, 'Delete');
  await expect(page.getByRole('radio')).toHaveText([`${CARD}Default`]);
});

test('owing', async ({ page, backend, rides, checkScreen }) => {
  const rider = await backend.signUpRider({ cardToken: 'tok_capture_refused' });
  await rides.advanceRide(await rides.bookRide(rider), 'completed');
  await markNoticesRead(rider);
  await openApp(page, rider);
  await expect(getVisibleText(page, /^You owe/)).toBeVisible();
  await checkScreen('home-owing');

  await clickButton(page, 'History');
  await getTripCard(page, 'Payment failed').click();
  await expect(getVisibleText(page, /released$/)).toBeVisible();
  await checkScreen('trip-detail-payment-failed');

  await clickButton(page, 'Rate this trip');
  await expect(getVisibleText(page, 'Final fare')).toBeVisible();
  await checkScreen('trip-end-payment-failed');

  await clickButton(page, 'Update payment method');
  await expect(getVisibleText(page, 'Try Visa •••• 0341 again')).toBeVisible();
  await checkScreen('payment-methods-owing');

  await clickButton(page, 'Delete Visa •••• 0341');
  await expect(getVisibleText(page, /can’t delete your only/)).toBeVisible();
});
