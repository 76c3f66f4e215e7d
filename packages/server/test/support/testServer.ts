// Runs the real server on a private database, with fake providers and a manual clock.
import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import supertest from 'supertest';
import { afterAll, inject } from 'vitest';
import { parseDevSettings } from '../../dev/devSettings.ts';
import { createFakes } from '../../dev/fakes/createFakes.ts';
import { openFakeStore } from '../../dev/fakes/fakeStore.ts';
import {
  createTemporaryStorage,
  deleteTemporaryStorage,
} from '../../dev/temporaryStorage.ts';
import { runAllJobs } from '../../src/jobs/scheduler.ts';
import { createSession } from '../../src/services/auth/sessions.ts';
import { startServer } from '../../src/startServer.ts';
import { createManualClock } from './manualClock.ts';

async function startInstance(options) {
  const { context, port, stop } = await startServer(options);
  const url = `http://127.0.0.1:${port}`;
  const createClient = token =>
    supertest.agent(url).auth(token, { type: 'bearer' });

  return {
    url,
    context,
    stop,
    createClient,
    anonymous: supertest.agent(url),
    ops: createClient(context.settings.opsApiKey),

    /** Returns a signed-in rider; `api` is a Supertest agent with the session token. */
    async createRider(attributes = {}) {
      const user = await context.db.User.create({
        authSubject: `${randomUUID()}@example.com`,
        name: 'Ada Rider',
        phone: '+12025550143',
        createdAt: context.clock.now(),
        ...attributes,
      });
      const token = await createSession(context, user.id);
      return {
        id: user.id,
        contact: user.authSubject,
        token,
        api: createClient(token),
      };
    },

    /** Moves the clock, then runs the jobs. No job runs otherwise. */
    async advanceClock(seconds) {
      context.clock.advance(seconds);
      await runAllJobs(context);
    },
  };
}

/** Call with `await` at the top level of a test file. It cleans up after the file. */
export async function startTestServer({
  environment = {},
  clock = createManualClock(),
  logger = pino({ level: 'error' }),
  wrapProviders = providers => providers,
  shouldScheduleJobs = false,
} = {}) {
  const storage = await createTemporaryStorage(inject('templateStorage'));
  const settings = parseDevSettings({
    PORT: '0',
    PUBLIC_URL: 'http://rides.example.com',
    ...storage,
    ...environment,
  });
  const store = openFakeStore(settings.databaseUrl);
  const fakes = await createFakes({
    store,
    clock,
    publicUrl: settings.publicUrl,
  });
  const instances = [];

  async function startPeer(overrides = {}) {
    const instance = await startInstance({
      settings,
      clock,
      logger,
      shouldScheduleJobs,
      providers: wrapProviders(fakes.providers),
      createAdditionalRouters: () => [fakes.payments.router],
      ...overrides,
    });
    instances.push(instance);
    return instance;
  }

  function startPeerWithLimits(limits, otherSettings = {}) {
    return startPeer({
      settings: {
        ...settings,
        ...otherSettings,
        limits: { ...settings.limits, ...limits },
      },
    });
  }

  afterAll(async () => {
    await Promise.all(instances.map(instance => instance.stop()));
    await store.end();
    await deleteTemporaryStorage(storage);
  });

  return {
    ...(await startPeer()),
    clock,
    fakes,
    startPeer,
    startPeerWithLimits,
  };
}
