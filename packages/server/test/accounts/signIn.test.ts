import { describe, expect, test } from 'vitest';
import { registerDevice } from '../../src/services/accounts/registerDevice.ts';
import { authenticateRider } from '../../src/services/auth/sessions.ts';
import {
  createSignInSteps,
  createUniqueContact,
} from '../support/signInSteps.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { requestCode, sendCode, sendWrongCode, signIn } =
  createSignInSteps(server);
const DAY_S = 86_400;

function sendWrongCodes(challenge, count) {
  return Promise.all(
    Array.from({ length: count }, () => sendWrongCode(challenge))
  );
}

describe('codes', () => {
  test('the first sign-in creates an account with no name', async () => {
    const { user } = await signIn('first@example.com');
    expect(user).toMatchObject({
      authSubject: 'first@example.com',
      name: null,
      phone: null,
      status: 'active',
      owing: [],
    });
  });

  test('two spellings of a phone number are one account', async () => {
    const first = await signIn('(202) 555-0100');
    expect((await signIn('+1 202 555 0100')).id).toBe(first.id);
  });

  test('a phone number receives its code by SMS', async () => {
    await requestCode('202-555-0101');
    expect(await server.fakes.outbox.listEntries('+12025550101')).toMatchObject(
      [{ channel: 'sms' }]
    );
  });

  test('a code typed with a space is accepted', async () => {
    const { challengeId, code } = await requestCode();
    await sendCode({
      challengeId,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    }).expect(200);
  });

  test('a wrong code is invalid_code', async () => {
    const response = await sendWrongCode(await requestCode()).expect(400);
    expect(response.body.code).toBe('invalid_code');
  });

  test('concurrent uses of a code give one session', async () => {
    const challenge = await requestCode();
    const responses = await Promise.all(
      [1, 2, 3].map(() => sendCode(challenge))
    );
    expect(responses.map(response => response.status).sort()).toEqual([
      200, 400, 400,
    ]);
  });

  test.each([
    [600, 200],
    [601, 400],
  ])('after %i s the code returns %i', async (elapsedS, expectedStatus) => {
    const challenge = await requestCode();
    server.clock.advance(elapsedS);
    await sendCode(challenge).expect(expectedStatus);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])(
    'after %i wrong tries the right code returns %i',
    async (failureCount, expectedStatus) => {
      const challenge = await requestCode();
      await sendWrongCodes(challenge, failureCount);
      await sendCode(challenge).expect(expectedStatus);
    }
  );

  test('the code is not stored in plain text', async () => {
    const { challengeId, code } = await requestCode('stored@example.com');
    const { codeHash } =
      await server.context.db.SignInChallenge.findByPk(challengeId);
    expect(codeHash).not.toContain(code);
  });

  test('a failed delivery is reported as unavailable', async () => {
    const mail = { sendMail: () => Promise.reject(new Error('Mail is down')) };
    const peer = await server.startPeer({
      providers: { ...server.fakes.providers, mail },
      logger: server.context.logger.child({}, { level: 'silent' }),
    });
    await peer.anonymous
      .post('/auth/code')
      .send({ contact: createUniqueContact() })
      .expect(503);
  });
});

describe('hourly limits', () => {
  test('two servers together send at most 10 codes to a contact', async () => {
    const servers = [server, await server.startPeer()];
    const contact = createUniqueContact();
    await Promise.all(
      Array.from({ length: 16 }, (_, index) =>
        servers[index % 2].anonymous.post('/auth/code').send({ contact })
      )
    );
    expect(await server.fakes.outbox.listEntries(contact)).toHaveLength(10);
  });

  test.each([
    [3599, 429],
    [3600, 202],
  ])(
    '%i s after 10 codes, another returns %i',
    async (elapsedS, expectedStatus) => {
      const contact = createUniqueContact();
      await Promise.all(Array.from({ length: 10 }, () => requestCode(contact)));
      server.clock.advance(elapsedS);
      await server.anonymous
        .post('/auth/code')
        .send({ contact })
        .expect(expectedStatus);
    }
  );

  test('a new code does not reset the count of 10 failures', async () => {
    const contact = createUniqueContact();
    await sendWrongCodes(await requestCode(contact), 5);
    await sendWrongCodes(await requestCode(contact), 5);
    await sendCode(await requestCode(contact))
      .expect(429)
      .expect('Retry-After', '3600');
  });
});

describe('sessions', () => {
  test('each use extends a session by 30 days', async () => {
    const rider = await signIn();
    server.clock.advance(30 * DAY_S);
    await rider.api.get('/me').expect(200);
    server.clock.advance(30 * DAY_S);
    await rider.api.get('/me').expect(200);
  });

  test('a session expires after 30 idle days', async () => {
    const rider = await signIn();
    server.clock.advance(30 * DAY_S + 1);
    await rider.api.get('/me').expect(401);
  });

  test('signing out ends only that session', async () => {
    const contact = createUniqueContact();
    const [first, second] = [await signIn(contact), await signIn(contact)];
    await first.api.post('/auth/signout').expect(204);
    await first.api.get('/me').expect(401);
    await second.api.get('/me').expect(200);
  });

  test('a push token that raced a sign-out is unauthenticated', async () => {
    const rider = await signIn();
    const session = await authenticateRider(server.context, rider.token);
    await rider.api.post('/auth/signout').expect(204);

    await expect(
      registerDevice(server.context, session, {
        token: 'late',
        platform: 'ios',
      })
    ).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('signing out removes the push token', async () => {
    const rider = await signIn();
    await rider.api
      .post('/devices')
      .send({ token: 'device-1', platform: 'ios' })
      .expect(204);
    await rider.api.post('/auth/signout');
    expect(await server.context.db.Device.findByPk('device-1')).toBeNull();
  });
});

describe('changing the contact', () => {
  async function changeContact(rider, contact) {
    const challenge = await requestCode(
      contact,
      rider.api.post('/me/contact/code')
    );
    return rider.api.post('/me/contact').send(challenge);
  }

  test('the new contact signs in to the same account', async () => {
    const rider = await signIn();
    await changeContact(rider, 'moved@example.com');
    expect((await signIn('moved@example.com')).id).toBe(rider.id);
  });

  test('it ends the other sessions', async () => {
    const contact = createUniqueContact();
    const [current, other] = [await signIn(contact), await signIn(contact)];
    await changeContact(current, createUniqueContact());
    await other.api.get('/me').expect(401);
    await current.api.get('/me').expect(200);
  });

  test('another account’s contact is rejected', async () => {
    const owner = await signIn();
    const response = await changeContact(
      await signIn(),
      owner.user.authSubject
    );
    expect(response.body.code).toBe('invalid_state');
  });

  test('its code cannot be used to sign in', async () => {
    const rider = await signIn();
    const challenge = await requestCode(
      createUniqueContact(),
      rider.api.post('/me/contact/code')
    );
    await sendCode(challenge).expect(400);
  });
});
