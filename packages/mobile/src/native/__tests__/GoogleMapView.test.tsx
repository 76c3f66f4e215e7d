import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { GoogleMapView } from '../map/GoogleMapView.tsx';

const mockMap = {
  setCamera: jest.fn(),
  animateCamera: jest.fn(),
  fitToCoordinates: jest.fn(),
  getCamera: jest.fn(async () => ({
    center: { latitude: 48, longitude: -122 },
  })),
};
const mockMarkerMount = jest.fn();
const mockOverlayRender = jest.fn();

jest.mock('react-native-maps', () => {
  const { useEffect, useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    default: function MapView({ ref, ...props }) {
      useImperativeHandle(ref, () => mockMap);
      return <View {...props} testID="google-map" />;
    },
    Marker: function Marker(props) {
      mockOverlayRender(props);
      useEffect(() => void mockMarkerMount(), []);
      return <View {...props} testID="marker" />;
    },
    Polyline: function Polyline(props) {
      mockOverlayRender(props);
      return <View {...props} testID="polyline" />;
    },
  };
});

// The prop that each platform's native marker reads its bitmap from.
const IMAGE_PROP_NAME = { ios: 'icon', android: 'image' }[Platform.OS];

const PICKUP = { lat: 49, lon: -123 };
const DESTINATION = { lat: 49.05, lon: -123.1 };
const CAR = { id: 'car', ...PICKUP, heading: 0 };
const MOVED_CAR = { ...CAR, lat: 49.001, heading: 90 };
const PICKUP_CAMERA = { kind: 'center', center: PICKUP, zoom: 'street' };
const ROUTE_CAMERA = { kind: 'fit', coordinates: [PICKUP, DESTINATION] };

