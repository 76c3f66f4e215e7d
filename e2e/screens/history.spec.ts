import { endpoints } from '@evenfare/shared/contract/endpoints';
import { clickButton, getButton, getVisibleText } from '../pages/app.ts';
import { getTripCard } from '../pages/payments.ts';
import { expect, test } from '../support/fixtures.ts';
import { holdRequests } from '../support/holdRequests.ts';
import { openApp } from '../support/openApp.ts';
import { markNoticesRead } from '../support/riderActions.ts';

const LONG_LABEL =
  'The Alden Grand Hotel and Conference Centre, Harbour Entrance';

test('History without trips', async ({ page, rider, checkScreen }) => {
  const pastRidesUrl = /\/rides\?scope=past/;
  await page.route(pastRidesUrl, route => route.fulfill({ status: 500 }));
  const releaseRequests = await holdRequests(page, pastRidesUrl);
  await openApp(page, rider);
  await clickButton(page, 'History');
  await expect(getVisibleText(page, 'Loading your trips')).toBeVisible();
  await checkScreen('history-loading');

  releaseRequests();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await checkScreen('history-error');

  await page.unroute(pastRidesUrl);
  await clickButton(page, 'Try again');
  await expect(getVisibleText(page, 'No trips yet')).toBeVisible();
  await checkScreen('history-empty');
});

test('past trips', async ({ page, backend, rider, rides, checkScreen }) => {
  const hotel = await rides.findPlace(rider, 'The Alden Grand Hotel');
  const refundedRide = await rides.bookRide(rider, {
    stops: ['Maritime Museum', 'Union Station'],
    destination: { ...hotel, label: LONG_LABEL },
  });
  await rides.advanceRide(refundedRide, 'in_trip');
  for (const eventType of ['stop_reached', 'stop_reached', 'completed']) {
    await backend.advanceClock(240);
    await rides.sendEvent(refundedRide, eventType);
  }
  await backend.callOps(endpoints.refundRide, {
    params: { id: refundedRide.id },
    body: { id: 'goodwill', amountCents: 500 },
  });
  const { id } = await rides.bookRide(rider, { destination: 'Union Station' });
  await rider.callApi(endpoints.cancelRide, { params: { id }, body: {} });
  await rides.advanceRide(await rides.bookRide(rider), 'completed');

  await markNoticesRead(rider);
  await openApp(page, rider);
  await clickButton(page, 'History');
  await page.getByRole('button', { name: 'Rate', exact: true }).first().click();
  await expect(getVisibleText(page, 'Paid')).toBeVisible();
  await checkScreen('trip-end');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox', { name: 'Comment' }).fill('Quiet and quick');
  await checkScreen('trip-end-rating');
  await clickButton(page, 'Done');

  await expect(
    page.getByRole('img', { name: 'Rated 4 out of 5' })
  ).toBeVisible();
  await checkScreen('history');
  await clickButton(page, 'Export trips');
  await checkScreen('history-export');
  await clickButton(page, 'Close');

  await getTripCard(page, 'Not charged').click();
  await expect(getVisibleText(page, 'You cancelled this ride.')).toBeVisible();
  await checkScreen('trip-detail-cancelled');
  await clickButton(page, 'Back');

  await getTripCard(page, 'Partly refunded').click();
  await expect(getVisibleText(page, '$5.00 refunded')).toBeVisible();
  await checkScreen('trip-detail');
  await getVisibleText(page, / held$/).scrollIntoViewIfNeeded();
  await checkScreen('trip-detail-payments');
  await getButton(page, 'Lost item').focus();
  await checkScreen('trip-detail-actions');
  await clickButton(page, 'Add an expense memo');
  await checkScreen('trip-detail-memo');
});
