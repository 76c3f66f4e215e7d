import { opsRideEndpoints } from '@evenfare/shared/contract/opsRides';
import { presentOpsRide, presentOpsRides } from '../presenters/opsRides.ts';
import { applyRideEvent } from '../services/rides/applyRideEvent.ts';
import { getOpsRide, listOpsRides } from '../services/rides/findRides.ts';
import { defineRoute } from './defineRoute.ts';

export const opsRideRoutes = [
  defineRoute(opsRideEndpoints.listOpsRides, async (context, { query }) => {
    const { rides, nextCursor } = await listOpsRides(context, query);
    return { items: await presentOpsRides(context, rides), nextCursor };
  }),

  defineRoute(opsRideEndpoints.getOpsRide, async (context, { params }) =>
    presentOpsRide(context, await getOpsRide(context, params.id))
  ),

  defineRoute(
    opsRideEndpoints.sendRideEvent,
    async (context, { params, body }) =>
      presentOpsRide(context, await applyRideEvent(context, params.id, body))
  ),
];
