import { formatCo2Mass } from '@evenfare/shared/format/measures';
import {
  clickButton,
  dismissBanners,
  downloadFile,
  getHeading,
  getVisibleText,
} from '../pages/app.ts';
import { getConfirmButton } from '../pages/booking.ts';
import { downloadReceipt, getTripCard } from '../pages/payments.ts';
import { test as baseTest, expect } from '../support/fixtures.ts';
import { openApp } from '../support/openApp.ts';
import { listOpenRides, markNoticesRead } from '../support/riderActions.ts';

// 249 g of petrol emissions, less 0.2 kWh at 370 g.
const CO2_AVOIDED_G_PER_KM = 175;

const test = baseTest.extend({
  /** A completed trip with two stops, with History open. */
  trip: async ({ page, rider, rides }, use) => {
    const trip = await rides.bookRide(rider, {
      stops: ['Maritime Museum', 'Union Station'],
    });
    await rides.advanceRide(trip, 'completed');
    await markNoticesRead(rider);
    await openApp(page, rider);
    await clickButton(page, 'History');
    await use(trip);
  },
});

async function confirmBooking(page, rider) {
  await getConfirmButton(page).click();
  await expect(getHeading(page, 'Finding a driver')).toBeVisible();
  return (await listOpenRides(rider))[0];
}

test('Book again repeats a trip in two taps', async ({ page, rider, trip }) => {
  await clickButton(page, 'Book again');

  const { pickup, stops, destination, vehicleClassId } = trip;
  expect(await confirmBooking(page, rider)).toMatchObject({
    pickup,
    stops,
    destination,
    vehicleClassId,
  });
});

test('Book the return reverses a trip in two taps', async ({
  page,
  rider,
  trip,
}) => {
  await clickButton(page, 'Book the return');

  expect(await confirmBooking(page, rider)).toMatchObject({
    pickup: trip.destination,
    stops: trip.stops.toReversed(),
    destination: trip.pickup,
  });
});

test('a memo reaches the receipt and the export', async ({ page, trip }) => {
  const memo = 'Déjeuner with Zoë';
  await getTripCard(page, 'Completed').click();
  await clickButton(page, 'Add an expense memo');
  await page.getByRole('textbox', { name: 'Memo' }).fill(memo);
  await clickButton(page, 'Save memo');
  await expect(page.getByRole('button', { name: memo })).toBeVisible();

  expect((await downloadReceipt(page)).text).toContain(memo);

  await dismissBanners(page);
  await clickButton(page, 'Back');
  await clickButton(page, 'Export trips');
  await page.getByRole('radio', { name: 'All trips' }).click();
  const { content } = await downloadFile(page, 'Download CSV');
  const total = (trip.quotedFareCents / 100).toFixed(2);
  expect(content.toString()).toMatch(/^\uFEFFDate,/);
  expect(content.toString()).toContain(`,${memo},USD,${total},`);
});

test('the CO₂ estimate shows in total and on the trip', async ({
  page,
  trip,
}) => {
  const mass = formatCo2Mass(
    Math.round((CO2_AVOIDED_G_PER_KM * trip.distanceM) / 1000)
  );
  await expect(
    getVisibleText(page, `${mass} of CO₂ avoided in total`)
  ).toBeVisible();

  await getTripCard(page, 'Completed').click();

  await expect(
    getVisibleText(page, `${mass} of CO₂ avoided on this trip`)
  ).toBeVisible();
  await clickButton(page, /See how we estimate this/);
  await expect(getVisibleText(page, /an estimate.+249 g per km/)).toBeVisible();
});
