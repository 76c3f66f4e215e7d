// A fake backend with one service area, two classes and a rider with a card,
// and the steps that reach Vehicle choice on it.
import { endpoints } from '@evenfare/shared/contract/endpoints';
import { encodeRoutePolyline } from '@evenfare/shared/geo/routePolyline';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildRide, getInstantAfter } from '../support/buildRide.ts';
import { buildUser } from '../support/buildUser.ts';
import { FakeHttpError } from '../support/fakeApi.ts';
import {
  advanceTime,
  createFakeBackend,
  launchApp,
  pressButton,
} from '../support/launchApp.tsx';

/** Long enough for the queries that an action starts to reach the screen. */
const SETTLE_MS = 50;

export const PLACES = {
  home: { label: '9 Elm Road', lat: 41.52, lon: -71.28 },
  hotel: { label: 'Grand Hotel', lat: 41.51, lon: -71.29 },
  museum: { label: 'City Museum', lat: 41.49, lon: -71.27 },
};

const CARD = { id: 'card-1', kind: 'card', brand: 'Visa', last4: '4242' };
export const SECOND_CARD = { ...CARD, id: 'card-2', last4: '1881' };

const AREA = {
  id: buildRide().areaId,
  name: 'Port Alden',
  active: true,
  polygon: {
    type: 'Polygon',
    coordinates: [
      [
        [-72, 41],
        [-71, 41],
        [-71, 42],
        [-72, 42],
        [-72, 41],
      ],
    ],
  },
  center: { lat: 41.4, lon: -71.4 },
  timeZone: 'America/New_York',
  utcOffsets: [
    { from: '2027-01-01T00:00:00Z', minutes: -300 },
    { from: '2027-03-14T07:00:00Z', minutes: -240 },
    { from: '2027-11-07T06:00:00Z', minutes: -300 },
  ],
  currency: 'USD',
  tilePathTemplate: '/tiles/{z}/{x}/{y}.mvt',
};

const VEHICLE_CLASSES = [
  {
    id: 'sedan',
    displayName: 'Aria Sedan',
    bodyStyle: 'sedan',
    seats: 4,
    luggageCount: 2,
  },
  {
    id: 'suv',
    displayName: 'Terra SUV',
    bodyStyle: 'suv',
    seats: 6,
    luggageCount: 5,
  },
];

/** Quotes are numbered from `quote-1`. The sedan costs `fareCents`. */
export function setQuotedFare({ api }, fareCents) {
  api.setResponse(endpoints.createQuote, ({ body }) => ({
    id: `quote-${api.listRequests(endpoints.createQuote).length}`,
    expiresAt: getInstantAfter(600),
    currency: 'USD',
    distanceUnit: 'km',
    distanceM: 4200,
    durationS: 540,
    scheduledFor: body.scheduledFor ?? null,
    routePolyline: encodeRoutePolyline([body.pickup, body.destination]),
    options: [
      { vehicleClassId: 'sedan', fareCents, pickupEtaS: 180 },
      { vehicleClassId: 'suv', fareCents: 3000, pickupEtaS: null },
    ],
  }));
}

/** Rejects the first request to `endpoint`, and answers the others with `response`. */
export function failFirstRequest(
  { api },
  endpoint,
  { status, code },
  response
) {
  api.setResponse(endpoint, () => {
    if (api.listRequests(endpoint).length > 1) return response;
    throw new FakeHttpError(status, { code, message: `Refused: ${code}` });
  });
}

export function createBookingBackend(userOverrides = {}) {
  const backend = createFakeBackend(
    buildUser({ defaultPaymentMethodId: CARD.id, ...userOverrides })
  );
  const { api } = backend;
  api.setResponse(endpoints.listAreas, { items: [AREA] });
  api.setResponse(endpoints.listVehicleClasses, { items: VEHICLE_CLASSES });
  api.setResponse(endpoints.listPaymentMethods, { items: [CARD, SECOND_CARD] });
  api.setResponse(endpoints.listSavedPlaces, {
    items: [{ id: 'saved-1', kind: 'home', place: PLACES.home }],
  });
  api.setResponse(endpoints.reverseGeocode, { label: '12 North Street' });
  api.setResponse(endpoints.searchPlaces, ({ query }) => ({
    items: Object.values(PLACES)
      .filter(({ label }) => label.includes(query.q))
      .map(place => ({ ...place, kind: 'poi', detail: null })),
  }));
  api.setResponse(endpoints.bookRide, buildRide());
  api.setResponse(endpoints.getRide, buildRide());
  setQuotedFare(backend, 2000);
  return backend;
}

/** A response can start a dependent query, so this runs several render passes. */
export async function flushQueries() {
  for (let pass = 0; pass < 3; pass += 1) await advanceTime(SETTLE_MS);
}

export async function pressAndFlush(name) {
  await pressButton(name);
  await flushQueries();
}

export async function openHome(backend) {
  await launchApp(backend);
  await flushQueries();
}

export async function openVehicleChoice(backend) {
  await openHome(backend);
  await pressAndFlush(/^Home/);
}

export async function typeInField(fieldName, text) {
  await act(async () => fireEvent(screen.getByLabelText(fieldName), 'focus'));
  fireEvent.changeText(screen.getByLabelText(fieldName), text);
  await flushQueries();
}

export async function fillWaypoint(fieldName, { label }) {
  await typeInField(fieldName, label);
  await pressAndFlush(label);
}

export function listBodies({ api }, endpoint) {
  return api.listRequests(endpoint).map(({ body }) => body);
}
