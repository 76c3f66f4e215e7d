/** Delays requests that match `url` until the returned function is called. */
export async function holdRequests(page, url) {
  let releaseRequests;
  const released = new Promise(resolve => (releaseRequests = resolve));
  await page.route(url, async route => {
    await released;
    await route.fallback();
  });
  return releaseRequests;
}
