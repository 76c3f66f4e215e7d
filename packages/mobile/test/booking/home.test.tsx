import { endpoints } from '@evenfare/shared/contract/endpoints';
import { fireEvent, screen } from '@testing-library/react-native';
import { FakeHttpError } from '../support/fakeApi.ts';
import { advanceTime, navigateTo } from '../support/launchApp.tsx';
import {
  createBookingBackend,
  fillWaypoint,
  flushQueries,
  listBodies,
  openHome,
  openVehicleChoice,
  PLACES,
  pressAndFlush,
} from './bookingBackend.ts';

const POSITION = { lat: 41.5, lon: -71.3 };

let backend;

function getMap() {
  return screen.getByTestId('map');
}

function setLocationResult(result) {
  backend.ports.location.getCurrentPosition.mockResolvedValue(result);
}

function setPosition(coordinate, accuracyM = 10) {
  setLocationResult({ status: 'located', coordinate, accuracyM });
}

beforeEach(() => {
  backend = createBookingBackend();
});

describe('the pickup', () => {
  it.each([
    ['denied', { status: 'denied' }, 'Location is off'],
    ['timed out', { status: 'timeout' }, 'Confirm your pickup'],
    [
      'good to 2 km',
      { status: 'located', coordinate: POSITION, accuracyM: 2000 },
      'Confirm your pickup',
    ],
  ])('is asked for when the position is %s', async (_name, result, title) => {
    setLocationResult(result);
    await openHome(backend);
    expect(screen.getByText(title)).toBeOnTheScreen();
    await pressAndFlush(/^Home/);

    expect(screen.getByPlaceholderText('Where from?')).toBeOnTheScreen();
    expect(listBodies(backend, endpoints.createQuote)).toEqual([]);
  });

  it('centers Home once it is entered by hand', async () => {
    setLocationResult({ status: 'denied' });
    await openHome(backend);
    await pressAndFlush('Enter pickup');
    await fillWaypoint('Pickup', PLACES.hotel);

    expect(screen.getByLabelText('Pickup: Grand Hotel')).toBeOnTheScreen();
    expect(getMap().props.camera.center).toMatchObject(PLACES.hotel);
  });

  it('ignores jitter in the position', async () => {
    await openHome(backend);
    setPosition({ ...POSITION, lat: 41.50005 });
    await advanceTime(31_000);
    await flushQueries();

    expect(backend.ports.location.getCurrentPosition).toHaveBeenCalledTimes(2);
    expect(getMap().props.camera.center).toMatchObject(POSITION);
  });

  it('is withheld while an old position is being replaced', async () => {
    await openHome(backend);
    await navigateTo('SavedPlaces');
    await advanceTime(61_000);
    backend.ports.location.getCurrentPosition.mockReturnValue(
      new Promise(() => {})
    );
    await pressAndFlush('Back');

    expect(screen.getByLabelText('Pickup: Finding you…')).toBeOnTheScreen();
  });

  it('is read again when another screen starts a booking', async () => {
    backend.api.setResponse(endpoints.listSavedPlaces, {
      items: [{ id: 'saved-2', kind: 'starred', place: PLACES.museum }],
    });
    await openHome(backend);
    await navigateTo('SavedPlaces');
    const newPosition = { lat: 41.6, lon: -71.4 };
    setPosition(newPosition);
    await pressAndFlush('City Museum');
    await flushQueries();

    expect(listBodies(backend, endpoints.createQuote)).toMatchObject([
      { pickup: newPosition },
    ]);
  });

  it('does not change on Vehicle choice while the phone moves', async () => {
    await openVehicleChoice(backend);
    setPosition(PLACES.hotel);
    await advanceTime(31_000);
    await flushQueries();

    expect(listBodies(backend, endpoints.createQuote)).toMatchObject([
      { pickup: POSITION },
    ]);
  });

  it('takes the pin’s coordinate only after the map has stopped', async () => {
    const center = { lat: 41.503, lon: -71.302 };
    setPosition(POSITION, 2000);
    await openHome(backend);
    await pressAndFlush('Set pickup on map');
    fireEvent(getMap(), 'userPan');
    expect(
      screen.getByRole('button', { name: 'Set pickup here' })
    ).toBeDisabled();
    fireEvent(getMap(), 'centerChange', center);
    await flushQueries();
    await pressAndFlush('Set pickup here');
    await pressAndFlush(/^Home/);

    expect(listBodies(backend, endpoints.createQuote)).toMatchObject([
      { pickup: center },
    ]);
  });
});

describe('nearby cars', () => {
  it('keep their markers over ten polls, one of which fails', async () => {
    const carIds = Array.from({ length: 20 }, (_item, index) => `car-${index}`);
    const countPolls = () =>
      backend.api.listRequests(endpoints.listNearbyVehicles).length;
    backend.api.setResponse(endpoints.listNearbyVehicles, () => {
      if (countPolls() === 5)
        throw new FakeHttpError(429, { code: 'rate_limited', message: '' });
      return {
        items: carIds.map(id => ({ id, ...POSITION, heading: countPolls() })),
      };
    });
    const renderMap = jest.spyOn(backend.ports, 'MapView');
    await openHome(backend);
    const map = getMap();
    const initialPollCount = countPolls();
    renderMap.mockClear();

    for (let poll = 0; poll < 10; poll += 1) await advanceTime(10_000);

    const renderedIds = renderMap.mock.calls.map(([{ cars }]) =>
      cars.map(({ id }) => id).join()
    );
    expect(new Set(renderedIds)).toEqual(new Set([carIds.join()]));
    expect(getMap().props.cars[0].heading).toBe(initialPollCount + 10);
    expect(getMap()).toBe(map);
  });
});
