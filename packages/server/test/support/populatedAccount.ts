// A rider who has used every feature, with recognisable personal data.
import { createRideScenarios } from './rideScenarios.ts';
import { createSignInSteps } from './signInSteps.ts';
import { TEST_PLACES } from './testCity.ts';
import { createShareToken } from './testSocket.ts';

/** Every string that the rider enters contains `marker`. */
export async function createPopulatedAccount(server, marker) {
  const scenarios = createRideScenarios(server);
  const contact = `${marker}@example.com`;
  const phone = '+14015550177';
  const rider = await createSignInSteps(server).signIn(contact);
  const postJson = async (path, body) =>
    (await rider.api.post(path).send(body).expect(201)).body;

  await rider.api
    .patch('/me')
    .send({ name: `${marker} name`, phone })
    .expect(200);
  await rider.api
    .post('/devices')
    .send({ token: `${marker}-device`, platform: 'ios' })
    .expect(204);
  const paymentMethod = await postJson('/payment-methods', {
    token: 'tok_card',
  });
  const trip = {
    pickup: { ...TEST_PLACES.pickup, label: `${marker} pickup` },
    stops: [{ ...TEST_PLACES.firstStop, label: `${marker} stop` }],
    destination: { ...TEST_PLACES.destination, label: `${marker} destination` },
  };
  const savedPlace = await postJson('/saved-places', {
    kind: 'home',
    place: trip.pickup,
  });

  const completedRide = await scenarios.createRideInStatus(
    rider,
    'in_trip',
    trip,
    { pickupNote: `${marker} note`, flightNumber: 'ZZ9876' }
  );
  await scenarios.reportLocation(completedRide);
  await scenarios.advanceRide(rider, completedRide, 'completed');
  await postJson(`/rides/${completedRide.id}/rating`, {
    stars: 4,
    comment: `${marker} comment`,
  });
  await scenarios
    .sendUpdate(rider, completedRide, { memo: `${marker} memo` })
    .expect(200);

  const cancelledRide = await scenarios.bookRide(rider, trip);
  await scenarios
    .sendCancellation(rider, cancelledRide, { reason: `${marker} reason` })
    .expect(200);
  const scheduledRide = await scenarios.createRideInStatus(
    rider,
    'scheduled',
    trip
  );
  const liveRide = await scenarios.createRideInStatus(
    rider,
    'driver_assigned',
    trip
  );
  await scenarios.reportLocation(liveRide);
  const shareToken = await createShareToken(rider, liveRide);
  const quote = await scenarios.createQuote(rider, { ...trip, leadS: 7200 });

  const ticket = await postJson('/tickets', {
    kind: 'issue',
    description: `${marker} description`,
    rideId: completedRide.id,
  });
  await postJson(`/tickets/${ticket.id}/messages`, {
    id: 'message-1',
    body: `${marker} message`,
  });
  const [notice] = await scenarios.listNotices(rider);

  const coordinates = [trip.pickup, ...trip.stops, trip.destination].flatMap(
    ({ lat, lon }) => [String(lat), String(lon)]
  );
  const personalValues = [
    marker,
    phone,
    'ZZ9876',
    shareToken,
    rider.token,
    JSON.stringify(quote.routePolyline),
    ...coordinates,
  ];
  return {
    rider,
    contact,
    trip,
    paymentMethod,
    savedPlace,
    completedRide,
    scheduledRide,
    liveRide,
    shareToken,
    quote,
    ticket,
    notice,
    personalValues,
  };
}
