// Drives Payment methods and History. Each function takes the app's page.
import { extractText } from 'unpdf';
import { clickButton, downloadFile } from './app.ts';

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

export async function downloadReceipt(page) {
  const { fileName, content } = await downloadFile(page, 'Download receipt');
  const { text } = await extractText(new Uint8Array(content), {
    mergePages: true,
  });
  return { fileName, text };
}
