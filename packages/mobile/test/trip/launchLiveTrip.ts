// Launches the app with one ride on a fake server.
import { endpoints } from '@evenfare/shared/contract/endpoints';
import { isOpenStatus } from '@evenfare/shared/rules/rideTransitions';
import { act, screen } from '@testing-library/react-native';
import { buildLocation } from '../support/buildRide.ts';
import {
  advanceTime,
  createFakeBackend,
  launchApp,
} from '../support/launchApp.tsx';

export function getTripMap() {
  return screen.getByLabelText('Map of your ride');
}

export async function launchLiveTrip(initialRide, user?) {
  const backend = createFakeBackend(user);
  let ride = initialRide;
  backend.api.setResponse(endpoints.getRide, () => ride);
  backend.api.setResponse(endpoints.listRides, () => ({
    items: isOpenStatus(ride.status) ? [ride] : [],
  }));

  async function emitFrame(frame) {
    await act(async () => backend.socket.emitFrame(frame));
    await advanceTime(0);
  }

  /** Changes the ride on the server without telling the app. */
  function changeRide(changes) {
    ride = { ...ride, ...changes, version: ride.version + 1 };
    return ride;
  }

  await launchApp(backend);
  await screen.findByLabelText('Map of your ride');
  await advanceTime(0);

  return {
    ...backend,
    changeRide,
    emitFrame,
    emitRideChange: changes =>
      emitFrame({ type: 'ride', ride: changeRide(changes) }),
    emitLocation: (fields?) =>
      emitFrame({ type: 'location', ...buildLocation(fields) }),
    async disconnect() {
      backend.api.setReachable(false);
      act(() => backend.socket.setReachable(false));
      await advanceTime(0);
    },
  };
}
