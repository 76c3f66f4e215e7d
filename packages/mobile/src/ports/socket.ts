// A text WebSocket, reduced to what the realtime client uses.

export interface SocketListeners {
  onOpen: () => void;
  onMessage: (text: string) => void;
  /** Called when the connection fails or the server closes it. */
  onClose: () => void;
}

export interface SocketConnection {
  /** Drops `text` unless the connection is open. */
  send: (text: string) => void;
  /** No listener is called after this, not even `onClose`. */
  close: () => void;
}

export type SocketFactory = (
  url: string,
  listeners: SocketListeners
) => SocketConnection;
