// Keeps a server-rendered follower page current until its trip ends.
import '@fontsource-variable/inter/wght.css';
import './styles.css';
import { getDeviceUtcOffsetMin } from '@evenfare/shared/format/time';
import type { FollowerState } from '../src/presenters/followerPage/followerState.ts';
import {
  renderMessage,
  TRIP_ENDED_MESSAGE,
} from '../src/presenters/followerPage/renderMessage.ts';
import { renderTripPanel } from '../src/presenters/followerPage/renderTripPanel.ts';
import { getElement } from './getElement.ts';
import { openTripFeed } from './tripFeed.ts';

// The text also depends on the time: a position can become stale.
const TEXT_REFRESH_INTERVAL_MS = 5000;

function followTrip(state: FollowerState) {
  const clockOffsetMs = state.serverNowMs - Date.now();
  const lifetime = new AbortController();
  const markupByRegionId = new Map<string, string>();
  let redrawMap: (() => void) | undefined;

  const refreshTimer = setInterval(updateText, TEXT_REFRESH_INTERVAL_MS);
  const feed = openTripFeed(state, {
    signal: lifetime.signal,
    onChange: () => {
      updateText();
      redrawMap?.();
    },
    onEnd: () => {
      lifetime.abort();
      clearInterval(refreshTimer);
      // Replacing the body also removes the embedded route and position.
      document.body.innerHTML = renderMessage(TRIP_ENDED_MESSAGE).markup;
    },
  });

  function updateText() {
    const { style, regions } = renderTripPanel(feed.getTrip(), {
      nowMs: Date.now() + clockOffsetMs,
      isOffline: feed.isOffline(),
    });
    getElement('panel').style.cssText = style;
    // Rewriting an unchanged live region would make screen readers repeat it.
    for (const [regionId, { markup }] of Object.entries(regions)) {
      if (markupByRegionId.get(regionId) !== markup) {
        markupByRegionId.set(regionId, markup);
        getElement(regionId).innerHTML = markup;
      }
    }
  }

  async function loadMap() {
    const unavailableNote = getElement('map-unavailable');
    try {
      const { createTripMap } = await import('./tripMap.ts');
      redrawMap = await createTripMap({
        tilePathTemplate: state.tilePathTemplate,
        getTrip: feed.getTrip,
        signal: lifetime.signal,
      });
    } catch {
      unavailableNote.hidden = false;
    }
  }

  getElement('time-zone-note').hidden =
    getDeviceUtcOffsetMin(state.serverNowMs) === state.trip.utcOffsetMin;
  void loadMap();
}

const serializedState = document.getElementById('trip')?.dataset.state;
if (serializedState) {
  followTrip(JSON.parse(serializedState) as FollowerState);
}
