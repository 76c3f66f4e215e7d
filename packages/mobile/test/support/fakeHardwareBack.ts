import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

/** Runs the enclosing tests as Android. Returns a function that presses Back. */
export function installFakeHardwareBack() {
  const listeners = new Set();
  let platformMock;
  let backHandlerMock;

  beforeEach(() => {
    listeners.clear();
    platformMock = jest.replaceProperty(Platform, 'OS', 'android');
    backHandlerMock = jest
      .spyOn(BackHandler, 'addEventListener')
      .mockImplementation((_eventName, listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      });
  });

  afterEach(() => {
    platformMock.restore();
    backHandlerMock.mockRestore();
  });

  return async function pressHardwareBack() {
    await act(async () =>
      [...listeners].reverse().some(listener => listener())
    );
  };
}
