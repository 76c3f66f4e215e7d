import { endpoints } from '@evenfare/shared/contract/endpoints';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { refreshCurrentUser } from '../../src/services/account.ts';
import { createRiderStore } from '../../src/stores/createRiderStore.ts';
import { buildUser } from '../support/buildUser.ts';
import {
  advanceTime,
  createFakeBackend,
  launchApp,
  navigateTo,
  pressButton,
  readDeviceStorage,
  restartApp,
  SESSION_TOKEN,
} from '../support/launchApp.tsx';

const PRIVATE_TEXT = 'My gate code is 4417';

let backend;

async function readStoredText() {
  return JSON.stringify(await readDeviceStorage());
}

async function openCodeEntry() {
  await pressButton('Sign in');
  fireEvent.changeText(
    screen.getByLabelText('Email or phone number'),
    'maya@example.com'
  );
  await pressButton('Send code');
  return screen.findByLabelText('6-digit code');
}

async function signInAs(user, code = '123456') {
  backend.api.setResponse(endpoints.signIn, { token: 'new-token', user });
  backend.api.setResponse(endpoints.getProfile, user);
  fireEvent.changeText(await openCodeEntry(), code);
  await advanceTime(100);
}

async function writeChatDraft() {
  await navigateTo('Chat');
  fireEvent.changeText(screen.getByLabelText('Message'), PRIVATE_TEXT);
  expect(await readStoredText()).toContain(PRIVATE_TEXT);
}

async function receiveUnauthorized() {
  backend.api.setError(endpoints.getProfile, 401, {
    code: 'unauthenticated',
    message: 'Please sign in again.',
  });
  await act(refreshCurrentUser);
}

async function signOutFromProfile() {
  await navigateTo('Profile');
  await pressButton('Sign out');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByRole('button', { name: 'Sign in' });
}

beforeEach(() => {
  backend = createFakeBackend();
  backend.api.setResponse(endpoints.signOut);
  backend.api.setResponse(endpoints.requestSignInCode, {
    challengeId: 'first',
  });
});

describe('signing in', () => {
  beforeEach(() => launchApp(backend, { isSignedIn: false }));

  it.each(['123 456', 'Code: 123-456', '１２３４５６'])(
    'submits the pasted code "%s" as six digits',
    async code => {
      await signInAs(backend.user, code);

      expect(backend.api.listRequests(endpoints.signIn)).toMatchObject([
        { body: { challengeId: 'first', code: '123456' } },
      ]);
    }
  );

  it('offers a new code after 30 s, and then uses its challenge', async () => {
    const codeInput = await openCodeEntry();
    expect(screen.getByText('Send a new code in 0:30')).toBeOnTheScreen();
    backend.api.setResponse(endpoints.requestSignInCode, {
      challengeId: 'second',
    });

    await advanceTime(31_000);
    await pressButton('Send a new code');
    fireEvent.changeText(codeInput, '654321');
    await advanceTime(100);

    expect(backend.api.listRequests(endpoints.signIn)).toMatchObject([
      { body: { challengeId: 'second' } },
    ]);
  });

  it('prefills a new rider’s phone number from their sign-in contact', async () => {
    await signInAs(
      buildUser({
        authSubject: '+12025550199',
        displayContact: '+1 202 555 0199',
        name: null,
        phone: null,
        displayPhone: null,
      })
    );

    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue(
      '+1 202 555 0199'
    );
  });
});

describe('signing out', () => {
  it('ends the session on the server', async () => {
    await launchApp(backend);

    await signOutFromProfile();

    const [request] = backend.api.listRequests(endpoints.signOut);
    expect(request.headers.Authorization).toBe(`Bearer ${SESSION_TOKEN}`);
  });

  it('removes the rider’s data, even of a store that was never loaded', async () => {
    await AsyncStorage.setItem('evenfare.rider.unloaded', PRIVATE_TEXT);
    await launchApp(backend);
    await writeChatDraft();

    await signOutFromProfile();

    const storedText = await readStoredText();
    for (const privateValue of [
      PRIVATE_TEXT,
      SESSION_TOKEN,
      backend.user.name,
    ]) {
      expect(storedText).not.toContain(privateValue);
    }
  });

  it('works offline, and ends the session at the next launch', async () => {
    await launchApp(backend);
    backend.api.setReachable(false);
    await signOutFromProfile();

    backend.api.setReachable(true);
    await restartApp(backend);

    expect(backend.api.listRequests(endpoints.signOut)).toHaveLength(1);
    expect(await readStoredText()).not.toContain(SESSION_TOKEN);
  });
});

describe('after a 401', () => {
  beforeEach(async () => {
    await launchApp(backend);
    await writeChatDraft();
    await receiveUnauthorized();
  });

  it('keeps the data of a rider who signs in again', async () => {
    await signInAs(backend.user);
    await navigateTo('Chat');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(PRIVATE_TEXT);
  });

  it('removes the data when another rider signs in', async () => {
    await signInAs(buildUser({ id: 'another-rider', name: 'Omar' }));
    await navigateTo('Chat');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
    expect(await readStoredText()).not.toContain(PRIVATE_TEXT);
  });
});

it('a dialog that a 401 interrupted stays closed after signing in again', async () => {
  await launchApp(backend);
  await navigateTo('Profile');
  await pressButton('Sign out');
  await receiveUnauthorized();

  await signInAs(backend.user);

  expect(screen.queryByText('Sign out?')).toBeNull();
});

describe('a rider store that is created after launch', () => {
  it('starts with its stored state, migrated to the current version', async () => {
    await AsyncStorage.setItem(
      'evenfare.rider.late',
      JSON.stringify({ version: 1, state: { label: 'Gym' } })
    );
    await launchApp(backend);

    const store = createRiderStore(
      { labels: [] },
      {
        name: 'late',
        version: 2,
        migrate: ({ label }) => ({ labels: [label] }),
      }
    );

    expect(store.getState()).toEqual({ labels: ['Gym'] });
  });
});
