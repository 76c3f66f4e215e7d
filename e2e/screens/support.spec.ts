import { endpoints } from '@evenfare/shared/contract/endpoints';
import { dismissBanners } from '../pages/app.ts';
import { openSupport, replyAsAgent } from '../pages/support.ts';
import { expect, test } from '../support/fixtures.ts';
import { openApp } from '../support/openApp.ts';

test('support has empty, offline and error states', async ({
  page,
  context,
  rider,
  checkScreen,
}) => {
  await openApp(page, rider, { safeAreaInsets: { top: 20, bottom: 0 } });
  await expect(page.getByText('Where to?')).toBeVisible();
  await context.setOffline(true);
  await openSupport(page);
  await expect(
    page.getByText('We couldn’t load your conversations')
  ).toBeVisible();
  await checkScreen('support-error');

  await context.setOffline(false);
  await expect(
    page.getByRole('heading', { name: 'No messages' })
  ).toBeVisible();
  await checkScreen('support-empty');
  await page.getByRole('button', { name: 'Chat with us' }).click();
  await checkScreen('chat-empty');

  await context.setOffline(true);
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('Can I bring a folding bike on my ride tomorrow?');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await checkScreen('chat-offline');
});

test('a lost-item report becomes a conversation with an agent', async ({
  page,
  backend,
  rider,
  rides,
  checkScreen,
}) => {
  await rides.advanceRide(
    await rides.bookRide(rider, { destination: 'Maritime Museum' }),
    'completed'
  );
  const ride = await rides.bookRide(rider);
  await rides.advanceRide(ride, 'completed');
  await openApp(page, rider);
  await openSupport(page);

  await page.getByRole('button', { name: 'Report a lost item' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByRole('alert')).toHaveText([
    /Choose the trip/,
    'Choose a category.',
    'Use at least 10 characters.',
  ]);
  await checkScreen('report-errors');

  await page.getByRole('button', { name: 'Choose the trip' }).click();
  const tripOption = page.getByRole('radio', { name: ride.destination.label });
  await expect(tripOption).toBeInViewport();
  await checkScreen('report-trip-picker');
  await tripOption.click();
  await page.getByRole('radio', { name: 'Keys' }).click();
  await page
    .getByLabel('Description')
    .fill('Three keys on a green ring, probably on the back seat.');
  await checkScreen('report');
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(
    page.getByText('We have your report and will reply here.')
  ).toBeVisible();
  const { items: tickets } = await rider.callApi(endpoints.listTickets, {});
  expect(tickets).toMatchObject([
    { kind: 'lost_item', category: 'keys', rideId: ride.id },
  ]);

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await replyAsAgent(
    backend,
    tickets[0],
    'Amara found them. Where should we bring them?'
  );
  const threadRow = page.getByRole('button', { name: 'Lost item · Keys' });
  await expect(threadRow).toContainText('1 new');
  await dismissBanners(page);
  await checkScreen('support');

  await threadRow.click();
  await expect(page.getByLabel('Support: Amara found them')).toBeVisible();
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('Wonderful, thank you! The front desk at 162 Market Street, please.');
  await checkScreen('chat');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(threadRow).not.toContainText('1 new');
});
