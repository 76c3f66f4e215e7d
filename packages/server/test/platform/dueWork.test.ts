// What POST /dev/clock waits for when a second server shares the database.
import { once, EventEmitter } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { runDueWork } from '../../dev/runDueWork.ts';
import { createRideScenarios } from '../support/rideScenarios.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { createRiderWithRide, getRide } = createRideScenarios(server);

test('due work includes a release that another server has claimed', async () => {
  const { providers } = server.fakes;
  const stalledCall = new EventEmitter();
  async function release(request) {
    stalledCall.emit('start');
    await once(stalledCall, 'resume');
    return providers.payments.release(request);
  }
  const peer = await server.startPeer({
    providers: { ...providers, payments: { ...providers.payments, release } },
  });
  const { rider, ride } = await createRiderWithRide('matching');
  const peerRun = peer.advanceClock(300);
  await once(stalledCall, 'start');
  onTestFinished(() => {
    stalledCall.emit('resume');
    return peerRun;
  });

  await runDueWork(server.context);

  expect((await getRide(rider, ride)).payment).toBeNull();
});
