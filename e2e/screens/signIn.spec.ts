import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures.ts';
import { openApp } from '../support/openApp.ts';

async function requestCode(page, contact) {
  await page.getByLabel('Email or phone number').fill(contact);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('6-digit code')).toBeFocused();
}

function createContact() {
  return `maya.${randomUUID().slice(0, 4)}@example.com`;
}

test('a new rider signs in after a wrong code and adds their details', async ({
  page,
  backend,
  checkScreen,
}) => {
  const contact = createContact();
  await openApp(page);
  await expect(page.getByRole('heading', { name: 'Evenfare' })).toBeVisible();
  await checkScreen('sign-in');

  await page.getByRole('button', { name: 'Sign in' }).click();
  await checkScreen('sign-in-contact');
  await requestCode(page, ` ${contact.toUpperCase()} `);
  const code = await backend.readLatestCode(contact);

  await page
    .getByLabel('6-digit code')
    .fill(code === '482913' ? '482914' : '482913');
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  await checkScreen('sign-in-wrong-code');

  await page.getByLabel('6-digit code').fill(code);
  await page.getByLabel('Name').fill('Maya Lindqvist');
  await page.getByLabel('Phone number').fill('555');
  await page.getByRole('button', { name: 'Start riding' }).click();
  await expect(page.getByRole('alert')).toContainText('country code');
  await checkScreen('sign-in-details');

  await page.getByLabel('Phone number').fill('+1 (401) 555-0143');
  await page.getByRole('button', { name: 'Start riding' }).click();
  await expect(page.getByText('Where to?')).toBeVisible();
});

test('an expired code is replaced by a new one', async ({ page, backend }) => {
  const contact = createContact();
  await openApp(page);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await requestCode(page, contact);
  await backend.advanceClock(601);

  await page
    .getByLabel('6-digit code')
    .fill(await backend.readLatestCode(contact));
  await expect(page.getByRole('alert')).toContainText('no longer works');
  await page
    .getByRole('button', { name: 'Send a new code', exact: true })
    .click();
  await expect(page.getByText('We sent a new one')).toBeVisible();
  await page
    .getByLabel('6-digit code')
    .fill(await backend.readLatestCode(contact));

  await expect(page.getByRole('heading', { name: 'About you' })).toBeVisible();
});

test('a rider changes their sign-in contact', async ({
  page,
  backend,
  rider,
  checkScreen,
}) => {
  const contact = createContact();
  await openApp(page, rider);
  await page.getByRole('button', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Change sign-in' }).click();
  await checkScreen('change-sign-in');

  await requestCode(page, contact);
  await page
    .getByLabel('6-digit code')
    .fill(await backend.readLatestCode(contact));

  await expect(
    page.getByRole('button', { name: 'Change sign-in' })
  ).toContainText(contact);
});
