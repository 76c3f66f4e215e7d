// Renders the whole app on fake ports and fake timers, and resets its module
// state after a test.
import { endpoints } from '@evenfare/shared/contract/endpoints';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { buildRiderApp } from '../../src/launch.tsx';
import { navigationRef } from '../../src/navigation/navigationRef.ts';
import { queryClient } from '../../src/services/queryClient.ts';
import { setReachability } from '../../src/stores/connectivityStore.ts';
import { clearRiderStores } from '../../src/stores/createRiderStore.ts';
import { useSessionStore } from '../../src/stores/sessionStore.ts';
import { buildUser } from './buildUser.ts';
import { createFakePorts } from './createFakePorts.ts';

export const SESSION_TOKEN = 'session-token';

const EMPTY_LIST_ENDPOINTS = Object.entries(endpoints)
  .filter(([name]) => name.startsWith('list'))
  .map(([, endpoint]) => endpoint);

/** Fake ports whose API knows `user` and answers every list with no items. */
export function createFakeBackend(user = buildUser()) {
  const backend = createFakePorts();
  backend.api.setResponse(endpoints.checkLiveness, { status: 'ok' });
  backend.api.setResponse(endpoints.getProfile, user);
  for (const endpoint of EMPTY_LIST_ENDPOINTS) {
    backend.api.setResponse(endpoint, { items: [] });
  }
  return { ...backend, user };
}

export async function readDeviceStorage() {
  return AsyncStorage.getMany(await AsyncStorage.getAllKeys());
}

async function renderApp(backend) {
  const RiderApp = buildRiderApp(backend.ports);
  render(<RiderApp />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true), {
    timeout: 30_000,
  });
}

async function terminateApp() {
  await cleanupAsync();
  queryClient.clear();
  setReachability('online');
  useSessionStore.setState({ token: null, user: null });
  await clearRiderStores();
}

export async function launchApp(backend, { isSignedIn = true } = {}) {
  if (isSignedIn) {
    await useSessionStore.setState({
      token: SESSION_TOKEN,
      user: backend.user,
    });
  }
  await renderApp(backend);
}

/** Discards the state in memory and keeps the state on disk. */
export async function restartApp(backend) {
  const storedItems = await readDeviceStorage();
  await terminateApp();
  await AsyncStorage.setMany(storedItems);
  await renderApp(backend);
}

export async function navigateTo(name, params?) {
  await act(async () => navigationRef.navigate(name, params));
}

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-10T14:00:00Z') }));
afterEach(terminateApp);
