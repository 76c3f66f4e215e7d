import { endpoints } from '@evenfare/shared/contract/endpoints';
import {
  getSessionToken,
  useSessionStore,
} from '../../../stores/sessionStore.ts';
import { getServerNowMs } from '../../serverClock.ts';
import { getErrorMessage, isDefiniteRefusal } from '../apiErrors.ts';
import { callApi } from '../callApi.ts';
import { configureHttpClient } from '../httpClient.ts';

const httpAdapter = jest.fn();

function respondWith(status, data = {}, headers = {}) {
  httpAdapter.mockImplementation(async () => ({ status, data, headers }));
}

function captureProfileError() {
  return callApi(endpoints.getProfile).catch(error => error);
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-03-14T09:00:00Z') });
  httpAdapter.mockReset();
  configureHttpClient({ apiBaseUrl: 'https://api.evenfare.test', httpAdapter });
  useSessionStore.setState({
    token: 'first-token',
    user: { id: 'rider', status: 'active' },
  });
});

it('sends the bearer token, the path parameters and a 10 s timeout', async () => {
  respondWith(200);

  await callApi(endpoints.getRide, { params: { id: 'a/b' } });

  expect(httpAdapter.mock.lastCall[0]).toMatchObject({
    url: '/rides/a%2Fb',
    timeout: 10_000,
    headers: { Authorization: 'Bearer first-token' },
  });
});

it('rejects with the code, message and details of a refusal', async () => {
  const body = {
    code: 'fee_changed',
    message: 'The fee rose.',
    details: { feeCents: 500 },
  };
  respondWith(409, body);

  const error = await captureProfileError();

  expect(error).toMatchObject(body);
  expect(isDefiniteRefusal(error)).toBe(true);
});

it('reports a missing response as an unknown outcome, without retrying', async () => {
  httpAdapter.mockRejectedValue(new Error('timeout of 10000ms exceeded'));

  const error = await captureProfileError();

  expect(getErrorMessage(error)).toMatch(/can’t reach Evenfare/);
  expect(isDefiniteRefusal(error)).toBe(false);
  expect(httpAdapter).toHaveBeenCalledTimes(1);
});

it('hides a proxy’s error page from the rider', async () => {
  respondWith(502, '<h1>Bad Gateway</h1>');

  expect(getErrorMessage(await captureProfileError())).toBe(
    'Something went wrong. Please try again.'
  );
});

it('expires the session on a 401', async () => {
  respondWith(401, { code: 'unauthenticated', message: 'Sign in.' });

  await captureProfileError();

  expect(getSessionToken()).toBeNull();
});

it.each([200, 401])(
  'discards a %i that answers a previous session',
  async status => {
    respondWith(status);

    const request = callApi(endpoints.getProfile);
    useSessionStore.setState({ token: 'second-token' });

    await expect(request).rejects.toThrow(/signed out/);
    expect(getSessionToken()).toBe('second-token');
  }
);

it('marks the rider as blocked on a 403', async () => {
  respondWith(403, { code: 'blocked', message: 'Blocked.' });

  await captureProfileError();

  expect(useSessionStore.getState().user.status).toBe('blocked');
});

describe('the server clock', () => {
  const SERVER_DATE = 'Sun, 14 Mar 2027 12:00:00 GMT';

  beforeEach(() => respondWith(200, {}, { date: SERVER_DATE }));

  it('follows the Date header when the phone’s clock is wrong', async () => {
    await callApi(endpoints.getProfile);

    expect(new Date(getServerNowMs()).toUTCString()).toBe(SERVER_DATE);
  });

  it('does not step back for a second response within the same second', async () => {
    await callApi(endpoints.getProfile);
    jest.advanceTimersByTime(300);
    const expectedNowMs = getServerNowMs();

    await callApi(endpoints.getProfile);

    expect(getServerNowMs()).toBe(expectedNowMs);
  });
});
