import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { LocationResult, LocationService } from '../../ports/location.ts';
import { androidPositionSource, iosPositionSource } from './positionSource.ts';

export function createLocationService(): LocationService {
  const isAndroid = Platform.OS === 'android';
  const source = isAndroid ? androidPositionSource : iosPositionSource;
  Geolocation.setRNConfiguration({
    // On Android the library would ask for precise location on every read.
    skipPermissionRequests: isAndroid,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The default provider fails when only approximate location is granted.
    locationProvider: 'playServices',
  });

  let permissionPrompt: Promise<unknown> | undefined;
  let pendingRead: Promise<LocationResult> | undefined;

  async function promptAndRead(timeoutMs: number): Promise<LocationResult> {
    // Once per launch: iOS never answers a second request, and on Android each
    // request sends the app to the background and back.
    permissionPrompt ??= source.promptForPermission().catch(() => undefined);
    await permissionPrompt;
    return source.readPosition(timeoutMs);
  }

  return {
    getCurrentPosition({ timeoutMs }) {
      pendingRead ??= promptAndRead(timeoutMs).finally(() => {
        pendingRead = undefined;
      });
      return pendingRead;
    },
  };
}
