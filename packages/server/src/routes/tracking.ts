import { trackingEndpoints } from '@evenfare/shared/contract/tracking';
import { reportLocations } from '../services/tracking/reportLocations.ts';
import { defineRoute } from './defineRoute.ts';

export const trackingRoutes = [
  defineRoute(trackingEndpoints.reportLocations, (context, { body }) =>
    reportLocations(context, body.items)
  ),
];
