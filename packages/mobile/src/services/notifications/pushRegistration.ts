// Obtains the device's push token and stores it on the server.
import {
  accountEndpoints,
  type Device,
} from '@evenfare/shared/contract/account';
import type { AppPorts } from '../../ports/appPorts.ts';
import { useNotificationStore } from '../../stores/notificationStore.ts';
import { callApi } from '../api/callApi.ts';
import { addForegroundListener } from '../appState.ts';
import { addFrameListener } from '../riderSocket.ts';

let unsentDevice: Device | null = null;

async function sendDevice() {
  if (!unsentDevice) return;
  try {
    await callApi(accountEndpoints.registerDevice, { body: unsentDevice });
    unsentDevice = null;
  } catch {
    // It is sent again on the next socket connection.
  }
}

async function registerForPush({ push }: AppPorts) {
  if (!push) return;
  unsentDevice = await push.register();
  useNotificationStore.setState({ isPushDenied: unsentDevice === null });
  await sendDevice();
}

export function startPushRegistration(ports: AppPorts): () => void {
  void registerForPush(ports);
  return addFrameListener('ready', () => void sendDevice());
}

/** Registers again when the rider returns from the system settings. */
export function openNotificationSettings(ports: AppPorts): void {
  const removeListener = addForegroundListener(() => {
    removeListener();
    void registerForPush(ports);
  });
  void ports.links.openSettings();
}
