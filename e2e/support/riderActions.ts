// Reads and prepares a rider's data through the public API.
import { endpoints } from '@evenfare/shared/contract/endpoints';

export async function listOpenRides(rider) {
  const query = { scope: 'open' };
  return (await rider.callApi(endpoints.listRides, { query })).items;
}

/** Keeps the notices of a test's set-up from covering the app at launch. */
export async function markNoticesRead(rider) {
  const { items } = await rider.callApi(endpoints.listNotices, {});
  for (const { id } of items) {
    await rider.callApi(endpoints.markNoticeRead, { params: { id } });
  }
}
