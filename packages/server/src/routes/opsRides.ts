import type { Route } from './defineRoute.ts';

export const opsRideRoutes: Route[] = [];
