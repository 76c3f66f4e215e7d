import type { SocketFactory } from '../ports/socket.ts';

export const createWebSocket: SocketFactory = (url, listeners) => {
  const socket = new WebSocket(url);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = event => listeners.onMessage(String(event.data));
  // A close event also follows every error event.
  socket.onclose = () => listeners.onClose();

  return {
    send(text) {
      if (socket.readyState === WebSocket.OPEN) socket.send(text);
    },
    close() {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
};
