import { endpoints } from '@evenfare/shared/contract/endpoints';
import { fireEvent, screen } from '@testing-library/react-native';
import { installFakeHardwareBack } from '../support/fakeHardwareBack.ts';
import {
  createBookingBackend,
  fillWaypoint,
  flushQueries,
  listBodies,
  openHome,
  openVehicleChoice,
  PLACES,
  pressAndFlush,
  typeInField,
} from './bookingBackend.ts';

let backend;

beforeEach(() => {
  backend = createBookingBackend();
});

describe('route entry', () => {
  it('keeps newer results when an older response arrives late', async () => {
    const resolversByText = {};
    backend.api.setResponse(
      endpoints.searchPlaces,
      ({ query }) =>
        new Promise(resolve => (resolversByText[query.q] = resolve))
    );
    await openHome(backend);
    await pressAndFlush('Where to?');
    await typeInField('Destination', 'gr');
    await typeInField('Destination', 'city');

    resolversByText.city({ items: [{ ...PLACES.museum, kind: 'poi' }] });
    await flushQueries();
    resolversByText.gr({ items: [{ ...PLACES.hotel, kind: 'hotel' }] });
    await flushQueries();

    expect(screen.getByText('City Museum')).toBeOnTheScreen();
    expect(screen.queryByText('Grand Hotel')).toBeNull();
  });

  it('quotes stops in the order that the rider gave them', async () => {
    await openVehicleChoice(backend);
    await pressAndFlush('Back');
    await pressAndFlush('Add stop');
    await fillWaypoint('Stop 1', PLACES.hotel);
    await pressAndFlush('Add stop');
    await fillWaypoint('Stop 2', PLACES.museum);
    await pressAndFlush('Move stop 1 later');
    await pressAndFlush('See fares');

    expect(listBodies(backend, endpoints.createQuote).at(-1).stops).toEqual([
      PLACES.museum,
      PLACES.hotel,
    ]);
  });

  it('stars a search result', async () => {
    backend.api.setResponse(endpoints.savePlace, {});
    await openHome(backend);
    await pressAndFlush('Where to?');
    await typeInField('Destination', 'Grand');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Star Grand Hotel' }));
    await flushQueries();

    expect(listBodies(backend, endpoints.savePlace)).toEqual([
      { kind: 'starred', place: PLACES.hotel },
    ]);
  });
});

describe('Android’s Back', () => {
  const pressHardwareBack = installFakeHardwareBack();

  it('steps from Vehicle choice through Route entry to Home', async () => {
    await openVehicleChoice(backend);

    await pressHardwareBack();
    expect(screen.getByLabelText('Destination')).toHaveDisplayValue(
      PLACES.home.label
    );
    await pressHardwareBack();
    expect(screen.getByRole('button', { name: 'Where to?' })).toBeOnTheScreen();
  });
});
