// One client's WebSocket and its identity.
import type { ErrorBody } from '@evenfare/shared/contract/errors';
import type { ServerFrame } from '@evenfare/shared/contract/socket';
import { WebSocket } from 'ws';
import type { RiderSession } from '../services/auth/sessions.ts';

const MAX_BUFFERED_BYTES = 1_000_000;
// The operations feed carries every ride, so it arrives in larger bursts.
const MAX_OPS_BUFFERED_BYTES = 32_000_000;
const POLICY_VIOLATION_CLOSE_CODE = 1008;

export class Connection {
  role: 'anonymous' | 'rider' | 'follower' | 'ops' = 'anonymous';
  session: RiderSession | null = null;
  shareToken: string | null = null;
  readonly rideIds = new Set<string>();

  private readonly socket: WebSocket;

  constructor(socket: WebSocket) {
    this.socket = socket;
  }

  get isOpen(): boolean {
    return this.socket.readyState === WebSocket.OPEN;
  }

  /** Drops the connection instead if the client has stopped reading. */
  sendText(text: string): void {
    const maxBytes =
      this.role === 'ops' ? MAX_OPS_BUFFERED_BYTES : MAX_BUFFERED_BYTES;
    if (this.socket.bufferedAmount > maxBytes) {
      this.socket.terminate();
    } else if (this.isOpen) {
      this.socket.send(text);
    }
  }

  sendFrame(frame: ServerFrame): void {
    this.sendText(JSON.stringify(frame));
  }

  sendError({ code, message, details }: ErrorBody): void {
    this.sendFrame({ type: 'error', code, message, details });
  }

  closeWithError(error: ErrorBody): void {
    this.sendError(error);
    this.socket.close(POLICY_VIOLATION_CLOSE_CODE);
  }
}

export function broadcastFrame(
  connections: Iterable<Connection>,
  frame: ServerFrame
): void {
  const text = JSON.stringify(frame);
  for (const connection of connections) {
    connection.sendText(text);
  }
}
