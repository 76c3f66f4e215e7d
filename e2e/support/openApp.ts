/** Opens the app, signed in as `rider` if given. A reload keeps the app's own state. */
export async function openApp(page, rider = null, deviceSettings = {}) {
  const storageEntries = { 'evenfare-dev.device': deviceSettings };
  if (rider) {
    storageEntries['evenfare.session'] = {
      state: { token: rider.token, user: rider.user },
      version: 1,
    };
  }
  // Any document on the origin gives access to its localStorage.
  await page.goto('/healthz');
  await page.evaluate(entries => {
    for (const [key, value] of Object.entries(entries)) {
      localStorage.setItem(key, JSON.stringify(value));
    }
  }, storageEntries);
  await page.goto('/app.html');
}
