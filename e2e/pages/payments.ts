// Drives Payment methods and History. Each function takes the app's page.
import { readFile } from 'node:fs/promises';
import { endpoints } from '@evenfare/shared/contract/endpoints';
import { extractText } from 'unpdf';
import { getButton } from './booking.ts';

/** Screens lower in the stack stay mounted, so a text can also match there. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function clickButton(page, name) {
  return getButton(page, name).click();
}

/** A banner may also time out by itself, so this does not require one. */
export function dismissBanners(page) {
  return getButton(page, 'Dismiss').evaluateAll(buttons =>
    buttons.forEach(button => button.click())
  );
}

/** Keeps the notices of a test's set-up from covering the app at launch. */
export async function markNoticesRead(rider) {
  const { items } = await rider.callApi(endpoints.listNotices, {});
  for (const { id } of items) {
    await rider.callApi(endpoints.markNoticeRead, { params: { id } });
  }
}

/** Starts from Home. */
export async function openPaymentMethods(page) {
  await clickButton(page, 'Profile');
  await clickButton(page, /^Payment methods/);
}

export function chooseTestCard(page, name) {
  return page
    .frameLocator('[title="Secure payment form"]')
    .getByRole('link', { name })
    .click();
}

export function getTripCard(page, text) {
  return page.getByRole('button', { name: / From / }).filter({ hasText: text });
}

export async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, buttonName),
  ]);
  const content = await readFile(await download.path());
  return { fileName: download.suggestedFilename(), content };
}

export async function downloadReceipt(page) {
  const { fileName, content } = await downloadFile(page, 'Download receipt');
  const { text } = await extractText(new Uint8Array(content), {
    mergePages: true,
  });
  return { fileName, text };
}
