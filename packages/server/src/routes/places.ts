import type { Route } from './defineRoute.ts';

export const placeRoutes: Route[] = [];
