// In-memory ports for Jest. Every method is a `jest.fn` that succeeds by default.
import { createElement } from 'react';
import { View } from 'react-native';
import type { AppPorts } from '../../src/ports/appPorts.ts';
import { createFakeApi } from './fakeApi.ts';
import { createFakeSocket } from './fakeSocket.ts';

function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: value => listeners.forEach(listener => listener(value)),
  };
}

/** Tests read the view's props, and call its callbacks with `fireEvent`. */
function createFakeView(testID: string) {
  return props => createElement(View, { ...props, testID });
}

export function createFakePorts() {
  const api = createFakeApi();
  const socket = createFakeSocket();
  const formTokens = createEmitter();
  const pushMessages = createEmitter();

  const ports = {
    apiBaseUrl: 'https://api.evenfare.test',
    httpAdapter: api.adapter,
    createSocket: socket.createSocket,
    MapView: createFakeView('map'),
    DateTimePicker: createFakeView('date-time-picker'),
    focusAccessibly: jest.fn(),
    location: {
      getCurrentPosition: jest.fn().mockResolvedValue({
        status: 'located',
        coordinate: { lat: 41.5, lon: -71.3 },
        accuracyM: 10,
      }),
    },
    files: {
      downloadFile: jest.fn(async ({ fileName }) => ({
        status: 'saved',
        fileName,
        directory: 'Files',
      })),
      openCalendarFile: jest.fn().mockResolvedValue({ status: 'opened' }),
    },
    links: {
      shareLink: jest.fn().mockResolvedValue(undefined),
      openDialer: jest.fn().mockResolvedValue(undefined),
      openUrl: jest.fn().mockResolvedValue(undefined),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    secureForm: {
      returnUrl: 'evenfare://payment-form',
      open: jest.fn().mockResolvedValue(undefined),
      onToken: jest.fn(formTokens.subscribe),
    },
    push: {
      register: jest.fn().mockResolvedValue(null),
      onMessage: jest.fn(pushMessages.subscribe),
    },
  } satisfies AppPorts;

  return {
    ports,
    api,
    socket,
    emitFormToken: formTokens.emit,
    emitPushMessage: pushMessages.emit,
  };
}
