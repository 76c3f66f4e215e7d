// The text of a live page. The server renders it into the first response, and
// the page's script renders it again for every frame.
import type { SharedTrip } from '@evenfare/shared/contract/sharing';
import {
  formatWaypointRole,
  getWaypointRole,
} from '@evenfare/shared/rules/waypointRoles';
import {
  computeTrackDistance,
  computeTrackShape,
  computeTripProgress,
  TRACK_CAR_SIZE,
  TRACK_DOT_RADIUS,
  TRACK_LABEL_LEFT,
  TRACK_LABEL_TOP,
  TRACK_STROKE_WIDTH,
  type TrackLayout,
} from '@evenfare/shared/tracking/arrivalTrack';
import type { TrackedTrip } from '@evenfare/shared/tracking/trackedTrip';
import {
  describeArrival,
  explainStillCar,
  formatInitial,
  formatScheduledPickup,
  formatTripHeadline,
  type TripViewer,
} from '@evenfare/shared/tracking/tripStatusText';
import { html, type Html } from './html.ts';

const TRACK_WIDTH = 140;
const TRACK_ROW_HEIGHT = 32;

export type FollowedTrip = SharedTrip & TrackedTrip;

function renderArrival(trip: FollowedTrip, { nowMs }: TripViewer): Html {
  const arrival = describeArrival(trip);
  if (!arrival) {
    const { scheduledFor, utcOffsetMin } = trip;
    return html`<p>
        ${scheduledFor && formatScheduledPickup(scheduledFor, utcOffsetMin, nowMs)}
      </p>
      <p class="muted">The car appears here once a driver is on the way.</p>`;
  }
  return html`<p class="countdown">${arrival.countdown}</p>
    <p class="muted">
      ${arrival.clockTime && `${arrival.clockTime} · `}
      <strong class="${arrival.tone}">${arrival.statusLabel}</strong>
    </p>`;
}

function renderTrack(layout: TrackLayout, progress: number): Html {
  const { height, length, path, dots } = computeTrackShape(layout);
  const getClassName = (index: number) =>
    index <= progress ? 'reached' : 'ahead';
  const circles = dots.map(
    ({ x, y }, index) =>
      html`<circle
        class="${getClassName(index)}"
        cx="${x}"
        cy="${y}"
        r="${TRACK_DOT_RADIUS}"
      />`
  );
  const labels = dots.map(
    (_, index) =>
      html`<p class="${getClassName(index)}">
        ${formatWaypointRole(getWaypointRole(dots, index))}
      </p>`
  );
  // Enlarged labels widen the track, and the line then extends it to the edge.
  const entryY = TRACK_CAR_SIZE / 2;
  return html`<svg
      width="100%"
      height="${height}"
      stroke-width="${TRACK_STROKE_WIDTH}"
    >
      <line x1="${layout.width}" x2="100%" y1="${entryY}" y2="${entryY}" />
      <path d="${path}" />
      <path d="${path}" class="traveled" style="--length: ${length}px" />
      ${circles}
    </svg>
    <div
      class="labels"
      style="min-width: ${layout.width}px; padding: ${TRACK_LABEL_TOP}px 0 0 ${TRACK_LABEL_LEFT}px; grid-auto-rows: ${layout.rowHeight}px"
    >
      ${labels}
    </div>
    <div
      class="car"
      style="width: ${TRACK_CAR_SIZE}px; offset-path: path('${path}')"
    ></div>`;
}

function renderExplanation(trip: FollowedTrip, viewer: TripViewer): Html {
  const explanation = explainStillCar(trip, viewer);
  if (!explanation) {
    return html``;
  }
  const className = explanation.isStale ? 'note stale' : 'note';
  return html`<p class="${className}">${explanation.text}</p>`;
}

function renderDriver({
  driverFirstName,
  vehicleModel,
  plate,
}: FollowedTrip): Html {
  if (driverFirstName === null) {
    return html``;
  }
  return html`<div class="driver">
    <span class="avatar" aria-hidden="true"
      >${formatInitial(driverFirstName)}</span
    >
    <div>
      <p><strong>${driverFirstName}</strong></p>
      <p class="muted">${vehicleModel}</p>
    </div>
    <p class="plate"><span class="visually-hidden">Plate </span>${plate}</p>
  </div>`;
}

/** `regions` maps element ids to their content. */
export function renderTripPanel(trip: FollowedTrip, viewer: TripViewer) {
  const progress = computeTripProgress(trip);
  const layout = {
    width: TRACK_WIDTH,
    rowHeight: TRACK_ROW_HEIGHT,
    waypointCount: trip.stops.length + 2,
  };
  return {
    // Set on the panel, so the car moves along the track by a CSS transition.
    style: `--traveled: ${computeTrackDistance(layout, progress ?? -1)}px`,
    regions: {
      headline: html`${formatTripHeadline(trip)}`,
      arrival: renderArrival(trip, viewer),
      track: progress === null ? html`` : renderTrack(layout, progress),
      explanation: renderExplanation(trip, viewer),
      driver: renderDriver(trip),
    },
  };
}
