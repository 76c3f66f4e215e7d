import type { Route } from './defineRoute.ts';

export const trackingRoutes: Route[] = [];
