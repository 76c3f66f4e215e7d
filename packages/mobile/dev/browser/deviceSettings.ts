// The state of the simulated device. It lives in localStorage, so the dev
// console and browser tests can change it while the app runs in another frame.
import type { Coordinate } from '@evenfare/shared/contract/places';

const DEVICE_SETTINGS_KEY = 'evenfare-dev.device';

export interface DeviceSettings {
  location: 'granted' | 'denied' | 'timeout' | 'coarse';
  /** `null` places the rider where the dev server suggests. */
  coordinate: Coordinate | null;
  areNotificationsDenied: boolean;
  isOffline: boolean;
  safeAreaInsets: { top: number; bottom: number };
}

const DEFAULT_SETTINGS: DeviceSettings = {
  location: 'granted',
  coordinate: null,
  areNotificationsDenied: false,
  isOffline: false,
  safeAreaInsets: { top: 0, bottom: 0 },
};

export function readDeviceSettings(): DeviceSettings {
  const json = localStorage.getItem(DEVICE_SETTINGS_KEY) ?? '{}';
  return {
    ...DEFAULT_SETTINGS,
    ...(JSON.parse(json) as Partial<DeviceSettings>),
  };
}

export function updateDeviceSettings(changes: Partial<DeviceSettings>): void {
  const settings = { ...readDeviceSettings(), ...changes };
  localStorage.setItem(DEVICE_SETTINGS_KEY, JSON.stringify(settings));
  // The browser sends this event only to the other frames.
  window.dispatchEvent(
    new StorageEvent('storage', { key: DEVICE_SETTINGS_KEY })
  );
}

/** Returns the unsubscribe function. */
export function subscribeToDeviceSettings(
  listener: (settings: DeviceSettings) => void
): () => void {
  function handleStorage(event: StorageEvent) {
    // `key` is null after localStorage.clear().
    if (event.key === DEVICE_SETTINGS_KEY || event.key === null) {
      listener(readDeviceSettings());
    }
  }
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}
