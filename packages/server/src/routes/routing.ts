import { placeEndpoints } from '@evenfare/shared/contract/places';
import { planRoute } from '../services/routing/planRoute.ts';
import { defineRoute } from './defineRoute.ts';

export const routingRoutes = [
  defineRoute(placeEndpoints.planRoute, async (context, { body }) => {
    const { route } = await planRoute(context, body);
    return route;
  }),
];
