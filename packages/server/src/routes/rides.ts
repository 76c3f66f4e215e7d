import type { Route } from './defineRoute.ts';

export const rideRoutes: Route[] = [];
