// A WebSocket client that records frames and lets a test wait for one.
import { once } from 'node:events';
import { vi } from 'vitest';
import { WebSocket } from 'ws';

export async function openSocket(server, ...initialFrames) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws`);
  const frames = [];
  const consumedFrames = new Set();
  socket.on('message', data => frames.push(JSON.parse(data.toString())));
  const closed = new Promise(resolve => socket.on('close', resolve));
  await once(socket, 'open');

  function sendFrame(frame) {
    socket.send(JSON.stringify(frame));
  }

  /** Resolves to the first matching frame that no earlier call returned. */
  async function waitForFrame(type, isMatch = _frame => true) {
    const frame = await vi.waitUntil(
      () =>
        frames.find(
          frame =>
            frame.type === type && !consumedFrames.has(frame) && isMatch(frame)
        ),
      { timeout: 20_000, interval: 5 }
    );
    consumedFrames.add(frame);
    return frame;
  }

  /** Resolves once everything that the server has sent so far has arrived. */
  async function flushFrames() {
    sendFrame({ type: 'ping' });
    await waitForFrame('pong');
  }

  initialFrames.forEach(sendFrame);
  return {
    socket,
    frames,
    closed,
    sendFrame,
    waitForFrame,
    flushFrames,
    listFrames: type => frames.filter(frame => frame.type === type),
  };
}

export async function openRiderSocket(server, rider, ride?) {
  const client = await openSocket(server, { type: 'auth', token: rider.token });
  await client.waitForFrame('ready');
  if (ride) {
    client.sendFrame({ type: 'subscribe', rideId: ride.id });
    await client.waitForFrame('ride');
  }
  return client;
}

export async function createShareToken(rider, ride) {
  const { body } = await rider.api.post(`/rides/${ride.id}/share`).expect(200);
  return body.url.split('/').at(-1);
}

export async function openFollowerSocket(server, token) {
  const client = await openSocket(server, { type: 'follow', token });
  await client.waitForFrame('trip');
  return client;
}

export async function openOpsSocket(server) {
  const client = await openSocket(server, {
    type: 'ops',
    key: server.context.settings.opsApiKey,
  });
  await client.waitForFrame('ready');
  return client;
}
