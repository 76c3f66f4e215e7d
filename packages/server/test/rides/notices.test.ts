import { randomUUID } from 'node:crypto';
import { noticeSchema } from '@evenfare/shared/contract/notices';
import { beforeEach, expect, test, vi } from 'vitest';
import { createSession } from '../../src/services/auth/sessions.ts';
import { createRideScenarios, getErrorCode } from '../support/rideScenarios.ts';
import { startTestServer } from '../support/testServer.ts';

const sendMail = vi.fn();
const sendPush = vi.fn();
const server = await startTestServer({
  wrapProviders: providers => ({
    ...providers,
    mail: { sendMail },
    push: { sendPush },
  }),
});
const {
  createPayingRider,
  bookRide,
  createRideInStatus,
  advanceClockToPickup,
  listNotices,
  sendEvent,
} = createRideScenarios(server);

beforeEach(() => {
  sendPush.mockReset().mockImplementation(server.fakes.providers.push.sendPush);
  sendMail.mockReset().mockImplementation(server.fakes.providers.mail.sendMail);
});

function registerDevice(sessionToken) {
  return server
    .createClient(sessionToken)
    .post('/devices')
    .send({ token: randomUUID(), platform: 'ios' })
    .expect(204);
}

async function createRiderWithDevice(attributes) {
  const rider = await createPayingRider(attributes);
  await registerDevice(rider.token);
  return rider;
}

async function declareRideLate(rider, status = 'scheduled') {
  await sendEvent(await createRideInStatus(rider, status), 'late').expect(200);
}

/** Oldest first. */
async function listDeliveredChannels({ contact }) {
  const entries = await server.fakes.outbox.listEntries(contact);
  return entries.map(entry => entry.channel).toReversed();
}

test('gives times in the pickup’s zone, across a clock change', async () => {
  const rider = await createPayingRider();
  const ride = await bookRide(rider, { scheduledFor: '2027-03-14T07:30:00Z' });
  await advanceClockToPickup(ride, -4500);
  const [reminder] = await listNotices(rider);

  expect(reminder.message).toContain('3:30 AM ride on Sunday, March 14');
  expect(reminder.message).toContain('for free until 1:30 AM');
});

test('keeps a notice unread until the app reports that it was shown', async () => {
  const rider = await createPayingRider();
  const ride = await createRideInStatus(rider, 'driver_assigned');
  const [notice] = await listNotices(rider);
  expect(noticeSchema.parse(notice)).toMatchObject({
    rideId: ride.id,
    readAt: null,
  });

  await rider.api.post(`/notices/${notice.id}/read`).expect(204);
  expect(await listNotices(rider)).toEqual([
    { ...notice, readAt: server.clock.getInstantAfter(0) },
  ]);
});

test('hides a notice from other riders', async () => {
  const rider = await createPayingRider();
  await createRideInStatus(rider, 'driver_assigned');
  const [notice] = await listNotices(rider);
  const otherRider = await server.createRider();

  expect(await listNotices(otherRider)).toEqual([]);
  expect(
    await getErrorCode(otherRider.api.post(`/notices/${notice.id}/read`))
  ).toBe('not_found');
});

test.each([
  {
    status: 'scheduled',
    authSubject: 'ada@example.com',
    expectedChannels: ['push', 'mail'],
  },
  {
    status: 'scheduled',
    authSubject: '+12025550188',
    expectedChannels: ['push', 'sms'],
  },
  {
    status: 'matching',
    authSubject: 'grace@example.com',
    expectedChannels: ['push'],
  },
])(
  'sends trouble with a $status ride by $expectedChannels',
  async ({ status, authSubject, expectedChannels }) => {
    const rider = await createRiderWithDevice({ authSubject });
    await declareRideLate(rider, status);
    await server.advanceClock(0);
    expect(await listDeliveredChannels(rider)).toEqual(expectedChannels);
  }
);

test.each([
  { toggle: 'rideUpdates', expectedChannels: ['mail'] },
  { toggle: 'scheduledRideAlerts', expectedChannels: ['push'] },
])(
  'stores the notice and sends only $expectedChannels with $toggle off',
  async ({ toggle, expectedChannels }) => {
    const rider = await createRiderWithDevice();
    await rider.api
      .patch('/me')
      .send({ notifications: { [toggle]: false } })
      .expect(200);
    await declareRideLate(rider);
    await server.advanceClock(0);

    expect(await listDeliveredChannels(rider)).toEqual(expectedChannels);
    expect(await listNotices(rider)).toMatchObject([{ kind: 'late' }]);
  }
);

test('delivers once with two servers', async () => {
  const peer = await server.startPeer();
  const rider = await createRiderWithDevice();
  await declareRideLate(rider);
  await Promise.all([server.advanceClock(0), peer.advanceClock(0)]);
  await server.advanceClock(60);
  expect(await listDeliveredChannels(rider)).toEqual(['push', 'mail']);
});

test('retries only the channel that failed', async () => {
  const rider = await createRiderWithDevice();
  await declareRideLate(rider);
  sendMail.mockRejectedValueOnce(new Error('Vendor unavailable'));
  await server.advanceClock(0);
  expect(await listDeliveredChannels(rider)).toEqual(['push']);

  await server.advanceClock(30);
  expect(await listDeliveredChannels(rider)).toEqual(['push', 'mail']);
});

test('does not repeat a push because another device failed', async () => {
  const rider = await createRiderWithDevice();
  await registerDevice(await createSession(server.context, rider.id));
  await declareRideLate(rider);
  sendPush.mockRejectedValueOnce(new Error('Invalid token'));
  await server.advanceClock(0);
  await server.advanceClock(30);
  const deviceTokens = sendPush.mock.calls.map(([device]) => device.token);
  expect(deviceTokens).toHaveLength(2);
  expect(deviceTokens[0]).not.toBe(deviceTokens[1]);
});

test('gives up on a message after 20 attempts', async () => {
  await declareRideLate(await createPayingRider());
  sendMail.mockRejectedValue(new Error('Unknown recipient'));
  for (let runCount = 0; runCount < 22; runCount += 1) {
    await server.advanceClock(30);
  }
  expect(sendMail).toHaveBeenCalledTimes(20);
});
