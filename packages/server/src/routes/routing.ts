import type { Route } from './defineRoute.ts';

export const routingRoutes: Route[] = [];
