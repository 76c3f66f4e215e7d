// One valid request for each endpoint, aimed at a populated account's resources.
import { randomUUID } from 'node:crypto';
import { buildEndpointPath } from '@evenfare/shared/contract/endpoint';
import { TEST_DRIVER } from '../support/rideScenarios.ts';
import { TEST_CLASSES, TEST_PLACES } from '../support/testCity.ts';

export function sendRequest(
  client,
  endpoint,
  { params, query, headers, body }
) {
  return client[endpoint.method](buildEndpointPath(endpoint, params))
    .query(query ?? {})
    .set(headers ?? {})
    .type('json')
    .send(JSON.stringify(body));
}

/** Requests that name something of the account's, so are not_found for other riders. */
export function buildOwnerRequests(account) {
  const {
    liveRide,
    completedRide,
    scheduledRide,
    paymentMethod,
    ticket,
    quote,
  } = account;
  const selectById = ({ id }, body?) => ({ params: { id }, body });
  return {
    updateProfile: {
      body: {
        defaultPaymentMethodId: paymentMethod.id,
        name: 'Sam',
        phone: '+14015550100',
        notifications: { rideUpdates: true },
        pickupPin: false,
      },
    },
    createQuote: {
      body: {
        pickup: TEST_PLACES.pickup,
        stops: [TEST_PLACES.firstStop],
        destination: TEST_PLACES.otherDestination,
        scheduledFor: scheduledRide.scheduledFor,
        rideId: scheduledRide.id,
      },
    },
    bookRide: {
      headers: { 'idempotency-key': 'key' },
      body: {
        quoteId: quote.id,
        vehicleClassId: 'sedan',
        paymentMethodId: paymentMethod.id,
        pickupNote: 'Door 2',
        flightNumber: 'BA117',
      },
    },
    getRide: selectById(liveRide),
    updateRide: selectById(scheduledRide, {
      memo: 'Client visit',
      scheduledFor: scheduledRide.scheduledFor,
    }),
    rateRide: selectById(completedRide, { stars: 5, comment: 'Smooth' }),
    getCalendarEvent: selectById(scheduledRide),
    getReceipt: selectById(completedRide),
    payRide: selectById(completedRide, { paymentMethodId: paymentMethod.id }),
    getApproachRoute: selectById(liveRide),
    shareRide: selectById(liveRide),
    revokeShareLink: selectById(liveRide),
    cancelRide: selectById(scheduledRide, {
      maxFeeCents: 0,
      reason: 'Plans changed',
    }),
    deletePaymentMethod: selectById(paymentMethod),
    deleteSavedPlace: selectById(account.savedPlace),
    markNoticeRead: selectById(account.notice),
    createTicket: {
      body: {
        kind: 'issue',
        category: 'other',
        description: 'The fare looks wrong.',
        rideId: completedRide.id,
      },
    },
    getTicket: selectById(ticket),
    listMessages: selectById(ticket),
    sendMessage: selectById(ticket, { id: randomUUID(), body: 'Hi' }),
    markTicketRead: selectById(ticket),
  };
}

function buildOpsRequests({
  rider,
  contact,
  liveRide,
  completedRide,
  ticket,
  quote,
}) {
  const { lat, lon } = TEST_PLACES.pickup;
  return {
    getMetrics: {},
    findOpsUsers: { query: { contact } },
    updateOpsUser: { params: { id: rider.id }, body: { status: 'active' } },
    listOpsAreas: {},
    updateOpsArea: { params: { id: quote.areaId }, body: { active: true } },
    saveVehicleClass: {
      params: { id: 'spare' },
      body: { ...TEST_CLASSES.suv, id: undefined },
    },
    reportVehicles: {
      body: {
        items: [
          {
            id: 'car',
            vehicleClassId: 'sedan',
            lat,
            lon,
            heading: 0,
            available: true,
          },
        ],
      },
    },
    reportLocations: {
      body: {
        items: [
          {
            rideId: liveRide.id,
            driverId: TEST_DRIVER.id,
            lat,
            lon,
            heading: 0,
            etaS: 60,
            at: liveRide.createdAt,
          },
        ],
      },
    },
    listOpsRides: { query: { status: 'matching', cursor: liveRide.id } },
    getOpsRide: { params: { id: liveRide.id } },
    sendRideEvent: {
      params: { id: liveRide.id },
      body: {
        id: 'event',
        type: 'assigned',
        driverId: TEST_DRIVER.id,
        driver: TEST_DRIVER,
        rangeKm: 200,
      },
    },
    refundRide: {
      params: { id: completedRide.id },
      body: { id: 'refund', amountCents: 1 },
    },
    writeOffRide: { params: { id: completedRide.id } },
    listOpsTickets: { query: { status: 'open', cursor: '1' } },
    updateOpsTicket: { params: { id: ticket.id }, body: { status: 'open' } },
    listOpsMessages: { params: { id: ticket.id } },
    sendOpsMessage: {
      params: { id: ticket.id },
      body: { id: 'reply', body: 'Hello' },
    },
  };
}

function buildGeneralRequests({ shareToken, liveRide }) {
  const { pickup, destination } = TEST_PLACES;
  const position = { lat: pickup.lat, lon: pickup.lon };
  const contactRequest = { body: { contact: 'sample@example.com' } };
  const codeRequest = { body: { challengeId: randomUUID(), code: '123456' } };
  return {
    checkLiveness: {},
    checkReadiness: {},
    getLegalLinks: {},
    getFollowerPage: { params: { token: shareToken } },
    getMapTile: { params: { datasetId: randomUUID(), z: 14, x: 1, y: 1 } },
    requestSignInCode: contactRequest,
    signIn: codeRequest,
    signOut: {},
    requestContactChangeCode: contactRequest,
    changeContact: codeRequest,
    getProfile: {},
    deleteAccount: { query: { maxFeeCents: 0 } },
    registerDevice: { body: { token: 'device', platform: 'ios' } },
    listAreas: {},
    listVehicleClasses: {},
    listNearbyVehicles: { query: position },
    searchPlaces: { query: { q: 'hotel', ...position } },
    reverseGeocode: { query: position },
    planRoute: { body: { pickup, stops: [], destination } },
    listSavedPlaces: {},
    savePlace: { body: { kind: 'work', place: destination } },
    getBookingSuggestions: {},
    listRides: { query: { scope: 'past', order: 'trip', cursor: liveRide.id } },
    exportRides: { query: { from: '2027-01-01', to: '2027-12-31' } },
    getEmissionsSummary: {},
    createPaymentForm: { body: { returnUrl: 'evenfare://payment-form' } },
    listPaymentMethods: {},
    addPaymentMethod: { body: { token: 'tok_card' } },
    listNotices: {},
    listTickets: { query: { cursor: '100' } },
  };
}

export function buildSampleRequests(account) {
  return {
    ...buildGeneralRequests(account),
    ...buildOwnerRequests(account),
    ...buildOpsRequests(account),
  };
}
