// Every HTTP endpoint of the product, by operation name.
import { accountEndpoints } from './account.ts';
import { areaEndpoints } from './areas.ts';
import { billingEndpoints } from './billing.ts';
import { healthEndpoints } from './health.ts';
import { noticeEndpoints } from './notices.ts';
import { opsRideEndpoints } from './opsRides.ts';
import { paymentEndpoints } from './payments.ts';
import { placeEndpoints } from './places.ts';
import { quoteEndpoints } from './quotes.ts';
import { rideEndpoints } from './rideRequests.ts';
import { savedPlaceEndpoints } from './savedPlaces.ts';
import { sharingEndpoints } from './sharing.ts';
import { supportEndpoints } from './support.ts';
import { trackingEndpoints } from './tracking.ts';
import { vehicleEndpoints } from './vehicles.ts';

export const endpoints = {
  ...accountEndpoints,
  ...areaEndpoints,
  ...vehicleEndpoints,
  ...placeEndpoints,
  ...savedPlaceEndpoints,
  ...quoteEndpoints,
  ...rideEndpoints,
  ...opsRideEndpoints,
  ...trackingEndpoints,
  ...sharingEndpoints,
  ...paymentEndpoints,
  ...billingEndpoints,
  ...noticeEndpoints,
  ...supportEndpoints,
  ...healthEndpoints,
};
