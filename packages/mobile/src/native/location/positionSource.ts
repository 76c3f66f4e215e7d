// What differs between iOS and Android in reading the device's position.
import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { PermissionsAndroid } from 'react-native';
import type { LocationResult } from '../../ports/location.ts';

const COARSE_PERMISSION = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE_PERMISSION = 'android.permission.ACCESS_FINE_LOCATION';

const POSITION_OPTIONS = {
  enableHighAccuracy: true,
  maximumAge: 15_000,
  distanceFilter: 0,
};

interface PositionSource {
  /** Resolves once the rider has answered the prompt, either way. */
  promptForPermission: () => Promise<unknown>;
  readPosition: (timeoutMs: number) => Promise<LocationResult>;
}

function convertPosition({ coords }: GeolocationResponse): LocationResult {
  return {
    status: 'located',
    coordinate: { lat: coords.latitude, lon: coords.longitude },
    accuracyM: coords.accuracy,
  };
}

function isRecentPosition({ timestamp }: GeolocationResponse): boolean {
  return Date.now() - timestamp <= POSITION_OPTIONS.maximumAge;
}

/** Resolves with the first position that satisfies `isAcceptable`. */
function waitForPosition(
  timeoutMs: number,
  isAcceptable: (position: GeolocationResponse) => boolean = () => true
): Promise<LocationResult> {
  return new Promise(resolve => {
    function finishWatch(result: LocationResult) {
      clearTimeout(timer);
      Geolocation.clearWatch(watchId);
      resolve(result);
    }

    let failure: LocationResult = { status: 'timeout' };
    const timer = setTimeout(() => finishWatch(failure), timeoutMs);
    const watchId = Geolocation.watchPosition(
      position => {
        if (isAcceptable(position)) finishWatch(convertPosition(position));
      },
      // The system can report "unavailable" shortly before a position.
      () => (failure = { status: 'unavailable' }),
      POSITION_OPTIONS
    );
  });
}

export const iosPositionSource: PositionSource = {
  promptForPermission: () =>
    new Promise<void>(resolve =>
      Geolocation.requestAuthorization(resolve, () => resolve())
    ),

  // Core Location first delivers its cached position, of any age, and the
  // library returns that one regardless of `maximumAge`.
  readPosition(timeoutMs) {
    const deadlineMs = Date.now() + timeoutMs;
    return new Promise(resolve =>
      Geolocation.getCurrentPosition(
        position =>
          resolve(
            isRecentPosition(position)
              ? convertPosition(position)
              : waitForPosition(deadlineMs - Date.now(), isRecentPosition)
          ),
        ({ code, PERMISSION_DENIED, TIMEOUT }) => {
          if (code === PERMISSION_DENIED) resolve({ status: 'denied' });
          else
            resolve({ status: code === TIMEOUT ? 'timeout' : 'unavailable' });
        },
        { ...POSITION_OPTIONS, timeout: timeoutMs }
      )
    );
  },
};

export const androidPositionSource: PositionSource = {
  promptForPermission: () =>
    PermissionsAndroid.requestMultiple([COARSE_PERMISSION, FINE_PERMISSION]),

  // With Play services, getCurrentPosition ignores `timeout` and cannot be
  // cancelled, so this takes the first position of a watch.
  async readPosition(timeoutMs) {
    const isGranted = await PermissionsAndroid.check(COARSE_PERMISSION);
    return isGranted ? waitForPosition(timeoutMs) : { status: 'denied' };
  },
};
