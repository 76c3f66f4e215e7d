import type { SharedTrip } from '@evenfare/shared/contract/sharing';

/** What the server embeds in a live page for its script to continue from. */
export interface FollowerState {
  trip: SharedTrip;
  token: string;
  serverNowMs: number;
  tilePathTemplate: string;
}
