// The follower's map. It is a separate chunk, loaded after the text is live.
import { MAP_FONT_FAMILY } from '@evenfare/shared/design/mapLayers/labelLayers';
import { buildPinSvg } from '@evenfare/shared/design/mapMarkers';
import { buildMapStyle } from '@evenfare/shared/design/mapStyle';
import {
  createGlide,
  type CarPose,
  type Glide,
} from '@evenfare/shared/geo/glide';
import { computeFollowBounds } from '@evenfare/shared/tracking/tripCamera';
import { listTripPins } from '@evenfare/shared/rules/waypointRoles';
import { Map as MapLibreMap, Marker, setWorkerUrl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import type { FollowedTrip } from '../src/presenters/followerPage/renderTripPanel.ts';
import { getElement } from './getElement.ts';

const CAMERA_MOVE_MS = 800;
const FIT_MARGIN = 56;
const BRAND_HEIGHT = 44;

const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)');
const reducedMotionQuery = matchMedia('(prefers-reduced-motion: reduce)');

type DrawTrip = (trip: FollowedTrip) => void;

function createMarker(className: string, svg = ''): Marker {
  const element = document.createElement('div');
  element.className = className;
  element.innerHTML = svg;
  element.ariaHidden = 'true';
  return new Marker({ element, subpixelPositioning: true });
}

function createRouteLayer(map: MapLibreMap, tileUrlTemplate: string): DrawTrip {
  let pins: Marker[] = [];
  let drawnKey = '';

  return trip => {
    const scheme = darkSchemeQuery.matches ? 'dark' : 'light';
    const tripPins = listTripPins(trip);
    // The route is muted while the car is still on its way to the pickup.
    const routeOption =
      trip.status === 'driver_assigned' ? 'secondaryRoute' : 'route';
    const key = JSON.stringify([
      scheme,
      routeOption,
      trip.routePolyline,
      tripPins,
    ]);
    if (key === drawnKey) {
      return;
    }
    drawnKey = key;
    map.setStyle(
      buildMapStyle({
        scheme,
        tileUrlTemplate,
        [routeOption]: trip.legs.flat(),
      })
    );
    pins.forEach(pin => pin.remove());
    pins = tripPins.map(pin =>
      createMarker('pin', buildPinSvg(pin, scheme)).setLngLat(pin).addTo(map)
    );
  };
}

function createCarLayer(map: MapLibreMap): DrawTrip {
  const marker = createMarker('car');
  marker.getElement().dataset.testid = 'map-car';
  let glide: Glide | null = null;

  function drawPose(pose: CarPose) {
    marker.setLngLat(pose).setRotation(pose.heading);
  }

  return ({ location }) => {
    if (!location) {
      glide?.stop();
      glide = null;
      marker.remove();
    } else if (glide) {
      glide.moveTo(location, reducedMotionQuery.matches ? 0 : undefined);
    } else {
      glide = createGlide({
        initialPose: location,
        drawPose,
        requestFrame: callback => requestAnimationFrame(callback),
      });
      drawPose(location);
      marker.addTo(map);
    }
  };
}

/** In the wide layout the panel floats over the map's left side. */
function measurePadding(map: MapLibreMap) {
  const panel = getElement('panel').getBoundingClientRect();
  const isPanelFloating = panel.width < map.getContainer().clientWidth - 1;
  return {
    top: FIT_MARGIN + (isPanelFloating ? 0 : BRAND_HEIGHT),
    right: FIT_MARGIN,
    bottom: FIT_MARGIN,
    left: FIT_MARGIN + (isPanelFloating ? panel.right : 0),
  };
}

/** Follows the trip until the follower moves the map. */
function createCamera(map: MapLibreMap): DrawTrip {
  const recenterButton = getElement('recenter');
  let bounds: ReturnType<typeof computeFollowBounds> | null = null;
  let isFollowing = true;

  function fitBounds(duration: number) {
    if (bounds && isFollowing) {
      map.fitBounds(bounds, {
        padding: measurePadding(map),
        linear: true,
        duration,
      });
    }
  }

  function setFollowing(shouldFollow: boolean) {
    isFollowing = shouldFollow;
    recenterButton.hidden = shouldFollow;
    fitBounds(CAMERA_MOVE_MS);
  }

  map.on('movestart', event => event.originalEvent && setFollowing(false));
  map.on('resize', () => fitBounds(0));
  recenterButton.addEventListener('click', () => setFollowing(true));

  return trip => {
    const previousBounds = bounds;
    bounds = computeFollowBounds(trip);
    if (JSON.stringify(bounds) !== JSON.stringify(previousBounds)) {
      fitBounds(previousBounds ? CAMERA_MOVE_MS : 0);
    }
  };
}

interface TripMapOptions {
  tilePathTemplate: string;
  getTrip: () => FollowedTrip;
  /** Aborting it destroys the map. */
  signal: AbortSignal;
}

/** Resolves to the function that redraws the map. Rejects without WebGL. */
export async function createTripMap({
  tilePathTemplate,
  getTrip,
  signal,
}: TripMapOptions): Promise<() => void> {
  setWorkerUrl(workerUrl);
  await document.fonts.load(`12px ${MAP_FONT_FAMILY}`);
  signal.throwIfAborted();

  const map = new MapLibreMap({
    container: getElement('map'),
    locale: { 'Map.Title': 'Map of the trip' },
    minZoom: 8,
    maxZoom: 17,
    dragRotate: false,
    touchPitch: false,
    attributionControl: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  signal.addEventListener('abort', () => map.remove());

  const { dataset } = map.getContainer();
  map.on('render', () => (dataset.mapIdle = 'false'));
  map.on('idle', () => (dataset.mapIdle = 'true'));

  const drawFunctions = [
    createCamera(map),
    createRouteLayer(map, window.location.origin + tilePathTemplate),
    createCarLayer(map),
  ];

  function redrawMap() {
    const trip = getTrip();
    drawFunctions.forEach(draw => draw(trip));
  }

  darkSchemeQuery.addEventListener('change', redrawMap, { signal });
  getElement('map-credit').hidden = false;
  redrawMap();
  return redrawMap;
}
