// Runs `npm run build` and `npm start` as an operator would.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import getPort from 'get-port';
import supertest from 'supertest';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  inject,
  test,
  vi,
} from 'vitest';
import { assertProductionSources } from '../../../mobile/scripts/checks/assertProductionSources.mts';
import { extractSignInCode } from '../../dev/devClient.ts';
import {
  createTemporaryStorage,
  deleteTemporaryStorage,
} from '../../dev/temporaryStorage.ts';
import { createRideScenarios } from '../support/rideScenarios.ts';

const runCommand = promisify(execFile);
const storage = await createTemporaryStorage(inject('templateStorage'));
const env = {
  ...process.env,
  ...storage,
  HOST: '127.0.0.1',
  PORT: String(await getPort()),
  LOG_LEVEL: 'info',
  PUBLIC_URL: 'https://rides.example.com',
  OPS_API_KEY: 'o'.repeat(32),
  CODE_HASH_SECRET: 's'.repeat(32),
  SELLER_NAME: 'Example Rides',
  SELLER_ADDRESS: '1 Example Street',
  PRIVACY_POLICY_URL: 'https://example.com/privacy',
  TERMS_URL: 'https://example.com/terms',
  PROVIDERS_MODULE: `${import.meta.dirname}/operatorProviders.js`,
};

beforeAll(() => runCommand('npm', ['run', 'build']));
afterAll(() => deleteTemporaryStorage(storage));

function getStartFailure(overrides) {
  return runCommand('npm', ['start'], { env: { ...env, ...overrides } }).catch(
    error => error
  );
}

test('the build’s source maps list nothing from dev/ or test/', () => {
  const sourceMapPaths = [
    'packages/server/dist',
    'packages/shared/dist',
  ].flatMap(directory =>
    readdirSync(directory, { recursive: true })
      .filter(name => name.endsWith('.js.map'))
      .map(name => `${directory}/${name}`)
  );
  expect(() => assertProductionSources(sourceMapPaths)).not.toThrow();
});

test('without its module and secrets the server lists every problem and exits 1', async () => {
  const { code, stderr } = await getStartFailure({
    PROVIDERS_MODULE: '',
    OPS_API_KEY: '',
    CODE_HASH_SECRET: 'short',
  });
  expect(code).toBe(1);
  expect(stderr).toContain('PROVIDERS_MODULE is not set');
  expect(stderr).toContain('OPS_API_KEY is not set');
  expect(stderr).toContain('CODE_HASH_SECRET must have at least 32 characters');
});

test('an incomplete provider module is named with what it lacks', async () => {
  const { stderr } = await getStartFailure({
    PROVIDERS_MODULE: 'packages/shared/dist/rules/fare.js',
  });
  expect(stderr).toContain('must export "mail" with sendMail');
});

describe('the running server', () => {
  const url = `http://127.0.0.1:${env.PORT}`;
  const createClient = token =>
    supertest.agent(url).auth(token, { type: 'bearer' });
  const scenarios = createRideScenarios({ ops: createClient(env.OPS_API_KEY) });
  const outputRecords = [];
  let child;

  function waitForOutput(isMatch) {
    return vi.waitUntil(() => outputRecords.find(isMatch), {
      timeout: 50_000,
      interval: 10,
    });
  }

  async function signUpRider(contact) {
    const { body: challenge } = await supertest(url)
      .post('/auth/code')
      .send({ contact })
      .expect(202);
    const { text } = await waitForOutput(record => record.to === contact);
    const { body } = await supertest(url)
      .post('/auth/signin')
      .send({ ...challenge, code: extractSignInCode(text) });
    const api = createClient(body.token);
    await api
      .post('/payment-methods')
      .send({ token: 'operator-token' })
      .expect(201);
    return { id: body.user.id, api };
  }

  beforeAll(async () => {
    child = spawn('npm', ['start', '--silent'], {
      env,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    createInterface(child.stdout).on('line', line =>
      outputRecords.push(JSON.parse(line))
    );
    await waitForOutput(record => record.msg === 'Server is ready');
  });
  afterAll(() => child.kill());

  test('completes a ride through the operator’s provider', async () => {
    const ride = await scenarios.createRideInStatus(
      await signUpRider('first@example.com'),
      'completed'
    );
    expect(ride.payment).toEqual({
      status: 'captured',
      amountCents: ride.quotedFareCents,
    });
    expect(
      outputRecords.filter(record => record.rideId === ride.id)
    ).toMatchObject([{ operation: 'authorize' }, { operation: 'capture' }]);
  });

  test.each(['/dev', '/dev/outbox', '/dev/clock', '/dev/ledger'])(
    '%s is a 404',
    async path => {
      await supertest(url).get(path).expect(404);
    }
  );

  test('finishes a booking in progress on SIGTERM, then exits 0', async () => {
    const rider = await signUpRider('last@example.com');
    const booking = scenarios.bookRide(rider);
    await waitForOutput(
      record =>
        record.operation === 'authorize' && record.customerId === rider.id
    );
    const exit = once(child, 'exit');
    child.kill('SIGTERM');
    expect((await booking).status).toBe('matching');
    expect(await exit).toEqual([0, null]);
  });
});
