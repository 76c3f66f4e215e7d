// Presents a share link's ride as a page: live, ended or unknown.
import { isFinishedStatus } from '@evenfare/shared/rules/rideTransitions';
import { splitRouteIntoLegs } from '@evenfare/shared/tracking/routeProgress';
import { getFollowerAssets } from '../../config/followerBuild.ts';
import type { RideAttributes } from '../../db/models/rides/ride.ts';
import { getArea } from '../../services/areas/catalog.ts';
import type { ServiceContext } from '../../services/context.ts';
import { buildTilePathTemplate } from '../presentArea.ts';
import { presentSharedTrip } from '../presentSharedTrip.ts';
import { presentRide } from '../rides.ts';
import type { FollowerState } from './followerState.ts';
import { html, type Html } from './html.ts';
import { renderDocument } from './renderDocument.ts';
import {
  renderBrand,
  renderMessage,
  TRIP_ENDED_MESSAGE,
  UNKNOWN_LINK_MESSAGE,
} from './renderMessage.ts';
import { renderTripPanel } from './renderTripPanel.ts';

function renderLiveTrip(state: FollowerState): Html {
  const { trip, serverNowMs } = state;
  const { style, regions } = renderTripPanel(
    { ...trip, legs: splitRouteIntoLegs(trip.routePolyline, trip.stops) },
    { nowMs: serverNowMs, isOffline: false }
  );
  return html`<main id="trip" data-state="${JSON.stringify(state)}">
    ${renderBrand()}
    <div id="panel" style="${style}">
      <h1 id="headline" aria-live="polite">${regions.headline}</h1>
      <div class="progress">
        <div id="arrival">${regions.arrival}</div>
        <div id="track" aria-hidden="true">${regions.track}</div>
      </div>
      <div id="explanation" role="status">${regions.explanation}</div>
      <div id="driver">${regions.driver}</div>
      <p id="time-zone-note" class="note" hidden>
        Times are local to the trip.
      </p>
      <noscript><p class="note">Reload this page to update it.</p></noscript>
    </div>
    <div class="map-frame">
      <div id="map"></div>
      <p id="map-unavailable" class="muted" hidden>
        The map can’t be shown here. The trip’s details still update live.
      </p>
      <div class="map-controls">
        <button id="recenter" type="button" hidden>Recentre</button>
        <p id="map-credit" hidden>© OpenStreetMap contributors</p>
      </div>
    </div>
  </main>`;
}

async function renderContent(
  context: ServiceContext,
  ride: RideAttributes | null
): Promise<Html> {
  if (!ride?.shareToken) {
    return renderMessage(UNKNOWN_LINK_MESSAGE);
  }
  if (isFinishedStatus(ride.status)) {
    return renderMessage(TRIP_ENDED_MESSAGE);
  }
  return renderLiveTrip({
    trip: presentSharedTrip(await presentRide(context, ride)),
    token: ride.shareToken,
    serverNowMs: context.clock.now().getTime(),
    tilePathTemplate: buildTilePathTemplate(
      await getArea(context, ride.areaId)
    ),
  });
}

export async function presentFollowerPage(
  context: ServiceContext,
  ride: RideAttributes | null
): Promise<string> {
  return renderDocument(
    await getFollowerAssets(),
    await renderContent(context, ride)
  );
}