function renderMap(initialProps) {
  const buildMap = props => (
    <GoogleMapView
      scheme="light"
      tilePathTemplate={null}
      camera={null}
      accessibilityLabel="Map"
      {...initialProps}
      {...props}
    />
  );
  render(buildMap({}));
  fireEvent(screen.getByLabelText('Map'), 'layout', {
    nativeEvent: { layout: { height: 800 } },
  });
  fireEvent(screen.getByTestId('google-map'), 'mapReady');
  return { updateProps: props => screen.rerender(buildMap(props)) };
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

async function emitRegionChange(details) {
  const map = screen.getByTestId('google-map');
  fireEvent(map, 'regionChangeStart', {}, details);
  await act(async () => fireEvent(map, 'regionChangeComplete', {}, details));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('cars', () => {
  test('twenty cars over ten polls mount twenty markers', () => {
    const buildCars = pollIndex =>
      Array.from({ length: 20 }, (_, index) => ({
        ...CAR,
        // Each poll lists the cars in another order.
        id: `car-${(index + pollIndex) % 20}`,
        lat: 49 + pollIndex / 1000,
      }));
    const { updateProps } = renderMap({ cars: buildCars(0) });
    for (let pollIndex = 1; pollIndex <= 10; pollIndex += 1) {
      updateProps({ cars: buildCars(pollIndex) });
      advanceTime(10_000);
    }
    expect(screen.getAllByTestId('marker')).toHaveLength(20);
    expect(mockMarkerMount).toHaveBeenCalledTimes(20);
  });

  test('a car passes through the midpoint of a move', () => {
    const { updateProps } = renderMap({ cars: [CAR], carGlideMs: 2000 });
    updateProps({ cars: [MOVED_CAR] });
    advanceTime(1000);
    const { coordinate, rotation } = screen.getByTestId('marker').props;
    expect(coordinate.latitude).toBeCloseTo(49.0005, 4);
    expect(rotation).toBe(90);
  });

  test('a car jumps under Reduce Motion', () => {
    const { updateProps } = renderMap({ cars: [CAR], reduceMotion: true });
    updateProps({ cars: [MOVED_CAR] });
    expect(screen.getByTestId('marker').props.coordinate.latitude).toBe(49.001);
  });

  test('a new position renders neither the pins nor the route again', () => {
    const { updateProps } = renderMap({
      cars: [CAR],
      route: [PICKUP, DESTINATION],
      pins: [{ kind: 'destination', ...DESTINATION }],
    });
    mockOverlayRender.mockClear();
    updateProps({ cars: [MOVED_CAR] });
    advanceTime(2000);
    const renderedIcons = mockOverlayRender.mock.calls.map(
      ([props]) => props[IMAGE_PROP_NAME]?.testUri
    );
    expect([...new Set(renderedIcons)]).toEqual([
      expect.stringContaining('car-light'),
    ]);
  });
});

describe('camera', () => {
  test('the first move is not animated', () => {
    renderMap({ camera: PICKUP_CAMERA });
    expect(mockMap.setCamera).toHaveBeenCalledWith({
      center: { latitude: 49, longitude: -123 },
      zoom: 17,
    });
  });

  test('an equal camera causes no second move', () => {
    const { updateProps } = renderMap({ camera: ROUTE_CAMERA });
    updateProps({ camera: structuredClone(ROUTE_CAMERA) });
    expect(mockMap.fitToCoordinates).toHaveBeenCalledTimes(1);
  });

  test.each([false, true])(
    'a later fit honors reduceMotion=%s',
    reduceMotion => {
      const { updateProps } = renderMap({
        camera: PICKUP_CAMERA,
        reduceMotion,
      });
      updateProps({ camera: ROUTE_CAMERA });
      expect(mockMap.fitToCoordinates).toHaveBeenCalledWith(
        [
          { latitude: 49, longitude: -123.1 },
          { latitude: 49.05, longitude: -123 },
        ],
        expect.objectContaining({ animated: !reduceMotion })
      );
    }
  );

  test('fitting one point stops at street zoom', () => {
    renderMap({ camera: { kind: 'fit', coordinates: [PICKUP] } });
    expect(mockMap.setCamera).toHaveBeenCalledWith(
      expect.objectContaining({ zoom: 17 })
    );
  });

  test('padding that covers the whole map is reduced equally on both sides', () => {
    renderMap({ padding: { top: 200, right: 0, bottom: 700, left: 0 } });
    expect(screen.getByTestId('google-map').props.mapPadding).toMatchObject({
      top: 90,
      bottom: 590,
    });
  });

  test('a gesture reports the pan and the final center', async () => {
    const callbacks = { onUserPan: jest.fn(), onCenterChange: jest.fn() };
    renderMap(callbacks);
    await emitRegionChange({ isGesture: true });
    expect(callbacks.onUserPan).toHaveBeenCalledTimes(1);
    expect(callbacks.onCenterChange).toHaveBeenCalledWith({
      lat: 48,
      lon: -122,
    });
  });

  test('a programmatic move reports nothing', async () => {
    const callback = jest.fn();
    renderMap({ onUserPan: callback, onCenterChange: callback });
    await emitRegionChange({ isGesture: false });
    expect(callback).not.toHaveBeenCalled();
  });
});

test('each marker uses the image of its kind and scheme', () => {
  renderMap({
    scheme: 'dark',
    riderPosition: PICKUP,
    pins: [
      { kind: 'pickup', ...PICKUP },
      { kind: 'stop', stopNumber: 2, ...DESTINATION },
    ],
  });
  const fileNames = screen
    .getAllByTestId('marker')
    .map(marker => marker.props[IMAGE_PROP_NAME].testUri.split('/').at(-1));
  expect(fileNames).toEqual([
    'rider-dark.png',
    'pickup-dark.png',
    'stop-2-dark.png',
  ]);
});

test('an emptied route removes its line', () => {
  const { updateProps } = renderMap({ route: [PICKUP, DESTINATION] });
  expect(screen.queryAllByTestId('polyline')).toHaveLength(2);
  updateProps({ route: [] });
  expect(screen.queryAllByTestId('polyline')).toHaveLength(0);
});
