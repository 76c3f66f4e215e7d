import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { createLocationService } from '../location/createLocationService.ts';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

const TIMEOUT_MS = 8000;
const ERROR_CODES = {
  PERMISSION_DENIED: 1,
  POSITION_UNAVAILABLE: 2,
  TIMEOUT: 3,
};

function buildPosition({ latitude = 49, ageMs = 0 } = {}) {
  return {
    coords: { latitude, longitude: -123, accuracy: 2000 },
    timestamp: Date.now() - ageMs,
  };
}

/** Makes the native modules of both platforms behave like one device. */
function mockDevice({ isGranted = true, promptMs = 0, positionMs = 100 } = {}) {
  const showPrompt = jest.fn(
    () => new Promise(resolve => setTimeout(resolve, promptMs))
  );
  const deniedError = { ...ERROR_CODES, code: ERROR_CODES.PERMISSION_DENIED };
  const timeoutError = { ...ERROR_CODES, code: ERROR_CODES.TIMEOUT };

  Geolocation.requestAuthorization.mockImplementation((onSuccess, onError) =>
    showPrompt().then(() => (isGranted ? onSuccess() : onError(deniedError)))
  );
  Geolocation.getCurrentPosition.mockImplementation(
    (onSuccess, onError, { timeout }) => {
      if (!isGranted) onError(deniedError);
      else if (positionMs > timeout) setTimeout(onError, timeout, timeoutError);
      else setTimeout(onSuccess, positionMs, buildPosition());
    }
  );

  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(showPrompt);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);
  Geolocation.watchPosition.mockImplementation(onSuccess =>
    setInterval(onSuccess, positionMs, buildPosition())
  );
  Geolocation.clearWatch.mockImplementation(clearInterval);
  return { showPrompt };
}

async function readPosition(service = createLocationService()) {
  const result = service.getCurrentPosition({ timeoutMs: TIMEOUT_MS });
  await jest.advanceTimersByTimeAsync(60_000);
  return result;
}

beforeEach(() => jest.useFakeTimers());

test('reports the position with its accuracy', async () => {
  mockDevice();
  expect(await readPosition()).toEqual({
    status: 'located',
    coordinate: { lat: 49, lon: -123 },
    accuracyM: 2000,
  });
});

test('reports a denied permission', async () => {
  mockDevice({ isGranted: false });
  expect(await readPosition()).toEqual({ status: 'denied' });
});

test('times out when the position is late', async () => {
  mockDevice({ positionMs: TIMEOUT_MS + 1 });
  expect(await readPosition()).toEqual({ status: 'timeout' });
});

test('excludes the permission prompt from the timeout', async () => {
  mockDevice({ promptMs: 30_000 });
  expect(await readPosition()).toMatchObject({ status: 'located' });
});

test('prompts only once', async () => {
  const { showPrompt } = mockDevice({ isGranted: false });
  const service = createLocationService();
  await readPosition(service);
  await readPosition(service);
  expect(showPrompt).toHaveBeenCalledTimes(1);
});

test('detects a permission granted later in the system settings', async () => {
  mockDevice({ isGranted: false });
  const service = createLocationService();
  await readPosition(service);
  mockDevice({ isGranted: true });
  expect(await readPosition(service)).toMatchObject({ status: 'located' });
});

test('stops location updates after the first position', async () => {
  mockDevice();
  await readPosition();
  expect(jest.getTimerCount()).toBe(0);
});

if (Platform.OS === 'ios') {
  describe('with a cached position that is an hour old', () => {
    function mockCachedPosition() {
      Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
        onSuccess(buildPosition({ latitude: 48, ageMs: 3_600_000 }))
      );
    }

    test('waits for a current position', async () => {
      mockDevice();
      mockCachedPosition();
      expect(await readPosition()).toMatchObject({ coordinate: { lat: 49 } });
    });

    test('times out if no current position arrives', async () => {
      mockDevice({ positionMs: TIMEOUT_MS + 1 });
      mockCachedPosition();
      expect(await readPosition()).toEqual({ status: 'timeout' });
    });
  });
}
