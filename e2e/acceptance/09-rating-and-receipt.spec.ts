import { formatMoney } from '@evenfare/shared/format/money';
import { clickButton, getVisibleText } from '../pages/app.ts';
import { downloadReceipt, getTripCard } from '../pages/payments.ts';
import { expect, test } from '../support/fixtures.ts';
import { openApp } from '../support/openApp.ts';

test('9. a rated trip shows its rating in History, and its receipt is saved', async ({
  page,
  rider,
  rides,
}) => {
  const ride = await rides.bookRide(rider);
  await rides.advanceRide(ride, 'in_trip');
  await openApp(page, rider);
  await expect(
    page.getByRole('heading', { name: 'Riding with' })
  ).toBeVisible();

  await rides.advanceRide(ride, 'completed');
  await expect(getVisibleText(page, 'Paid')).toBeVisible();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox', { name: 'Comment' }).fill('Quiet and quick');
  await clickButton(page, 'Done');

  await clickButton(page, 'History');
  await expect(
    page.getByRole('img', { name: 'Rated 4 out of 5' })
  ).toBeVisible();
  await getTripCard(page, 'Completed').click();
  await expect(getVisibleText(page, 'Quiet and quick')).toBeVisible();

  // The banner could time out while the PDF is being parsed.
  const [receipt] = await Promise.all([
    downloadReceipt(page),
    expect(getVisibleText(page, 'Receipt saved')).toBeVisible(),
  ]);
  const fare = formatMoney(ride.quotedFareCents, ride.currency);
  expect(receipt.fileName).toMatch(/^evenfare-receipt-.+\.pdf$/);
  expect(receipt.text).toContain(`Amount paid ${fare}`);
});
