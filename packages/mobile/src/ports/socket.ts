import type {
  Transport,
  TransportListeners,
} from '@evenfare/shared/realtime/reconnectingSocket';

/** Opens a text WebSocket. */
export type SocketFactory = (
  url: string,
  listeners: TransportListeners
) => Transport;
