import type { Device } from '@evenfare/shared/contract/account';

export interface PushMessage {
  /** The notice or chat message id, which the socket also delivers. */
  id: string;
  title: string;
  text: string;
  rideId: string | null;
  ticketId: string | null;
}

export interface PushService {
  /** Resolves to `null` if the rider denies notifications. */
  register: () => Promise<Device | null>;
  /** Returns the unsubscribe function. */
  onMessage: (listener: (message: PushMessage) => void) => () => void;
}
