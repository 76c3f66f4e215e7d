// The route table. billingRoutes must precede rideRoutes, or `/rides/:id`
// would match `/rides/export.csv`.
import { accountRoutes } from './account.ts';
import { areaRoutes } from './areas.ts';
import { billingRoutes } from './billing.ts';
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
import { healthRoutes } from './health.ts';

export const routes = [
  ...healthRoutes,
  ...accountRoutes,
  ...areaRoutes,
  ...billingRoutes,
  ...noticeRoutes,
  ...opsRideRoutes,
  ...paymentMethodRoutes,
  ...placeRoutes,
  ...quoteRoutes,
  ...rideRoutes,
  ...routingRoutes,
  ...savedPlaceRoutes,
  ...sharingRoutes,
  ...supportRoutes,
  ...trackingRoutes,
  ...vehicleRoutes,
];
