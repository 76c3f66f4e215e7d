import { endpoints } from '@evenfare/shared/contract/endpoints';
import { getHeading } from '../pages/app.ts';
import {
  addPaymentMethod,
  getConfirmButton,
  getVehicleCards,
  openVehicleChoice,
} from '../pages/booking.ts';
import { expect, test } from '../support/fixtures.ts';
import { openApp } from '../support/openApp.ts';

test('1. a new rider must add a payment method, then books the same quote', async ({
  page,
  backend,
}) => {
  const rider = await backend.signUpRider({ cardToken: null });
  await openApp(page, rider);
  const quoteResponse = page.waitForResponse('**/quotes', { timeout: 0 });
  await openVehicleChoice(page);
  const quote = await (await quoteResponse).json();
  await getVehicleCards(page).nth(1).click();

  await expect(page.getByText('Add a payment method')).toBeVisible();
  await expect(getConfirmButton(page)).toBeDisabled();

  await addPaymentMethod(page);
  await expect(getVehicleCards(page).nth(1)).toBeChecked();
  const bookingRequest = page.waitForRequest('**/rides');
  await getConfirmButton(page).click();

  expect((await bookingRequest).postDataJSON().quoteId).toBe(quote.id);
  await expect(getHeading(page, 'Finding a driver')).toBeVisible();
  const { items } = await rider.callApi(endpoints.listRides, { query: {} });
  expect(items).toMatchObject([{ paymentMethod: { last4: '4242' } }]);
});
