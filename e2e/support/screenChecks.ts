// What happens at each named screen state: an axe audit, or screenshots.
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const COLOR_SCHEMES = ['light', 'dark'];
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
];
const SETTLE_DELAY_MS = 500;

export async function assertAccessible(page, name) {
  // Legacy mode applies the same rules without opening a second page.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`)
  );
  expect.soft(descriptions, `axe violations on "${name}"`).toEqual([]);
}

async function saveScreenshot(page, fileName) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await expect(page.locator('[data-map-idle=false]:visible')).toHaveCount(0);
  // A resize can move the focused control out of view.
  await page.evaluate(() =>
    document.activeElement.scrollIntoView({ block: 'nearest' })
  );
  await page.screenshot({ path: `screenshots/${fileName}.png` });
}

// Runs in the page. A browser has no equivalent of the phone's font scale.
function doubleTextSize() {
  const hasOwnText = element =>
    element.matches('input, textarea') ||
    [...element.childNodes].some(node => node.nodeType === Node.TEXT_NODE);
  const entries = [...document.body.querySelectorAll('*')]
    .filter(hasOwnText)
    .map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        element,
        fontSize: `calc(2 * ${fontSize})`,
        lineHeight: `calc(2 * ${lineHeight})`,
      };
    });
  // An animation overrides styles without changing them, so it is easy to undo.
  return entries.map(({ element, ...style }) =>
    element.animate([style], { fill: 'forwards' })
  );
}

export async function saveScreenshots(page, name) {
  const originalViewport = page.viewportSize();
  const isDesktop = originalViewport.width > 600;
  for (const viewport of isDesktop ? [originalViewport] : VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, `${viewport.width}-${colorScheme}/${name}`);
    }
  }
  await assertAccessible(page, `${name}, dark`);

  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(originalViewport);
  const animations = await page.evaluateHandle(doubleTextSize);
  await saveScreenshot(page, `large-text/${name}`);
  await animations.evaluate(list =>
    list.forEach(animation => animation.cancel())
  );
}
