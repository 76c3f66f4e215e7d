// Creates, sends and revokes a ride's share link.
import { sharingEndpoints } from '@evenfare/shared/contract/sharing';
import type { LinkService } from '../ports/links.ts';
import { callApi } from './api/callApi.ts';

export async function shareTrip(id: string, links: LinkService): Promise<void> {
  const { url } = await callApi(sharingEndpoints.shareRide, { params: { id } });
  await links.shareLink({ message: 'Follow my Evenfare ride live:', url });
}

export function revokeShareLink(id: string): Promise<void> {
  return callApi(sharingEndpoints.revokeShareLink, { params: { id } });
}
