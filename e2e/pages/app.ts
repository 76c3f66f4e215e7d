// Locators and steps that apply to every screen.
import { readFile } from 'node:fs/promises';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

export function getTextField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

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

export function waitForMapIdle(page) {
  return page.locator('[data-map-idle=true]:visible').waitFor();
}

/** Drags the map up and to the right, starting above the sheet. */
export async function dragMap(page) {
  await waitForMapIdle(page);
  await page.mouse.move(130, 260);
  await page.mouse.down();
  await page.mouse.move(190, 140, { steps: 4 });
  await page.mouse.up();
}

export async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, buttonName),
  ]);
  const content = await readFile(await download.path());
  return { fileName: download.suggestedFilename(), content };
}
