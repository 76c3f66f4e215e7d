// The real HTTP and WebSocket transports, failing while the device is offline.
import axios, { AxiosError, type AxiosAdapter } from 'axios';
import { createWebSocket } from '../../src/native/createWebSocket.ts';
import type { SocketFactory } from '../../src/ports/socket.ts';
import {
  readDeviceSettings,
  subscribeToDeviceSettings,
} from './deviceSettings.ts';

export const browserHttpAdapter: AxiosAdapter = async config => {
  if (readDeviceSettings().isOffline) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  return axios.getAdapter('xhr')(config);
};

export const createBrowserSocket: SocketFactory = (url, listeners) => {
  if (readDeviceSettings().isOffline) {
    const failureTimer = setTimeout(listeners.onClose);
    return { send() {}, close: () => clearTimeout(failureTimer) };
  }

  const socket = createWebSocket(url, {
    ...listeners,
    onClose: handleDisconnect,
  });
  const unsubscribe = subscribeToDeviceSettings(({ isOffline }) => {
    if (isOffline) handleDisconnect();
  });

  function closeSocket() {
    unsubscribe();
    socket.close();
  }

  function handleDisconnect() {
    closeSocket();
    listeners.onClose();
  }

  return { send: socket.send, close: closeSocket };
};
