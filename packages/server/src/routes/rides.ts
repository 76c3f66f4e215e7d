import { rideEndpoints } from '@evenfare/shared/contract/rideRequests';
import { presentCalendarEvent } from '../presenters/calendarEvent.ts';
import { presentRide, presentRides } from '../presenters/rides.ts';
import { bookRide } from '../services/rides/bookRide.ts';
import { cancelRide } from '../services/rides/cancelRide.ts';
import { getOwnRide, listOwnRides } from '../services/rides/findRides.ts';
import { rateRide } from '../services/rides/rateRide.ts';
import { summarizeEmissions } from '../services/rides/summarizeEmissions.ts';
import { updateRide } from '../services/rides/updateRide.ts';
import { defineRoute } from './defineRoute.ts';

export const rideRoutes = [
  defineRoute(
    rideEndpoints.bookRide,
    async (context, { userId, headers, body }) => {
      const idempotencyKey = headers['idempotency-key'];
      const ride = await bookRide(context, { ...body, userId, idempotencyKey });
      return presentRide(context, ride);
    }
  ),

  defineRoute(rideEndpoints.listRides, async (context, { userId, query }) => {
    const { rides, nextCursor } = await listOwnRides(context, userId, query);
    return { items: await presentRides(context, rides), nextCursor };
  }),

  defineRoute(rideEndpoints.getRide, async (context, { userId, params }) => {
    const ride = await getOwnRide(context, { id: params.id, userId });
    return presentRide(context, ride);
  }),

  defineRoute(
    rideEndpoints.updateRide,
    async (context, { userId, params, body }) => {
      const ride = await updateRide(context, { id: params.id, userId }, body);
      return presentRide(context, ride);
    }
  ),

  defineRoute(
    rideEndpoints.cancelRide,
    async (context, { userId, params, body }) => {
      const ride = await cancelRide(context, { id: params.id, userId }, body);
      return presentRide(context, ride);
    }
  ),

  defineRoute(rideEndpoints.rateRide, (context, { userId, params, body }) =>
    rateRide(context, { id: params.id, userId }, body)
  ),

  defineRoute(
    rideEndpoints.getCalendarEvent,
    async (context, { userId, params }) => {
      const ride = await getOwnRide(context, { id: params.id, userId });
      return {
        body: presentCalendarEvent(ride, context.clock.now()),
        fileName: 'evenfare-ride.ics',
      };
    }
  ),

  defineRoute(rideEndpoints.getEmissionsSummary, (context, { userId }) =>
    summarizeEmissions(context, userId)
  ),
];
