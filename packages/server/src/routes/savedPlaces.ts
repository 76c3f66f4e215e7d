import type { Route } from './defineRoute.ts';

export const savedPlaceRoutes: Route[] = [];
