// The `test` that every browser test uses.
import { test as baseTest, expect } from '@playwright/test';
import { startBackend } from './backend.ts';
import { createRideActions } from './rideActions.ts';
import { assertAccessible, saveScreenshots } from './screenChecks.ts';

export { expect };

export const test = baseTest.extend({
  serverEnvironment: [{}, { scope: 'worker', option: true }],

  workerBackend: [
    async ({ serverEnvironment }, use) => {
      const backend = await startBackend(serverEnvironment);
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  /** Every test starts at 08:00, far from midnight and from any clock change. */
  backend: async ({ workerBackend }, use) => {
    await workerBackend.advanceClockTo('08:00');
    await use(workerBackend);
  },

  baseURL: ({ backend }, use) => use(backend.previewUrl),

  /** A new rider with a name and a card. */
  rider: async ({ backend }, use) => use(await backend.signUpRider()),

  rides: ({ backend }, use) => use(createRideActions(backend)),

  /** Tiles are empty by default, because software WebGL is slow to draw them. */
  shouldLoadTiles: [false, { option: true }],

  context: async ({ context, shouldLoadTiles }, use) => {
    if (!shouldLoadTiles) {
      await context.route('**/*.mvt', route => route.fulfill({ status: 204 }));
    }
    await use(context);
  },

  page: async ({ page }, use) => {
    const uncaughtErrors = [];
    page.on('pageerror', error => uncaughtErrors.push(error.stack));
    await use(page);
    expect(uncaughtErrors).toEqual([]);
  },

  /** Audits the current screen, or captures it under `npm run screenshots`. */
  checkScreen: ({ page }, use, { project }) => {
    const runCheck =
      project.name === 'screenshots' ? saveScreenshots : assertAccessible;
    return use((name, targetPage = page) => runCheck(targetPage, name));
  },
});
