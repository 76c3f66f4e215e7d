import { endpoints } from '@evenfare/shared/contract/endpoints';
import { expect, test } from 'vitest';
import { extractSignInCode } from '../../dev/devClient.ts';
import { createLogger } from '../../src/logger.ts';
import { createPopulatedAccount } from '../support/populatedAccount.ts';
import { startTestServer } from '../support/testServer.ts';
import { openFollowerSocket, openRiderSocket } from '../support/testSocket.ts';
import { buildSampleRequests, sendRequest } from './sampleRequests.ts';

const logLines = [];
const logger = createLogger('info', { write: line => logLines.push(line) });
const server = await startTestServer({ logger });

test('the logs of a whole ride hold no token, code, contact or coordinate', async () => {
  const account = await createPopulatedAccount(server, 'zebulon');
  const sampleRequests = buildSampleRequests(account);
  for (const name of [
    'searchPlaces',
    'reverseGeocode',
    'listNearbyVehicles',
    'getFollowerPage',
    'getReceipt',
  ]) {
    await sendRequest(
      account.rider.api,
      endpoints[name],
      sampleRequests[name]
    ).expect(200);
  }
  await openRiderSocket(server, account.rider, account.liveRide);
  await openFollowerSocket(server, account.shareToken);
  await server.advanceClock(1);
  const codeEntry = (await server.fakes.outbox.listEntries(account.contact)).at(
    -1
  );

  const logText = logLines.join('');
  expect(logText).toContain('"route":"/t/:token"');
  expect(
    account.personalValues.filter(value => logText.includes(value))
  ).toEqual([]);
  expect(logText).not.toMatch(
    new RegExp(`\\b${extractSignInCode(codeEntry.text)}\\b`)
  );
});

test('a logged database error holds none of its values', async () => {
  const error = await server.context.db
    .selectRows('SELECT $1::int', ['secret@example.com'])
    .catch(error => error);
  logger.error({ err: error }, 'Query failed');
  expect(JSON.parse(logLines.at(-1)).err.code).toBe('22P02');
  expect(logLines.at(-1)).not.toContain('secret');
});

test('a request is logged under the id in its response header', async () => {
  const response = await server.anonymous.get('/legal');
  expect(JSON.parse(logLines.at(-1)).requestId).toBe(
    response.headers['x-request-id']
  );
});
