import type { Device } from '@evenfare/shared/contract/account';

export interface PushMessage {
  title: string;
  body: string;
  /** The stored notice that this message announces, for deduplication. */
  noticeId: string | null;
  rideId: string | null;
}

export interface PushService {
  /** Resolves to `null` if the rider denies notifications. */
  register: () => Promise<Device | null>;
  /** Returns the unsubscribe function. */
  onMessage: (listener: (message: PushMessage) => void) => () => void;
}
