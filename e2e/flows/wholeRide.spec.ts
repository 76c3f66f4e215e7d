// A newcomer's first ride, using only the preview page and its console.
import { endpoints } from '@evenfare/shared/contract/endpoints';
import { formatMoney } from '@evenfare/shared/format/money';
import { clickButton, getTextField } from '../pages/app.ts';
import {
  addPaymentMethod,
  getConfirmButton,
  getVehicleCards,
  openVehicleChoice,
} from '../pages/booking.ts';
import { expect, test } from '../support/fixtures.ts';

test.use({
  serverEnvironment: { DEV_FLEET: 'on' },
  shouldLoadTiles: true,
  viewport: { width: 1280, height: 900 },
  reducedMotion: 'no-preference',
});

test('a newcomer rides with the simulated fleet and is charged the quote once', async ({
  page,
  backend,
}) => {
  const app = page.frameLocator('[title="Evenfare app"]');
  const carSpeed = page.getByLabel('Car speed');
  await page.goto('/');

  await clickButton(app, 'Sign in');
  await getTextField(app, 'Email or phone number').fill('newcomer@example.com');
  await clickButton(app, 'Send code');
  await getTextField(app, '6-digit code').fill(
    await page.getByLabel('Latest code').innerText()
  );
  await getTextField(app, 'Name').fill('Nadia Okafor');
  await getTextField(app, 'Phone number').fill('401 555 0142');
  await clickButton(app, 'Start riding');

  await openVehicleChoice(app, 'Maritime Museum');
  await expect(getVehicleCards(app)).toHaveCount(4);
  await addPaymentMethod(app);
  const confirmLabel = await getConfirmButton(app).innerText();
  await getConfirmButton(app).click();

  await expect(
    app.getByRole('heading', { name: 'is on the way' })
  ).toBeVisible();
  await carSpeed.selectOption('fast');
  await expect(app.getByRole('heading', { name: 'Riding with' })).toBeVisible();
  await app.getByRole('radio', { name: '5 stars' }).click({ timeout: 60_000 });
  await clickButton(app, 'Done');
  await expect(app.getByRole('button', { name: 'Where to?' })).toBeVisible();

  const [ride] = (await backend.callOps(endpoints.listOpsRides, { query: {} }))
    .items;
  expect(ride.rating.stars).toBe(5);
  expect(confirmLabel).toContain(formatMoney(ride.quotedFareCents, 'USD'));
  await expect
    .poll(() => backend.listLedgerEntries(ride))
    .toEqual([
      ['authorize', ride.quotedFareCents],
      ['capture', ride.quotedFareCents],
    ]);
});
