import { endpoints } from '@evenfare/shared/contract/endpoints';
import { expect, test } from '../support/fixtures.ts';
import { openApp } from '../support/openApp.ts';
import { markNoticesRead } from '../support/riderActions.ts';

test('a rider edits their profile and signs out', async ({
  page,
  rider,
  checkScreen,
}) => {
  await openApp(page, rider, { areNotificationsDenied: true });
  await page.getByRole('button', { name: 'Profile' }).click();
  await checkScreen('profile');

  await page.getByRole('button', { name: 'Edit name and phone' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Łucja Nguyễn');
  await checkScreen('profile-edit');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('switch', { name: 'Pickup PIN' }).click();
  await page.getByRole('switch', { name: 'Support replies' }).click();
  await expect
    .poll(() => rider.callApi(endpoints.getProfile, {}))
    .toMatchObject({
      name: 'Łucja Nguyễn',
      pickupPin: true,
      notifications: { rideUpdates: true, supportReplies: false },
    });
  await page
    .getByRole('heading', { name: 'Notifications' })
    .evaluate(heading => heading.scrollIntoView());
  await checkScreen('profile-settings');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await checkScreen('profile-sign-out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect
    .poll(() =>
      rider.callApi(endpoints.getProfile, {}).catch(error => error.code)
    )
    .toBe('unauthenticated');
});

test('the chosen theme overrides the system’s and survives a restart', async ({
  page,
  rider,
}) => {
  await openApp(page, rider);
  await page.getByRole('button', { name: 'Profile' }).click();

  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();

  await expect(page.getByText('Where to?')).toHaveCSS(
    'color',
    'rgb(255, 255, 255)'
  );
});

test('deleting the account shows the cancellation fee before charging it', async ({
  page,
  backend,
  rider,
  rides,
  checkScreen,
}) => {
  const ride = await rides.bookRide(rider, { leadS: 45 * 60 });
  await openApp(page, rider);
  await page.getByRole('button', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('Cancelling now costs $5.00.')).toBeVisible();
  await checkScreen('delete-account');

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete and pay $5.00' }).click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await checkScreen('delete-account-done');
  await expect
    .poll(() => backend.listLedgerEntries(ride))
    .toContainEqual(['capture', 500]);
});

test('a rider whose deletion waits for a debt can pay but not book', async ({
  page,
  backend,
  rides,
  checkScreen,
}) => {
  const rider = await backend.signUpRider({ cardToken: 'tok_capture_refused' });
  await rides.advanceRide(await rides.bookRide(rider), 'completed');
  await backend.advanceClock(1);
  await rider.callApi(endpoints.deleteAccount, {});
  await markNoticesRead(rider);

  await openApp(page, rider);

  await expect(page.getByText('Your account is being deleted')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Pay \$/ })).toBeVisible();
  await checkScreen('deletion-pending');
});

test('a blocked rider can still reach a ride that has a driver', async ({
  page,
  backend,
  rider,
  rides,
  checkScreen,
}) => {
  await rides.advanceRide(await rides.bookRide(rider), 'driver_assigned');
  const user = await backend.callOps(endpoints.updateOpsUser, {
    params: { id: rider.user.id },
    body: { status: 'blocked' },
  });
  await markNoticesRead(rider);
  await openApp(page, { ...rider, user });
  await expect(page.getByRole('button', { name: 'Safety' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await checkScreen('blocked');

  await page.getByRole('button', { name: 'Your current ride' }).click();

  await expect(page.getByRole('button', { name: 'Safety' })).toBeVisible();
});
