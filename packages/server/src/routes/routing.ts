import { placeEndpoints } from '@evenfare/shared/contract/places';
import { planRoute } from '../services/routing/planRoute.ts';
import { defineCityDataRoute } from './defineRoute.ts';

export const routingRoutes = [
  defineCityDataRoute(placeEndpoints.planRoute, async (context, { body }) => {
    const { route } = await planRoute(context, body);
    return route;
  }),
];
