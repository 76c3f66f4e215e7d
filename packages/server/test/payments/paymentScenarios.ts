// A test server whose payment provider can be intercepted, with payment helpers.
import { randomUUID } from 'node:crypto';
import { afterEach } from 'vitest';
import { createRideScenarios } from '../support/rideScenarios.ts';
import { startTestServer } from '../support/testServer.ts';

export const HOUR_S = 3600;
export const DAY_S = 24 * HOUR_S;

export async function startPaymentScenarios() {
  const interceptors = new Map();
  afterEach(() => interceptors.clear());

  function wrapMethod([methodName, callProvider]) {
    const wrappedMethod = request => {
      const forwardRequest = () => callProvider(request);
      const interceptor = interceptors.get(methodName);
      return interceptor
        ? Promise.resolve(interceptor(forwardRequest, request))
        : forwardRequest();
    };
    return [methodName, wrappedMethod];
  }

  const server = await startTestServer({
    wrapProviders: providers => ({
      ...providers,
      payments: Object.fromEntries(
        Object.entries(providers.payments).map(wrapMethod)
      ),
    }),
  });
  const rides = createRideScenarios(server);

  async function createRiderWithRide(status, riderFields?, quoteFields?) {
    const rider = await rides.createPayingRider(riderFields);
    const ride = await rides.createRideInStatus(rider, status, quoteFields);
    return { rider, ride, fareCents: ride.quotedFareCents };
  }

  /** The provider's books for a ride, as [operation, amountCents] pairs. */
  async function listLedger(ride) {
    const { body } = await server.anonymous
      .get('/dev/ledger')
      .query({ rideId: ride.id });
    return body.items.map(({ op, amountCents }) => [op, amountCents]);
  }

  async function addMethod(rider, token = 'tok_card') {
    const request = rider.api.post('/payment-methods').send({ token });
    return (await request.expect(201)).body;
  }

  async function changeRoute(rider, ride, trip) {
    const quote = await rides.createQuote(rider, { ...trip, rideId: ride.id });
    const request = rides.sendUpdate(rider, ride, { quoteId: quote.id });
    return (await request.expect(200)).body;
  }

  return {
    ...rides,
    server,
    createRiderWithRide,
    listLedger,
    addMethod,
    changeRoute,
    getProfile: async rider => (await rider.api.get('/me').expect(200)).body,
    sendRefund: (ride, amountCents, id = randomUUID()) =>
      server.ops
        .post(`/ops/rides/${ride.id}/refunds`)
        .send({ id, amountCents }),
    /** Until the test ends, `interceptor(forwardRequest, request)` gives the outcome. */
    interceptProvider: (methodName, interceptor) =>
      interceptors.set(methodName, interceptor),
    restoreProvider: () => interceptors.clear(),
  };
}

export function declineRequest() {
  return { status: 'declined' };
}

export function loseRequest() {
  throw new Error('Connection refused');
}

export async function loseResponse(forwardRequest) {
  await forwardRequest();
  return { status: 'unknown' };
}
