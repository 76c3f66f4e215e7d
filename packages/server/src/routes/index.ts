// The route table. Express tries routes in order, so the most frequent are first.
// billingRoutes must precede rideRoutes, or `/rides/:id` would match `/rides/export.csv`.
import { accountRoutes } from './account.ts';
import { areaRoutes } from './areas.ts';
import { billingRoutes } from './billing.ts';
import { healthRoutes } from './health.ts';
import { noticeRoutes } from './notices.ts';
import { opsRideRoutes } from './opsRides.ts';
import { paymentMethodRoutes } from './paymentMethods.ts';
import { placeRoutes } from './places.ts';
import { quoteRoutes } from './quotes.ts';
import { rideRoutes } from './rides.ts';
import { routingRoutes } from './routing.ts';
import { savedPlaceRoutes } from './savedPlaces.ts';
import { sharingRoutes } from './sharing.ts';
import { supportRoutes } from './support.ts';
import { trackingRoutes } from './tracking.ts';
import { vehicleRoutes } from './vehicles.ts';

export const routes = [
  ...placeRoutes,
  ...routingRoutes,
  ...trackingRoutes,
  ...vehicleRoutes,
  ...areaRoutes,
  ...quoteRoutes,
  ...healthRoutes,
  ...billingRoutes,
  ...rideRoutes,
  ...opsRideRoutes,
  ...accountRoutes,
  ...noticeRoutes,
  ...paymentMethodRoutes,
  ...savedPlaceRoutes,
  ...sharingRoutes,
  ...supportRoutes,
];
