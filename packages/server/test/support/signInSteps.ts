import { randomUUID } from 'node:crypto';
import { extractSignInCode } from '../../dev/devClient.ts';

export function createUniqueContact() {
  return `${randomUUID()}@example.com`;
}

export function createSignInSteps(server) {
  /** Resolves to the body that redeems the code. */
  async function requestCode(
    contact = createUniqueContact(),
    request = server.anonymous.post('/auth/code')
  ) {
    const { body } = await request.send({ contact }).expect(202);
    const [latestEntry] = await server.fakes.outbox.listEntries();
    return {
      challengeId: body.challengeId,
      code: extractSignInCode(latestEntry.text),
    };
  }

  function sendCode(challenge) {
    return server.anonymous.post('/auth/signin').send(challenge);
  }

  function sendWrongCode(challenge) {
    return sendCode({
      ...challenge,
      code: challenge.code === '000000' ? '000001' : '000000',
    });
  }

  async function signIn(contact?) {
    const { body } = await sendCode(await requestCode(contact)).expect(200);
    return { ...body, id: body.user.id, api: server.createClient(body.token) };
  }

  return { requestCode, sendCode, sendWrongCode, signIn };
}
